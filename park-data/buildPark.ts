import { runToCompletion } from '@/lib/async/runInSlices';
import { decodeGraph } from '@/lib/park/decodeGraph';
import type { StoredPark } from '@/lib/park/storedTypes';
import { readNetworkCuration } from './curation/networkCuration';
import { readTrailCuration } from './curation/trailCuration';
import { buildNetwork, type Network } from './network/buildNetwork';
import { encodeGraph } from './output/encodeGraph';
import { storedParkSchema } from './output/storedParkSchema';
import { buildPois } from './pois/buildPois';
import { canStartTrailAt } from './pois/canStartTrailAt';
import { locatePois } from './pois/locatePois';
import type { Sources } from './sources/readSources';
import { buildTrails } from './trails/buildTrails';
import { comparePublishedLengths, type LengthComparison } from './trails/comparePublishedLengths';
import { findLakes } from './trails/findLakes';
import { findPoiLandmarks } from './trails/landmarks';
import { assertOutsideZones } from './zones/assertOutsideZones';
import { createZoneLookup } from './zones/createZoneLookup';

const POI_CURATION_PATH = 'park-data/curation/pois';

export interface BuiltPark {
  stored: StoredPark;
  network: Network;
  lengthComparisons: LengthComparison[];
}

/** Computes the graph, trails and POIs from `sources` and the curation files. Writes nothing. */
export async function buildPark(sources: Sources): Promise<BuiltPark> {
  const { sourceVersion, bikeRuns, restrictionZones } = await readNetworkCuration();
  const findZoneName = createZoneLookup(sources, restrictionZones);
  const network = buildNetwork({
    sources,
    bikeRuns,
    curatedTrails: await readTrailCuration(),
    destinations: await locatePois(sources),
    findZoneName,
  });
  const mainEdges = network.edges.filter(({ isInMainComponent }) => isInMainComponent);
  const mainGraph = runToCompletion(decodeGraph(encodeGraph(mainEdges), []));
  const pois = await buildPois({ sources, graph: mainGraph });

  for (const { curation, geometry } of network.trails) {
    assertOutsideZones({ ...curation, positions: geometry }, findZoneName);
  }
  for (const poi of pois) {
    const positions = [poi, poi.accessPoint];
    assertOutsideZones({ id: poi.id, filePath: POI_CURATION_PATH, positions }, findZoneName);
  }

  const trails = buildTrails(network.trails, {
    pois,
    lakes: findLakes(sources.areas),
    sourceVersion,
  });
  // A trail's points omit the parking and stops at its ends, which still list the trail.
  const landmarksByTrailIndex = network.trails.map(({ geometry }, index) => [
    ...trails[index].points,
    ...findPoiLandmarks(geometry, pois),
  ]);
  const findTrailIds = (poi: (typeof pois)[number]): string[] =>
    trails
      .filter(
        ({ isLoop }, index) =>
          landmarksByTrailIndex[index].some(({ poiId }) => poiId === poi.id) ||
          (poi.category === 'parking' &&
            canStartTrailAt(poi, { geometry: network.trails[index].geometry, isLoop })),
      )
      .map(({ id }) => id);
  return {
    stored: storedParkSchema.parse({
      graph: encodeGraph(network.edges),
      trails,
      pois: pois.map((poi) => ({ ...poi, trailIds: findTrailIds(poi) })),
    }),
    network,
    lengthComparisons: comparePublishedLengths(network.trails, sources.facts.facts),
  };
}
