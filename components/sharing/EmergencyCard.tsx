import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocationFix } from '@/components/location/useLocationFix';
import { useLocationStatus } from '@/components/location/useLocationStatus';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { formatEmergencyCoordinates } from '@/lib/sharing/formatEmergencyCoordinates';
import { SPACING } from '@/lib/theme/layout';

import { CallEmergencyButton } from './CallEmergencyButton';

/** Call 112, with the position as dispatchers use it. An approximate fix would mislead them. */
export function EmergencyCard(): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatTime } = useFormatter();
  const fix = useLocationFix();
  const isStale = useLocationStatus() === 'stale';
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
      <AppText variant="support" color="textSecondary">
        {t(fix ? 'emergency.readOut' : 'emergency.noPosition')}
      </AppText>
      <CallEmergencyButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  digits: { fontVariant: ['tabular-nums'] },
});
