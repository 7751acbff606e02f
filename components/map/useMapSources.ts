import { useMemo } from 'react';

import { useUserLocationMarker } from '@/components/location/useUserLocationMarker';
import { useTileBackground } from '@/components/offline/useTileBackground';
import { usePark } from '@/components/ui/usePark';
import { buildBackgroundSources } from '@/lib/map/style/buildBackgroundSources';
import { buildCursorSource, buildLocationSource } from '@/lib/map/style/buildMarkerSources';
import { buildPoiSource } from '@/lib/map/style/buildPoiSource';
import { buildPinSource, buildRouteSource } from '@/lib/map/style/buildRouteSources';
import { buildSavedPlaceSource } from '@/lib/map/style/buildSavedPlaceSource';
import { buildTrailSources } from '@/lib/map/style/buildTrailSources';
import type { MapSource } from '@/lib/map/styleTypes';
import type { MapFiles } from '@/lib/services/MapAssets';
import { mapStore } from '@/lib/stores/mapStore';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useMapPalette } from './useMapPalette';

/** Returns every source of the map. Each keeps its identity until its own inputs change. */
export function useMapSources(files: MapFiles): MapSource[] {
  const palette = useMapPalette();
  const tiles = useTileBackground();
  const { trails, pois } = usePark();
  const marker = useUserLocationMarker();
  const savedPlaces = useAppStore(savedStore, (state) => state.places);
  const cursor = useAppStore(mapStore, (state) => state.cursor);
  const { selectedTrailId, selectedPoiId, routeLines, dashedLines, pins } = useAppStore(
    mapStore,
    (state) => state.overlay,
  );
  const hasRoute = Boolean(routeLines?.length);

  return [
    ...useMemo(() => buildBackgroundSources(files, palette, tiles), [files, palette, tiles]),
    ...useMemo(
      () => buildTrailSources({ files, palette, trails, selectedTrailId, hasRoute }),
      [files, palette, trails, selectedTrailId, hasRoute],
    ),
    useMemo(
      () => buildRouteSource({ routeLines, dashedLines }, palette),
      [routeLines, dashedLines, palette],
    ),
    useMemo(() => buildPoiSource(pois, palette, selectedPoiId), [pois, palette, selectedPoiId]),
    useMemo(() => buildSavedPlaceSource(savedPlaces, palette), [savedPlaces, palette]),
    useMemo(() => buildPinSource(pins), [pins]),
    useMemo(() => buildLocationSource(marker), [marker]),
    useMemo(() => buildCursorSource(cursor), [cursor]),
  ];
}
