import type { ReactElement } from 'react';

import { FlyoverChoiceSheet } from '@/components/flyover/FlyoverChoiceSheet';
import { FlyoverSheet } from '@/components/flyover/FlyoverSheet';
import { FollowSheet } from '@/components/follow/FollowSheet';
import { ImportedTrackSheet } from '@/components/gpx/ImportedTrackSheet';
import { DestinationSheet } from '@/components/hike/DestinationSheet';
import { NearestSheet } from '@/components/hike/NearestSheet';
import { LegendSheet } from '@/components/map/LegendSheet';
import { MeasureSheet } from '@/components/measure/MeasureSheet';
import { PointSheet } from '@/components/measure/PointSheet';
import { SavedMeasurementSheet } from '@/components/measure/SavedMeasurementSheet';
import { LayersSheet } from '@/components/offline/LayersSheet';
import { PoiSheet } from '@/components/pois/PoiSheet';
import { SavedPlaceSheet } from '@/components/saved/SavedPlaceSheet';
import { TrailChoiceSheet } from '@/components/trails/TrailChoiceSheet';
import { TrailSheet } from '@/components/trails/TrailSheet';
import type { SheetRoute } from '@/lib/stores/sheetStore';

export function SheetOutlet({ sheet }: { sheet: SheetRoute }): ReactElement {
  switch (sheet.type) {
    case 'trail':
      return <TrailSheet trailId={sheet.trailId} />;
    case 'trailChoice':
      return <TrailChoiceSheet trailIds={sheet.trailIds} />;
    case 'poi':
      return <PoiSheet poiId={sheet.poiId} />;
    case 'point':
      return <PointSheet position={sheet.position} />;
    case 'savedPlace':
      return <SavedPlaceSheet savedPlaceId={sheet.savedPlaceId} />;
    case 'savedMeasurement':
      return <SavedMeasurementSheet savedMeasurementId={sheet.savedMeasurementId} />;
    case 'importedTrack':
      return <ImportedTrackSheet importedTrackId={sheet.importedTrackId} />;
    case 'measure':
      return <MeasureSheet />;
    case 'destination':
      return <DestinationSheet />;
    case 'nearest':
      return <NearestSheet />;
    case 'follow':
      return <FollowSheet />;
    case 'layers':
      return <LayersSheet />;
    case 'legend':
      return <LegendSheet />;
    case 'flyoverChoice':
      return <FlyoverChoiceSheet />;
    case 'flyover':
      return <FlyoverSheet trailId={sheet.trailId} />;
  }
}
