import type { LatLon } from '@/lib/geo/types';

export interface GpxPoint extends LatLon {
  ele?: number;
}

export interface GpxWaypoint extends GpxPoint {
  name: string | null;
}

/** A `<trk>`, or a `<rte>` as a track of one segment. No segment is empty. */
export interface GpxTrack {
  name: string | null;
  segments: GpxPoint[][];
}

export interface GpxDocument {
  tracks: GpxTrack[];
  waypoints: GpxWaypoint[];
}
