import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Section } from '@/components/ui/Section';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { SlotsMeasurement } from '@/lib/measure/measureSlots';
import type { WaypointSlots } from '@/lib/measure/waypointSlots';
import type { Route } from '@/lib/routing/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { BADGE_SIZE } from './WaypointBadge';
import { WaypointControls } from './WaypointControls';
import { ROW_PADDING, WaypointRow } from './WaypointRow';

interface WaypointTimelineProps extends Pick<SlotsMeasurement, 'legsBySlot'> {
  slots: WaypointSlots;
  /** If true, pressing a row shows the controls that edit it. */
  isEditable?: boolean;
}

const RAIL_WIDTH = 2;

/** The waypoints in walking order, each with the figures of the leg that ends there. */
export function WaypointTimeline({
  slots,
  legsBySlot,
  isEditable = false,
}: WaypointTimelineProps): ReactElement {
  const { t } = useTranslation('measure');
  const styles = useStyles();
  const { formatDistance, formatMovingTime, formatMetres } = useFormatter();
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function formatLeg(leg: Route): string {
    return t('leg', {
      distance: formatDistance(leg.distanceM),
      time: formatMovingTime(estimateMovingMinutes(leg, paceKmh)),
      ascent: formatMetres(leg.ascentM),
    });
  }

  return (
    <Section title={t('stops')}>
      <Card style={styles.card}>
        {slots.map((_, index) => {
          const leg = legsBySlot[index];
          const isExpanded = index === expandedIndex;
          const isLast = index === slots.length - 1;
          const editProps = {
            isExpanded,
            endIcon: isExpanded ? ('chevron-up' as const) : ('ellipsis-horizontal' as const),
            onPress: () => setExpandedIndex(isExpanded ? null : index),
          };
          return (
            <View key={index} style={isExpanded && styles.expanded}>
              <View>
                <View
                  style={[styles.rail, index === 0 && styles.firstRail, isLast && styles.lastRail]}
                />
                <WaypointRow
                  slots={slots}
                  index={index}
                  detail={leg && formatLeg(leg)}
                  {...(isEditable && editProps)}
                />
              </View>
              {isExpanded && (
                <View style={styles.controls}>
                  {!isLast && <View style={styles.rail} />}
                  <WaypointControls
                    index={index}
                    slotCount={slots.length}
                    onIndexChange={setExpandedIndex}
                  />
                </View>
              )}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.xs },
  expanded: { backgroundColor: colors.surfaceMuted },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: ROW_PADDING + (BADGE_SIZE - RAIL_WIDTH) / 2,
    width: RAIL_WIDTH,
    backgroundColor: colors.border,
  },
  firstRail: { top: '50%' },
  lastRail: { bottom: '50%' },
  controls: {
    paddingLeft: ROW_PADDING + BADGE_SIZE + SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
}));
