import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { InlineAction } from './InlineAction';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { getToneColors, type Tone } from './tones';
import { Touchable } from './Touchable';
import type { LabelledAction } from './types';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface BannerProps {
  icon: IconName;
  title?: string;
  text?: string;
  tone?: Tone;
  onPress?(): void;
  accessibilityHint?: string;
  /** A text button under the message. */
  action?: LabelledAction;
  dismissLabel?: string;
  onDismiss?(): void;
}

/** Banners cover the map, so their text scales less than body text. */
const MAX_FONT_SCALE = 1.4;

/** A message that floats under the map's top bar. */
export function Banner({
  icon,
  title,
  text,
  tone = 'neutral',
  onPress,
  accessibilityHint,
  action,
  dismissLabel,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toneColors = getToneColors(tone);
  const isNeutral = tone === 'neutral';
  // Between an icon and a close button, a narrow screen wraps the text onto more of the map.
  const isIconVisible = !(useIsNarrowScreen() && onDismiss);
  const label = [title, text].filter(Boolean).join('. ');
  const content = (
    <>
      {isIconVisible && <Icon name={icon} color={colors[toneColors.text]} />}
      <View style={styles.texts}>
        {title ? (
          <AppText
            variant="supportStrong"
            color={isNeutral ? 'textPrimary' : toneColors.text}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText variant="caption" color={toneColors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {text}
          </AppText>
        ) : null}
        {action && (
          <InlineAction action={action} tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE} />
        )}
      </View>
      {onPress && !onDismiss && (
        <Icon name="chevron-forward" size={18} color={colors[toneColors.text]} />
      )}
    </>
  );
  const bodyStyle = [styles.body, onDismiss && styles.dismissibleBody];
  return (
    <View
      // A pressable banner shows live figures, which a screen reader must not repeat at each change.
      aria-live={onPress ? 'off' : 'polite'}
      style={[
        styles.banner,
        { backgroundColor: colors[isNeutral ? 'surface' : toneColors.surface] },
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint={accessibilityHint}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={dismissLabel ?? t('dismiss')}
          color={toneColors.text}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
  body: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  dismissibleBody: { paddingRight: 0 },
  texts: { flex: 1 },
});
