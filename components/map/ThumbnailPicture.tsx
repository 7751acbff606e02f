import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { THUMBNAIL_TILES } from '@/assets/park/map/thumbnails/thumbnailTiles';
import { PoiIcon } from '@/components/trails/PoiIcon';
import { getBounds } from '@/lib/geo/getBounds';
import type { Bounds, LatLon } from '@/lib/geo/types';
import { getTrailColor } from '@/lib/map/getTrailColor';
import { formatSvgPath, layOutThumbnail, selectSpacedPois } from '@/lib/map/layOutThumbnail';
import { MAP_PALETTES } from '@/lib/map/mapPalettes';
import type { Size } from '@/lib/map/mercator';
import { PARK_BOUNDS } from '@/lib/map/parkBounds';
import type { Poi } from '@/lib/park/types';
import { RADIUS } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

export interface ThumbnailLine {
  path: readonly LatLon[];
  /** `#RRGGBB`. */
  colour: string;
}

export interface ThumbnailContent {
  lines?: readonly ThumbnailLine[];
  pois?: readonly Poi[];
  /** Defaults to the extent of `lines` and `pois`. */
  bounds?: Bounds;
}

const POI_SIZE = 22;
const POI_BORDER_WIDTH = 1.5;
/** Hides the seams between tiles at fractional positions. */
const TILE_OVERLAP = 0.5;

function getContentBounds({ lines = [], pois = [] }: ThumbnailContent): Bounds {
  const positions = [...lines.flatMap(({ path }) => path), ...pois];
  return positions.length > 0 ? getBounds(positions) : PARK_BOUNDS;
}

export const ThumbnailPicture = memo(function ThumbnailPicture({
  size,
  ...content
}: ThumbnailContent & { size: Size }): ReactElement {
  const { mode } = useTheme();
  const palette = MAP_PALETTES[mode];
  const layout = layOutThumbnail(content.bounds ?? getContentBounds(content), size);
  const strokeWidth = layout.level === 'detail' ? 2.8 : 1.8;
  const paths = (content.lines ?? []).map(({ path, colour }) => ({
    data: formatSvgPath(path, layout),
    color: getTrailColor(colour, palette),
  }));
  return (
    <>
      {layout.tiles.map(({ index, left, top, size: tileSize }) => (
        <Image
          key={index}
          source={THUMBNAIL_TILES[mode][layout.level][index]}
          fadeDuration={0}
          style={[
            styles.tile,
            { left, top, width: tileSize + TILE_OVERLAP, height: tileSize + TILE_OVERLAP },
          ]}
        />
      ))}
      <Svg
        {...size}
        style={StyleSheet.absoluteFill}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={paths.map(({ data }) => data).join('')}
          stroke={palette.trailCasing}
          strokeWidth={strokeWidth * 1.7}
        />
        {paths.map(({ data, color }, index) => (
          <Path key={index} d={data} stroke={color} strokeWidth={strokeWidth} />
        ))}
      </Svg>
      {selectSpacedPois(content.pois ?? [], layout, POI_SIZE).map(({ poi, x, y }) => (
        <View key={poi.id} style={[styles.poi, { left: x, top: y }]}>
          <PoiIcon category={poi.category} size={POI_SIZE} />
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  poi: {
    position: 'absolute',
    margin: -POI_SIZE / 2 - POI_BORDER_WIDTH,
    padding: POI_BORDER_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: '#FFFFFF',
  },
});
