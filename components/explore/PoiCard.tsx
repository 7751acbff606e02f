import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { toThumbnailLine } from '@/components/map/toThumbnailLine';
import { PoiBadges } from '@/components/pois/PoiBadges';
import { SavePoiButton } from '@/components/saved/SavePoiButton';
import { AppText } from '@/components/ui/AppText';
import { usePark } from '@/components/ui/usePark';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getPoiTrails } from '@/lib/park/getPoiTrails';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Poi } from '@/lib/park/types';

import { ExploreCard } from './ExploreCard';

/** Shows the nearest lakes and trails around the POI. */
const THUMBNAIL_RADIUS_M = 450;

export const PoiCard = memo(function PoiCard({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation('pois');
  const park = usePark();
  const showSheet = useShowSheet();
  const thumbnail = useMemo(() => {
    const lines = getPoiTrails(park, poi).filter(isMarkedTrail).map(toThumbnailLine);
    return (
      <ParkThumbnail
        lines={lines}
        pois={[poi]}
        bounds={getBoundsAround(poi, THUMBNAIL_RADIUS_M)}
        style={StyleSheet.absoluteFill}
      />
    );
  }, [park, poi]);

  const labelParts = [poi.name];
  if (poi.hidden) labelParts.push(t('lesserKnown'));
  if (poi.reservation !== 'none') labelParts.push(t(`reservation.${poi.reservation}`));
  return (
    <ExploreCard
      title={poi.name}
      accessibilityLabel={[...labelParts, poi.description].join(', ')}
      thumbnail={thumbnail}
      saveButton={<SavePoiButton poi={poi} variant="plain" />}
      onPress={() => showSheet({ type: 'poi', poiId: poi.id })}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={3}>
        {poi.description}
      </AppText>
      <PoiBadges poi={poi} />
    </ExploreCard>
  );
});
