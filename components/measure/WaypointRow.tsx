import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getSlotPrompt } from '@/lib/measure/getSlotPrompt';
import { getWaypointLabel, type WaypointSlots } from '@/lib/measure/waypointSlots';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { useWaypointNames } from './useWaypointNames';
import { WaypointBadge } from './WaypointBadge';

export const ROW_PADDING = 14;

interface WaypointRowProps {
  slots: WaypointSlots;
  index: number;
  /** A second line, such as the figures of the leg that ends here. */
  detail?: string;
  onPress?(): void;
  endIcon?: IconName;
  isExpanded?: boolean;
}

export function WaypointRow({
  slots,
  index,
  detail,
  onPress,
  endIcon,
  isExpanded,
}: WaypointRowProps): ReactElement {
  const { t } = useTranslation('measure');
  const { colors } = useTheme();
  const { getWaypointName } = useWaypointNames();
  const waypoint = slots[index];
  const label = getWaypointLabel(index);
  const name = waypoint ? getWaypointName(waypoint) : t(getSlotPrompt(slots, index));
  const accessibilityLabel = [t('stopLabel', { label, name }), detail].filter(Boolean).join(', ');

  const content = (
    <>
      <WaypointBadge label={label} isEmpty={waypoint === null} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={waypoint ? 'textPrimary' : 'textMuted'}>
          {name}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {endIcon && <Icon name={endIcon} size={18} color={colors.textMuted} />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
