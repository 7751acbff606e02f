import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CAMERA_OPTIONS } from '@/lib/map/cameraOptions';
import { PRESS_RADIUS, resolveMapPress } from '@/lib/map/resolveMapPress';
import { buildBaseStyle } from '@/lib/map/style/buildBaseStyle';
import { PRESSABLE_POI_LAYER_IDS } from '@/lib/map/style/buildPoiSource';
import { SAVED_PLACE_LAYER_ID } from '@/lib/map/style/buildSavedPlaceSource';
import { PRESSABLE_TRAIL_LAYER_IDS } from '@/lib/map/style/buildTrailSources';
import type { MapFiles } from '@/lib/services/MapAssets';
import { useServices } from '@/lib/services/ServicesContext';
import { mapStore, type MapPressHandler } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { viewportStore } from '@/lib/stores/viewportStore';

import { useCameraMove } from './useCameraMove';
import { useMapPalette } from './useMapPalette';
import { useMapSources } from './useMapSources';

export interface MapPressProps {
  onPress: MapPressHandler;
  onLongPress: MapPressHandler;
}

const PRESSABLE_LAYER_IDS = [
  ...PRESSABLE_TRAIL_LAYER_IDS,
  ...PRESSABLE_POI_LAYER_IDS,
  SAVED_PLACE_LAYER_ID,
];

/** Connects the injected map view to the park data and the stores. */
export function ParkMap({
  files,
  onPress,
  onLongPress,
}: MapPressProps & { files: MapFiles }): ReactElement {
  const { t } = useTranslation('legend');
  const services = useServices();
  const viewport = viewportStore.getStore(services);
  const palette = useMapPalette();
  const [baseStyle] = useState(() => buildBaseStyle(files.glyphUrlTemplate, palette.land));
  const sources = useMapSources(files);
  const cameraMove = useCameraMove();
  const cancelCameraRequest = useAppStore(mapStore, (state) => state.cancelCameraRequest);
  return (
    <services.MapView
      baseStyle={baseStyle}
      backgroundColor={palette.land}
      iconUris={files.iconUris}
      sources={sources}
      cameraOptions={CAMERA_OPTIONS}
      cameraMove={cameraMove}
      pressableLayerIds={PRESSABLE_LAYER_IDS}
      pressRadius={PRESS_RADIUS}
      accessibilityLabel={t('mapLabel')}
      onPress={(press) => onPress(resolveMapPress(press, viewport.getState().zoom))}
      onLongPress={(press) => onLongPress(resolveMapPress(press, viewport.getState().zoom))}
      onViewportChange={viewport.setState}
      onGestureStart={cancelCameraRequest}
    />
  );
}
