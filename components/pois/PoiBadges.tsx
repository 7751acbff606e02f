import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

export const LESSER_KNOWN_ICON = 'sparkles-outline';

/** Says whether a POI is lesser-known or reservable. Renders nothing if it is neither. */
export function PoiBadges({ poi: { hidden, reservation } }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation('pois');
  if (!hidden && reservation === 'none') return null;
  return (
    <View style={styles.row}>
      {hidden && <Badge tone="accent" icon={LESSER_KNOWN_ICON} label={t('lesserKnown')} />}
      {reservation !== 'none' && (
        <Badge tone="warning" icon="calendar-outline" label={t(`reservation.${reservation}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
