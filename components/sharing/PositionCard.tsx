import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StatRow } from '@/components/ui/StatRow';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { getMapMarkerUrl } from '@/lib/links/getMapMarkerUrl';
import type { LocationFix } from '@/lib/location/types';

/** The coordinates and the map link that a share sends. */
export function PositionCard({ fix }: { fix: LocationFix }): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatMetres, formatTime } = useFormatter();
  const { altitudeM, accuracyM, timestampMs } = fix;
  const stats = [
    ...(altitudeM === null ? [] : [{ label: t('altitude'), value: formatMetres(altitudeM) }]),
    ...(accuracyM === null ? [] : [{ label: t('accuracy'), value: `±${formatMetres(accuracyM)}` }]),
    { label: t('updated'), value: formatTime(timestampMs) },
  ];

  return (
    <Card isPadded>
      <AppText selectable variant="title" style={styles.digits}>
        {formatCoordinates(fix)}
      </AppText>
      <StatRow stats={stats} />
      <Divider />
      <AppText selectable variant="caption" color="textSecondary">
        {getMapMarkerUrl(fix)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
