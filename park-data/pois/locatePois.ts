import { join } from 'node:path';
import { z } from 'zod';
import type { LatLon } from '@/lib/geo/types';
import { POI_CATEGORIES, type PoiCategory, type TransitStop } from '@/lib/park/types';
import { InputError } from '../sources/InputError';
import { readJsonFile } from '../sources/readJsonFile';
import { curatedPoiSchema, type CuratedPoi } from './curatedPoiSchema';
import { findSourcePositions, getTransitStop, isForCustomers, type PoiSources } from './poiSources';

export interface LocatedPoi extends CuratedPoi, LatLon {
  category: PoiCategory;
  transitStop: TransitStop | null;
  filePath: string;
  indexInFile: number;
}

/**
 * Reads `<category>.json` for each category, and gives each POI the position of its source
 * feature. Rejects with an `InputError` that names the file and the POI.
 */
export async function locatePois(
  sources: PoiSources,
  curationDirectory = join(__dirname, '../curation/pois'),
): Promise<LocatedPoi[]> {
  const pois: LocatedPoi[] = [];
  for (const category of POI_CATEGORIES) {
    const filePath = join(curationDirectory, `${category}.json`);
    const curatedPois = await readJsonFile(filePath, z.array(curatedPoiSchema));
    for (const [indexInFile, poi] of curatedPois.entries()) {
      if (pois.some(({ id }) => id === poi.id)) {
        throw new InputError(filePath, `${poi.id}: id is not unique`);
      }
      const positions = findSourcePositions(sources, poi.source);
      if (positions.length !== 1) {
        const reason = `source matches ${positions.length} public features, expected 1`;
        throw new InputError(filePath, `${poi.id}: ${reason}`);
      }
      if (isForCustomers(sources, poi.source) && poi.reservation !== 'required') {
        const reason = 'source has access=customers, expected reservation "required"';
        throw new InputError(filePath, `${poi.id}: ${reason}`);
      }
      const transitStop = getTransitStop(sources, poi.source);
      pois.push({ ...poi, ...positions[0], category, transitStop, filePath, indexInFile });
    }
  }
  return pois;
}
