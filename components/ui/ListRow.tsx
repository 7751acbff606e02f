import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short figure at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Controls after the row, outside its press area. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to a chevron on a pressable row without `value` or `trailing`. */
  endIcon?: IconName;
  role?: 'button' | 'link';
  isDisabled?: boolean;
  /** Drops the horizontal padding, for a row that is not in a card. */
  isFlush?: boolean;
}

/** With less room than this for the texts, at the system's font scale, `trailing` wraps below. */
const MIN_BODY_WIDTH = 130;
/** At a larger scale, long place names break inside a word. */
const MAX_TITLE_FONT_SCALE = 1.8;

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  endIcon,
  role,
  isDisabled = false,
  isFlush = false,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const icon = endIcon ?? (onPress && !value && !trailing ? 'chevron-forward' : undefined);
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  const bodyStyle = [
    styles.body,
    { flexBasis: MIN_BODY_WIDTH * PixelRatio.getFontScale() },
    isFlush && styles.flushBody,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyMedium"
          color={isDisabled ? 'textMuted' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="support" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {icon && <Icon name={icon} size={18} color={colors.textMuted} />}
    </>
  );
  return (
    <View style={[styles.row, !isFlush && styles.inset]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={bodyStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  inset: { paddingHorizontal: 14 },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  flushBody: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs + 2 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
