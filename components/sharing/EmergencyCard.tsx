import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { isFixPrecise } from '@/lib/location/fixAccuracy';
import { formatEmergencyCoordinates } from '@/lib/sharing/formatEmergencyCoordinates';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

/** The position in the format that 112 dispatchers use. */
export function EmergencyCard(): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatDistance, formatTime } = useFormatter();
  // With the approximate permission the system displaces the fix, which would mislead a dispatcher.
  const fix = useAppStore(locationStore, (state) =>
    state.access?.permission === 'precise' ? state.fix : null,
  );
  const isStale = useAppStore(locationStore, (state) => state.isStale);
  return (
    <Card isPadded>
      {fix && (
        <View style={styles.coordinates}>
          {formatEmergencyCoordinates(fix).map((coordinate) => (
            <AppText key={coordinate} selectable variant="title" style={styles.digits}>
              {coordinate}
            </AppText>
          ))}
        </View>
      )}
      {fix && isStale && (
        <AppText variant="supportStrong" color="warningText">
          {t('emergency.stale', { time: formatTime(fix.timestampMs) })}
        </AppText>
      )}
      {fix && !isFixPrecise(fix) && (
        <AppText variant="supportStrong" color="warningText">
          {t('emergency.weakSignal', { accuracy: formatDistance(fix.accuracyM ?? 0) })}
        </AppText>
      )}
      <AppText variant="support" color="textSecondary">
        {t(fix ? 'emergency.readOut' : 'emergency.noPosition')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  digits: { fontVariant: ['tabular-nums'] },
});
