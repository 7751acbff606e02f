import type { Bounds } from '@/lib/geo/types';

/** Contains the whole path network, which extends beyond the park's own bounding box. */
export const PACK_BOUNDS: Bounds = [24.405, 60.236, 24.718, 60.38];

/** Below the map's widest view. */
export const PACK_MIN_ZOOM = 8;
