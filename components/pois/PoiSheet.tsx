import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemainingTimeNote } from '@/components/hike/RemainingTimeNote';
import { SavePoiButton } from '@/components/saved/SavePoiButton';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { Destination } from '@/lib/hike/types';
import type { CameraTarget } from '@/lib/map/types';
import { isTrailhead } from '@/lib/park/isTrailhead';

import { FacilityList } from './FacilityList';
import { FireWarningNote } from './FireWarningNote';
import { PoiActions } from './PoiActions';
import { PoiBadges } from './PoiBadges';
import { PoiLinkList } from './PoiLinkList';
import { PoiTrailList } from './PoiTrailList';
import { SuggestLoopButton } from './SuggestLoopButton';
import { TransitStopDetails } from './TransitStopDetails';
import { usePoi } from './usePoi';

/** Close enough for the POI's label and the paths that lead to it. */
const POI_ZOOM = 14.5;

export function PoiSheet({ poiId }: { poiId: string }): ReactElement {
  const { t } = useTranslation('pois');
  const poi = usePoi(poiId);
  const { lat, lon, name } = poi;
  const overlay = useMemo(() => ({ selectedPoiId: poiId }), [poiId]);
  const cameraTarget = useMemo(
    (): CameraTarget => ({ type: 'center', center: { lat, lon }, zoom: POI_ZOOM }),
    [lat, lon],
  );
  const destination = useMemo(
    (): Destination => ({ lat, lon, name, poiId }),
    [lat, lon, name, poiId],
  );

  const hasFireSite = poi.category === 'campfire' || poi.facilities.includes('campfire');
  return (
    <Sheet
      eyebrow={t(`category.${poi.category}`)}
      title={name}
      subtitle={<PoiBadges poi={poi} />}
      headerActions={<SavePoiButton poi={poi} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={<PoiActions poi={poi} destination={destination} />}
    >
      <RemainingTimeNote destination={destination} />
      <AppText color="textSecondary">{poi.description}</AppText>
      <TransitStopDetails poi={poi} />
      <FacilityList facilities={poi.facilities} />
      {hasFireSite && <FireWarningNote />}
      <PoiTrailList poi={poi} />
      {isTrailhead(poi) && <SuggestLoopButton poiId={poiId} />}
      <PoiLinkList links={poi.links} />
    </Sheet>
  );
}
