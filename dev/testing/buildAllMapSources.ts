import type { Language } from '@/lib/i18n/languages';
import { getMapPalette } from '@/lib/map/getMapPalette';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import { buildBackgroundSources } from '@/lib/map/style/buildBackgroundSources';
import { buildCursorSource, buildLocationSource } from '@/lib/map/style/buildMarkerSources';
import { buildPoiSource } from '@/lib/map/style/buildPoiSource';
import { buildPinSource, buildRouteSource } from '@/lib/map/style/buildRouteSources';
import { buildSavedPlaceSource } from '@/lib/map/style/buildSavedPlaceSource';
import { buildTrailSources } from '@/lib/map/style/buildTrailSources';
import type { MapSource } from '@/lib/map/styleTypes';
import type { MapStyleId } from '@/lib/map/types';
import { loadParkData } from '@/lib/park/loadParkData';
import type { ThemeMode } from '@/lib/theme/colors';

import { FAKE_MAP_FILES } from '../mapAssets.fake';

export interface MapVariant {
  mode?: ThemeMode;
  styleId?: MapStyleId | null;
  language?: Language;
  hasSelection?: boolean;
}

/** Returns every source that the map can show in one variant. */
export function buildAllMapSources(
  { mode = 'light', styleId = null, language = 'en', hasSelection = false }: MapVariant = {},
  { trails, pois } = loadParkData(language),
): MapSource[] {
  const files = FAKE_MAP_FILES;
  const palette = getMapPalette(mode, styleId);
  const tiles = styleId && {
    styleId,
    tileUrls: ['https://tiles.example/{z}/{x}/{y}'],
    maxZoom: 14,
  };
  const selectedTrailId = hasSelection ? trails[0].id : undefined;
  return [
    ...buildBackgroundSources(files, palette, tiles),
    ...buildTrailSources({ files, palette, trails, selectedTrailId, hasRoute: hasSelection }),
    buildRouteSource({ routeLines: [pois.slice(0, 2)] }, palette),
    buildPoiSource(pois, palette, hasSelection ? pois[0].id : undefined),
    buildSavedPlaceSource([{ ...PARK_CENTER, id: 'saved', name: 'Lunch' }], palette),
    buildPinSource([{ ...PARK_CENTER, label: 'A' }]),
    buildLocationSource({ ...PARK_CENTER, accuracyM: 10, headingDeg: 90, isStale: false }),
    buildCursorSource(PARK_CENTER),
  ];
}
