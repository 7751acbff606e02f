import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RemainingTimeNote } from '@/components/hike/RemainingTimeNote';
import { useOpenMeasure } from '@/components/measure/useOpenMeasure';
import { TimeToHereButton } from '@/components/pois/TimeToHereButton';
import { TrailRow } from '@/components/trails/TrailRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow } from '@/components/ui/StatRow';
import { usePark } from '@/components/ui/usePark';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { CameraTarget } from '@/lib/map/types';
import { findTrail } from '@/lib/park/findTrail';
import type { SavedPlace } from '@/lib/saved/savedRecords';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { DeleteSavedButton } from './DeleteSavedButton';
import { RenameSavedButton } from './RenameSavedButton';

/** Close enough to tell the paths around the place apart. */
const PLACE_ZOOM = 14.5;

export function SavedPlaceDetails({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation('saved');
  const { formatDate, formatMetres } = useFormatter();
  const park = usePark();
  const openMeasure = useOpenMeasure();
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);

  const { id, name, lat, lon, poiId } = place;
  const trail = place.trailId ? findTrail(park, place.trailId) : undefined;
  const destination = useMemo(() => ({ name, lat, lon, poiId: null }), [name, lat, lon]);
  const cameraTarget = useMemo<CameraTarget>(
    () => ({ type: 'center', center: { lat, lon }, zoom: PLACE_ZOOM }),
    [lat, lon],
  );
  // A saved POI opens here only if the park data has dropped it, and `ele` is not its own.
  const altitudeStats = poiId
    ? []
    : [{ label: t('place.altitude'), value: formatMetres(place.ele) }];

  return (
    <Sheet
      eyebrow={t('place.eyebrow')}
      title={name}
      subtitle={
        <AppText variant="support" color="textSecondary">
          {t('place.savedOn', { date: formatDate(new Date(place.createdAt)) })}
        </AppText>
      }
      headerActions={<RenameSavedButton kind="place" id={id} name={name} />}
      cameraTarget={cameraTarget}
      actions={
        <ButtonRow>
          <TimeToHereButton variant="primary" destination={destination} />
          <Button
            variant="secondary"
            icon="material:ruler"
            label={t('place.measure')}
            onPress={() => openMeasure([{ name, lat, lon }])}
          />
        </ButtonRow>
      }
    >
      <StatRow
        stats={[
          { label: t('place.coordinates'), value: formatCoordinates(place) },
          ...altitudeStats,
        ]}
      />
      <RemainingTimeNote destination={destination} />
      {trail && (
        <ListCard>
          <TrailRow trail={trail} onPress={() => pushSheet({ type: 'trail', trailId: trail.id })} />
        </ListCard>
      )}
      <DeleteSavedButton kind="place" id={id} name={name} />
    </Sheet>
  );
}
