import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocationFix } from '@/components/location/useLocationFix';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatEmergencyCoordinates } from '@/lib/sharing/formatEmergencyCoordinates';
import { SPACING } from '@/lib/theme/layout';

import { CallEmergencyButton } from './CallEmergencyButton';

/** Call 112, with the position as dispatchers use it. An approximate fix would mislead them. */
export function EmergencyCard(): ReactElement {
  const { t } = useTranslation('sharing');
  const fix = useLocationFix();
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
