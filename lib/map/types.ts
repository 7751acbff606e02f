import type { Bounds, LatLon } from '@/lib/geo/types';

export const MAP_STYLE_IDS = ['topo', 'street', 'satellite'] as const;
export type MapStyleId = (typeof MAP_STYLE_IDS)[number];

/** The provider tiles that replace or extend the built-in background. */
export interface TileBackground {
  styleId: MapStyleId;
  /** `{z}/{x}/{y}` URL templates. */
  tileUrls: string[];
  maxZoom: number;
}

/** A labelled disc, such as the "A" and "B" of a measurement. An empty `label` draws a dot. */
export interface MapPin extends LatLon {
  label: string;
}

/** What the open sheet draws on the map. */
export interface MapOverlay {
  /** This trail is thickened and the others fade. */
  selectedTrailId?: string;
  selectedPoiId?: string;
  /** Solid lines in the accent colour. The trails fade while there is one. */
  routeLines?: readonly (readonly LatLon[])[];
  /** Dashed lines: off-trail parts, straight lines and the way back. */
  dashedLines?: readonly (readonly LatLon[])[];
  pins?: readonly MapPin[];
}

export interface UserLocationMarker extends LatLon {
  accuracyM: number | null;
  headingDeg: number | null;
  isStale: boolean;
}

/** A press or long press, with the features under the finger. */
export interface MapPress {
  position: LatLon;
  poiId: string | null;
  savedPlaceId: string | null;
  trailIds: string[];
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A camera move. Both kinds apply to the part of the map that sheets and bars leave free. */
export type CameraTarget =
  | {
      type: 'bounds';
      bounds: Bounds;
      /** True if a destination or a pin can lie on the edge of `bounds`. Widens the side margins. */
      hasEdgeMarkers?: boolean;
    }
  | {
      type: 'center';
      center: LatLon;
      /** An omitted `zoom`, `bearingDeg` or `pitchDeg` keeps its current value. */
      zoom?: number;
      bearingDeg?: number;
      pitchDeg?: number;
      durationMs?: number;
      easing?: 'ease' | 'linear';
    };
