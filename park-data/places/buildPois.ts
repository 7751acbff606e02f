import { join } from 'node:path';
import { bbox, round } from '@turf/turf';
import { z } from 'zod';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedPoi } from '@/lib/park/localizedTypes';
import { POI_CATEGORIES, type Graph, type PoiCategory } from '@/lib/park/types';
import { MAX_SNAP_DISTANCE_M } from '@/lib/routing/createEdgeSnapper';
import { InputError } from '../sources/InputError';
import { readJsonFile } from '../sources/readJsonFile';
import type { Sources } from '../sources/readSources';
import { buildPoiLinks } from './buildPoiLinks';
import { curatedPoiSchema } from './curatedPoiSchema';
import { findAccessPoint } from './findAccessPoint';
import { resolvePoiSource, type PoiSources } from './resolvePoiSource';

interface BuildPoisOptions {
  sources: PoiSources & Pick<Sources, 'facts'>;
  /** The main network. */
  graph: Graph;
  /** Holds one `<category>.json` for each category. */
  curationDirectory?: string;
}

type BuiltPoi = Omit<LocalizedPoi, 'trailIds'>;

/** A POI's rank is this plus its index in its file. Lakes come last, since they have map labels. */
const FIRST_RANKS: Record<PoiCategory, number> = {
  nature_centre: 0,
  parking: 2,
  campfire: 2,
  transit: 8,
  hut: 8,
  view: 8,
  other: 20,
  lake: 30,
};
/** Six decimals of a degree keep an access point within 10 cm of its edge. */
const DEGREE_PRECISION = 6;

function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: round(lat, DEGREE_PRECISION), lon: round(lon, DEGREE_PRECISION) };
}

function collectSourceUrls({
  facts,
  facilities,
  restSites,
}: BuildPoisOptions['sources']): Set<unknown> {
  return new Set([
    ...Object.values(facts.sources)
      .filter(({ kind }) => !kind.includes('do not link'))
      .map(({ location }) => location),
    ...facts.facts.map(({ values }) => values.url),
    ...facilities.features.map(({ properties }) => properties.url),
    ...restSites.features.flatMap(({ properties }) => [properties.url, properties.website]),
  ]);
}

/** Builds the curated POIs. Rejects with an `InputError` that names the file and the POI. */
export async function buildPois({
  sources,
  graph,
  curationDirectory = join(__dirname, '../curation/places'),
}: BuildPoisOptions): Promise<BuiltPoi[]> {
  const sourceUrls = collectSourceUrls(sources);
  const waterAreas = sources.areas.features
    .filter(({ properties }) => properties.natural === 'water')
    .map((area) => ({ ...area, bbox: bbox(area) }));

  const pois: BuiltPoi[] = [];
  for (const category of POI_CATEGORIES) {
    const filePath = join(curationDirectory, `${category}.json`);
    const curatedPois = await readJsonFile(filePath, z.array(curatedPoiSchema));
    for (const [index, { source, links, ...fields }] of curatedPois.entries()) {
      try {
        if (pois.some(({ id }) => id === fields.id)) throw new Error('id is not unique');
        const resolvedSource = resolvePoiSource(sources, source);
        const accessPoint = findAccessPoint(resolvedSource.position, graph, waterAreas);
        if (!accessPoint) {
          throw new Error(`no edge within ${MAX_SNAP_DISTANCE_M} m on this side of the water`);
        }
        pois.push({
          ...fields,
          ...roundPosition(resolvedSource.position),
          category,
          links: buildPoiLinks(links, resolvedSource, sourceUrls),
          accessPoint: { ...roundPosition(accessPoint), ele: round(accessPoint.ele, 1) },
          rank: FIRST_RANKS[category] + index,
          transitStop: resolvedSource.transitStop,
        });
      } catch (error) {
        throw new InputError(filePath, `${fields.id}: ${(error as Error).message}`);
      }
    }
  }
  return pois;
}
