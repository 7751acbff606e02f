import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import type { LabelledAction } from './types';

interface StateMessageProps {
  icon: IconName;
  title?: string;
  text?: string;
  tone?: Tone;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

/** Keeps the title larger than the text under it at 200%. */
const MAX_TITLE_FONT_SCALE = 1.7;

/** The one layout for empty, offline, permission and error states. */
export function StateMessage({
  icon,
  title,
  text,
  tone = 'accent',
  action,
  secondaryAction,
}: StateMessageProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.message}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View style={styles.texts}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText color="textSecondary" style={styles.text}>
            {text}
          </AppText>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.lg,
  },
  texts: { maxWidth: 320, gap: SPACING.xs },
  text: { textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.xs },
});
