import type { Bounds, LatLon } from '@/lib/geo/types';

/** The bounding box of the official boundary, detached parcels included. */
export const PARK_BOUNDS: Bounds = [24.4176, 60.2438, 24.7047, 60.3749];

/** The extent of the built-in map, which fades out towards these edges. */
export const MAP_BOUNDS: Bounds = [24.37, 60.23, 24.74, 60.4];

/** Haukkalampi, where most of the marked trails start. */
export const PARK_CENTER: LatLon = { lat: 60.3095, lon: 24.5135 };
