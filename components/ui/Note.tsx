import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';
import { getToneColors, type Tone } from './tones';
import type { LabelledAction } from './types';

interface NoteProps {
  icon: IconName;
  text: string;
  title?: string;
  tone?: Tone;
  action?: LabelledAction;
}

/** An inline message inside a sheet or a screen. */
export function Note({ icon, text, title, tone = 'neutral', action }: NoteProps): ReactElement {
  const { colors } = useTheme();
  const toneColors = getToneColors(tone);
  const isNeutral = tone === 'neutral';
  return (
    <View
      aria-live={tone === 'error' ? 'assertive' : 'off'}
      style={[styles.note, { backgroundColor: colors[toneColors.surface] }]}
    >
      <Icon name={icon} color={colors[toneColors.text]} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="supportStrong" color={isNeutral ? 'textPrimary' : toneColors.text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="support" color={toneColors.text}>
          {text}
        </AppText>
        {action && <InlineAction action={action} tone={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm + 2,
  },
  texts: { flex: 1 },
});
