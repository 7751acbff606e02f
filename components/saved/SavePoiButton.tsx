import type { ReactElement } from 'react';

import type { Poi } from '@/lib/park/types';

import { BookmarkButton, type BookmarkVariant } from './BookmarkButton';
import { useSavePlace } from './useSavePlace';

interface SavePoiButtonProps {
  poi: Poi;
  variant?: BookmarkVariant;
}

export function SavePoiButton({ poi, variant }: SavePoiButtonProps): ReactElement {
  const { id, name, lat, lon, accessPoint } = poi;
  const toggle = useSavePlace({ name, lat, lon, ele: accessPoint.ele, trailId: null, poiId: id });
  return <BookmarkButton name={name} variant={variant} {...toggle} />;
}
