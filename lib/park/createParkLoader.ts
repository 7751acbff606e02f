import { createLazyValue, type LazyValue } from '@/lib/async/createLazyValue';
import type { Coordinate } from '@/lib/geo/types';
import { DEFAULT_LANGUAGE, type Language } from '@/lib/i18n/languages';
import { decodeGraph } from './decodeGraph';
import { decodeTrailGeometry } from './decodeTrailGeometry';
import type { LocalizedLink, LocalizedPoi } from './localizedTypes';
import type { StoredPark, StoredTrail } from './storedTypes';
import type { Graph, Link, ParkData, Poi, Trail, TrailPoint } from './types';

function localizeLinks(links: readonly LocalizedLink[], language: Language): Link[] {
  return links.map(({ label, url }) => ({
    label: label[language],
    url: typeof url === 'string' ? url : url[language],
  }));
}

function localizePoi(poi: LocalizedPoi, language: Language): Poi {
  return {
    ...poi,
    name: poi.name[language],
    description: poi.description[language],
    links: localizeLinks(poi.links, language),
  };
}

function getPointId(trailId: string, pointIndex: number): string {
  return `${trailId}:${pointIndex}`;
}

function localizeTrailPoints(trail: StoredTrail, language: Language): TrailPoint[] {
  return trail.points.map((point, index) => ({
    ...point,
    id: getPointId(trail.id, index),
    trailId: trail.id,
    name: point.name[language],
  }));
}

export function createLazyGraph(stored: StoredPark): LazyValue<Graph> {
  return createLazyValue(() => decodeGraph(stored.graph, stored.trails));
}

/**
 * Returns a function that gives `stored` in one language, the same object on every call.
 * `graph` and each trail's `geometry` are decoded on first access and shared between languages.
 * `trailPoints` is also built on first access, as the first map does not draw them.
 */
export function createParkLoader(
  stored: StoredPark,
  lazyGraph = createLazyGraph(stored),
): (language?: Language) => ParkData {
  const parkByLanguage: Partial<Record<Language, ParkData>> = {};
  const geometryByTrailId: Partial<Record<string, Coordinate[]>> = {};

  function localizeTrail(storedTrail: StoredTrail, language: Language): Trail {
    const { edgeReferences, points, ...fields } = storedTrail;
    const trail: Omit<Trail, 'geometry'> = {
      ...fields,
      name: fields.name[language],
      startName: fields.startName[language],
      links: localizeLinks(fields.links, language),
      pointIds: points.map((_point, index) => getPointId(fields.id, index)),
    };
    // A getter in a literal with a spread would run at once: Babel lowers that to Object.assign.
    return Object.defineProperty(trail, 'geometry', {
      enumerable: true,
      get: () =>
        (geometryByTrailId[trail.id] ??= decodeTrailGeometry(stored.graph, edgeReferences)),
    }) as Trail;
  }

  function localizePark(language: Language): ParkData {
    let trailPoints: TrailPoint[] | undefined;
    return {
      trails: stored.trails.map((trail) => localizeTrail(trail, language)),
      get trailPoints() {
        return (trailPoints ??= stored.trails.flatMap((trail) =>
          localizeTrailPoints(trail, language),
        ));
      },
      pois: stored.pois.map((poi) => localizePoi(poi, language)),
      get graph() {
        return lazyGraph.getValue();
      },
    };
  }

  return (language = DEFAULT_LANGUAGE) => (parkByLanguage[language] ??= localizePark(language));
}
