import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { truncate } from '@turf/turf';
import type { Feature } from 'geojson';

import { LAYER_FILE_NAMES, type LayerFileName } from '@/lib/map/assetNames';
import { createCollection } from '@/lib/map/geoJson';
import type { ParkData } from '@/lib/park/types';

import type { Sources } from '../sources/readSources';
import { blurElevationModel } from './blurElevationModel';
import { buildContours, isIndexContour } from './buildContours';
import {
  buildBoundary,
  buildBuildings,
  buildLand,
  buildRoads,
  buildWater,
} from './buildGroundLayers';
import { buildHillshade } from './buildHillshade';
import { buildLabels } from './buildLabels';
import { buildPaths, buildTrailLabels, buildTrailLanes, buildTrailLines } from './buildTrailLayers';
import { buildFadeBands } from './fadeShape';
import { writeThumbnailTiles } from './thumbnails/writeThumbnailTiles';

interface MapAssetInput {
  sources: Sources;
  park: ParkData;
  /** An existing, empty directory. */
  outputDirectory: string;
}

/** About a metre. */
const COORDINATE_DECIMALS = 5;

/** Writes the built-in map: its GeoJSON layers, the hillshade and the thumbnail tiles. */
export async function buildMapAssets({
  sources,
  park,
  outputDirectory,
}: MapAssetInput): Promise<void> {
  const elevation = blurElevationModel(sources.elevation);
  const contours = buildContours(elevation);
  const layers: Record<LayerFileName, Feature[]> = {
    land: buildLand(sources),
    contours: contours.filter((contour) => !isIndexContour(contour)),
    'index-contours': contours.filter(isIndexContour),
    water: buildWater(sources),
    buildings: buildBuildings(sources),
    roads: buildRoads(sources),
    fade: buildFadeBands(),
    boundary: buildBoundary(sources),
    paths: buildPaths(sources, park),
    'trail-lanes': buildTrailLanes(park),
    'trail-lines': buildTrailLines(park),
    'trail-labels': buildTrailLabels(park),
    labels: buildLabels(sources),
  };
  for (const name of LAYER_FILE_NAMES) {
    const collection = truncate(createCollection(layers[name]), { precision: COORDINATE_DECIMALS });
    await writeFile(join(outputDirectory, `${name}.geojson`), `${JSON.stringify(collection)}\n`);
  }

  const hillshade = await buildHillshade(elevation);
  await writeFile(join(outputDirectory, 'hillshade.png'), hillshade);
  await writeThumbnailTiles(layers, hillshade, join(outputDirectory, 'thumbnails'));
}
