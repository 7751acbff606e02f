import type { CameraOptions } from '@/lib/services/MapView';

import { PARK_CENTER } from './parkBounds';

export const CAMERA_OPTIONS: CameraOptions = {
  initialCenter: PARK_CENTER,
  // Shows the loops around Haukkalampi on a phone.
  initialZoom: 12.4,
  // Shows the whole park on the narrowest phone.
  minZoom: 9.4,
  // About 60 m across a phone; the data has no finer detail.
  maxZoom: 18,
  // The park with its trailheads and bus stops.
  centerBounds: [24.395, 60.235, 24.725, 60.388],
};
