import type { LayerFileName, MapIconName } from '@/lib/map/assetNames';
import type { ImageModule } from '@/lib/map/styleTypes';

export interface MapFiles {
  layerUris: Record<LayerFileName, string>;
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphUrlTemplate: string;
  hillshade: ImageModule;
  icons: Record<MapIconName, ImageModule>;
}

export interface MapAssets {
  /** Makes the bundled map files readable by the map view. It needs no network. */
  loadFiles(): Promise<MapFiles>;
}
