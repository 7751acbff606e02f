import { bbox, round } from '@turf/turf';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedPoi } from '@/lib/park/localizedTypes';
import type { Graph, PoiCategory } from '@/lib/park/types';
import { MAX_SNAP_DISTANCE_M } from '@/lib/routing/createEdgeSnapper';
import { InputError } from '../sources/InputError';
import type { Sources } from '../sources/readSources';
import { buildPoiLinks } from './buildPoiLinks';
import { findAccessPoint } from './findAccessPoint';
import { locatePois } from './locatePois';
import type { PoiSources } from './poiSources';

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
  curationDirectory,
}: BuildPoisOptions): Promise<BuiltPoi[]> {
  const sourceUrls = collectSourceUrls(sources);
  const waterAreas = sources.areas.features
    .filter(({ properties }) => properties.natural === 'water')
    .map((area) => ({ ...area, bbox: bbox(area) }));

  return (await locatePois(sources, curationDirectory)).map((poi) => {
    const accessPoint = findAccessPoint(poi, graph, waterAreas, poi.accessNear);
    if (!accessPoint) {
      const reason = `no edge within ${MAX_SNAP_DISTANCE_M} m on this side of the water`;
      throw new InputError(poi.filePath, `${poi.id}: ${reason}`);
    }
    return {
      id: poi.id,
      name: poi.name,
      category: poi.category,
      ...roundPosition(poi),
      description: poi.description,
      links: buildPoiLinks(poi, sourceUrls),
      hidden: poi.hidden,
      facilities: poi.facilities,
      reservation: poi.reservation,
      accessPoint: { ...roundPosition(accessPoint), ele: round(accessPoint.ele, 1) },
      rank: FIRST_RANKS[poi.category] + poi.indexInFile,
      transitStop: poi.transitStop,
    };
  });
}
