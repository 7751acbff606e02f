import { flatten, getCoords } from '@turf/turf';
import type { Feature, LineString, Polygon, Position } from 'geojson';
import sharp from 'sharp';

import type { LayerFileName } from '@/lib/map/assetNames';
import { createCollection, fromLonLat } from '@/lib/map/geoJson';
import type { MapPalette } from '@/lib/map/mapPalettes';
import { projectBounds, projectPosition } from '@/lib/map/mercator';
import { MAP_BOUNDS } from '@/lib/map/parkBounds';
import { THUMBNAIL_RECT } from '@/lib/map/thumbnailGrid';

export type MapLayers = Record<LayerFileName, Feature[]>;

interface DrawingOptions {
  layers: MapLayers;
  hillshade: Buffer;
  palette: MapPalette;
  /** The width and height of the picture in pixels. */
  size: number;
  /** False leaves out the contours, paths and buildings, which would be noise. */
  isDetailed: boolean;
}

function selectClass(features: Feature[], ...classes: string[]): Feature[] {
  return features.filter(({ properties }) => classes.includes(properties?.class));
}

/** Draws the built-in map without trails and labels, over `THUMBNAIL_RECT`, as SVG. */
export async function drawThumbnailMap({
  layers,
  hillshade,
  palette,
  size,
  isDetailed,
}: DrawingOptions): Promise<Buffer> {
  const scale = size / THUMBNAIL_RECT.width;

  function formatLine(line: Position[]): string {
    const points = line.map((position) => {
      const { x, y } = projectPosition(fromLonLat(position));
      return `${((x - THUMBNAIL_RECT.x) * scale).toFixed(1)} ${((y - THUMBNAIL_RECT.y) * scale).toFixed(1)}`;
    });
    return `M${points.join(' ')}`;
  }

  function drawFeatures(features: Feature[], attributes: string): string {
    const paths = flatten(createCollection(features) as never).features.map((feature: Feature) => {
      const coordinates = getCoords(feature as Feature<Polygon | LineString>);
      const lines: Position[][] = feature.geometry.type === 'Polygon' ? coordinates : [coordinates];
      return `<path d="${lines.map(formatLine).join('')}"/>`;
    });
    return `<g ${attributes}>${paths.join('')}</g>`;
  }
  const fillFeatures = (features: Feature[], color: string, attributes = ''): string =>
    drawFeatures(features, `fill="${color}" ${attributes}`);
  const strokeFeatures = (
    features: Feature[],
    color: string,
    width: number,
    attributes = '',
  ): string =>
    drawFeatures(features, `fill="none" stroke="${color}" stroke-width="${width}" ${attributes}`);

  const shadeRect = projectBounds(MAP_BOUNDS);
  const { highlightBrightness } = palette;
  const shade = await sharp(hillshade).linear(highlightBrightness, 0).png().toBuffer();
  const roads = isDetailed
    ? layers.roads
    : layers.roads.filter(({ properties }) => properties?.class !== 'service');
  const elements = [
    `<rect width="${size}" height="${size}" fill="${palette.land}"/>`,
    ...(['park', 'field', 'wetland'] as const).map((name) =>
      fillFeatures(selectClass(layers.land, name), palette[name]),
    ),
    `<image x="${(shadeRect.x - THUMBNAIL_RECT.x) * scale}" y="${(shadeRect.y - THUMBNAIL_RECT.y) * scale}" width="${shadeRect.width * scale}" height="${shadeRect.height * scale}" preserveAspectRatio="none" href="data:image/png;base64,${shade.toString('base64')}"/>`,
    isDetailed &&
      strokeFeatures(
        [...layers.contours, ...layers['index-contours']],
        palette.contour,
        0.8,
        'stroke-opacity="0.26"',
      ),
    isDetailed && strokeFeatures(selectClass(layers.water, 'stream'), palette.shore, 1.2),
    fillFeatures(
      selectClass(layers.water, 'lake'),
      palette.water,
      `stroke="${palette.shore}" stroke-width="${isDetailed ? 1 : 0.5}"`,
    ),
    isDetailed && fillFeatures(layers.buildings, palette.building),
    strokeFeatures(roads, palette.roadCasing, isDetailed ? 4.2 : 2.2),
    strokeFeatures(roads, palette.road, isDetailed ? 2.8 : 1.4),
    isDetailed &&
      strokeFeatures(
        [...layers.paths, ...layers['trail-lanes']],
        palette.path,
        1.2,
        'stroke-opacity="0.6" stroke-dasharray="4 3"',
      ),
    ...layers.fade.map((band) =>
      fillFeatures(
        [band],
        palette.land,
        `fill-opacity="${band.properties?.opacity}" shape-rendering="crispEdges"`,
      ),
    ),
  ];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" fill-rule="evenodd" stroke-linejoin="round">${elements.filter(Boolean).join('')}</svg>`,
  );
}
