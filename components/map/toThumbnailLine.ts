import type { Trail } from '@/lib/park/types';

import type { ThumbnailLine } from './ThumbnailPicture';

export function toThumbnailLine({ geometry, colour }: Trail): ThumbnailLine {
  return { path: geometry, colour };
}
