/** A WGS84 position in decimal degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A position with its elevation in metres above sea level. */
export interface Coordinate extends LatLon {
  ele: number;
}

/** A bounding box in the order that GeoJSON and MapLibre use. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** The length and climb of a polyline. */
export interface PathMetrics {
  distanceM: number;
  ascentM: number;
  descentM: number;
}
