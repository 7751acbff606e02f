import type { Poi } from './types';

export function isAllYearTransitStop({ transitStop }: Poi): boolean {
  return transitStop?.isSeasonal === false;
}
