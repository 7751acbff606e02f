import { join } from 'node:path';
import { bbox } from '@turf/turf';
import type { Feature, FeatureCollection, MultiPolygon } from 'geojson';
import type { z } from 'zod';
import type { Bounds } from '@/lib/geo/types';
import type { ElevationModel } from './elevationModel';
import { readElevationModel } from './readElevationModel';
import { readFeatureFile } from './readFeatureFile';
import { readJsonFile } from './readJsonFile';
import * as schemas from './sourceSchemas';

/** The checked content of the source directory. */
export interface Sources {
  ways: z.output<typeof schemas.waysSchema>;
  areas: z.output<typeof schemas.areasSchema>;
  waterways: z.output<typeof schemas.waterwaysSchema>;
  points: z.output<typeof schemas.pointsSchema>;
  restSites: z.output<typeof schemas.restSitesSchema>;
  boundary: Feature<MultiPolygon>;
  transitStops: z.output<typeof schemas.transitStopsSchema>;
  natureSites: z.output<typeof schemas.natureSitesSchema>;
  facilities: z.output<typeof schemas.facilitiesSchema>;
  facts: z.output<typeof schemas.factsSchema>;
  elevation: ElevationModel;
}

/** Reads every source file. Rejects with an `InputError` for the first missing or malformed one. */
export async function readSources(sourceDirectory: string): Promise<Sources> {
  const boundaryPath = join(sourceDirectory, 'park-boundary.geojson');
  const [boundary] = (await readJsonFile(boundaryPath, schemas.boundarySchema)).features;
  const parkBounds = bbox(boundary) as Bounds;
  const readSource = <Output extends FeatureCollection>(
    fileName: string,
    schema: z.ZodType<Output>,
  ): Promise<Output> => readFeatureFile(join(sourceDirectory, fileName), schema, parkBounds);
  return {
    boundary,
    ways: await readSource('osm-ways.geojson', schemas.waysSchema),
    areas: await readSource('osm-areas.geojson', schemas.areasSchema),
    waterways: await readSource('osm-waterways.geojson', schemas.waterwaysSchema),
    points: await readSource('osm-points.geojson', schemas.pointsSchema),
    restSites: await readSource('osm-rest-sites.geojson', schemas.restSitesSchema),
    transitStops: await readSource('hsl-stops.geojson', schemas.transitStopsSchema),
    natureSites: await readSource('espoo-nature-sites.geojson', schemas.natureSitesSchema),
    facilities: await readSource('luontoon-facilities.geojson', schemas.facilitiesSchema),
    facts: await readJsonFile(join(sourceDirectory, 'facts.json'), schemas.factsSchema),
    elevation: await readElevationModel(join(sourceDirectory, 'elevation.tif'), parkBounds),
  };
}
