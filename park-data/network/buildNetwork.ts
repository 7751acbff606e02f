import type { Coordinate, LatLon } from '@/lib/geo/types';
import type { WayType } from '@/lib/park/types';
import type { BikeRuns } from '../curation/networkCuration';
import type { CuratedTrail } from '../curation/trailCuration';
import { sampleElevationM } from '../sources/elevationModel';
import { InputError } from '../sources/InputError';
import type { Sources } from '../sources/readSources';
import { traceTrail } from '../trails/traceTrail';
import type { ZoneLookup } from '../zones/createZoneLookup';
import { createParkAreas } from './createParkAreas';
import { createPathFinder } from './createPathFinder';
import { createSegments } from './createSegments';
import { findNearMisses, type NearMiss } from './findNearMisses';
import { findEdgeReferences, findTurningVertices } from './edgeReferences';
import { mergeSegments } from './mergeSegments';
import { selectNetworkSegments } from './selectNetworkSegments';
import { selectWalkableWays } from './selectWalkableWays';
import { smoothElevations } from './smoothElevations';
import type { Vertex } from './types';

export interface NetworkEdge {
  fromVertexId: number;
  toVertexId: number;
  wayType: WayType;
  wayName: string | null;
  isRestricted: boolean;
  isInMainComponent: boolean;
  geometry: Coordinate[];
}

export interface NetworkTrail {
  curation: CuratedTrail;
  edgeReferences: number[];
  geometry: Coordinate[];
}

export interface Network {
  edges: NetworkEdge[];
  trails: NetworkTrail[];
  nearMisses: NearMiss[];
}

interface NetworkInputs {
  sources: Pick<Sources, 'ways' | 'boundary' | 'elevation'>;
  bikeRuns: BikeRuns;
  curatedTrails: readonly CuratedTrail[];
  destinations: readonly LatLon[];
  findZoneName: ZoneLookup;
}

/** Builds the routable edges, with smoothed elevations, and lays `curatedTrails` on them. */
export function buildNetwork(inputs: NetworkInputs): Network {
  const { sources, bikeRuns, curatedTrails, destinations, findZoneName } = inputs;
  const areas = createParkAreas(sources.boundary);
  const candidates = createSegments(
    selectWalkableWays(sources.ways, bikeRuns).filter(({ positions }) =>
      positions.some(areas.isInConnectorArea),
    ),
  );
  if (candidates.length === 0) {
    throw new InputError('osm-ways.geojson', 'no way near the park has a walkable highway value');
  }
  const pathFinder = createPathFinder(candidates);
  const trails = curatedTrails.map((curation) => traceTrail(curation, pathFinder));
  const { mainSegments, isolatedComponents } = selectNetworkSegments({
    candidates,
    pathFinder,
    areas,
    trailSegments: trails.flatMap(({ path }) => path.segments),
    destinations,
  });

  const segments = [...mainSegments, ...isolatedComponents.flat()];
  const isolatedSegments = new Set(isolatedComponents.flat());
  const turningVertices = new Set(trails.flatMap(({ path }) => findTurningVertices(path)));
  const edges = mergeSegments(segments, turningVertices);
  const elevationsM = smoothElevations(segments, (vertex) =>
    sampleElevationM(sources.elevation, vertex),
  );
  const toCoordinate = (vertex: Vertex): Coordinate => ({
    lat: vertex.lat,
    lon: vertex.lon,
    ele: elevationsM.get(vertex)!,
  });
  const edgeIndexBySegment = new Map(
    edges.flatMap((edge, index) => edge.segments.map((segment) => [segment, index] as const)),
  );

  return {
    edges: edges.map(({ vertices, segments: [firstSegment] }) => ({
      fromVertexId: vertices[0].id,
      toVertexId: vertices[vertices.length - 1].id,
      wayType: firstSegment.wayType,
      wayName: firstSegment.wayName,
      isRestricted: vertices.some((vertex) => findZoneName(vertex) !== undefined),
      isInMainComponent: !isolatedSegments.has(firstSegment),
      geometry: vertices.map(toCoordinate),
    })),
    trails: trails.map(({ curation, path }) => ({
      curation,
      edgeReferences: findEdgeReferences(path, edges, edgeIndexBySegment),
      geometry: path.vertices.map(toCoordinate),
    })),
    nearMisses: findNearMisses(segments),
  };
}
