import type { LayerFileName, MapIconName } from '@/lib/map/assetNames';

export interface MapFiles {
  layerUris: Record<LayerFileName, string>;
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphUrlTemplate: string;
  hillshadeUri: string;
  iconUris: Record<MapIconName, string>;
}

export interface MapAssets {
  /** Makes the bundled map files readable by the map view. It needs no network. */
  loadFiles(): Promise<MapFiles>;
}
