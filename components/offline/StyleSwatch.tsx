import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { MapStyleId } from '@/lib/map/types';
import type { ThemeMode } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/useTheme';

interface SwatchColors {
  land: string;
  field: string;
  water: string;
  road: string;
  /** Contours on topo, buildings on street and tree crowns on satellite. */
  detail: string;
}

const SATELLITE_COLORS: SwatchColors = {
  land: '#2F4A2C',
  field: '#77804C',
  water: '#12262F',
  road: '#A9A48E',
  detail: '#1F3520',
};

const SWATCH_COLORS: Record<ThemeMode, Record<MapStyleId, SwatchColors>> = {
  light: {
    topo: {
      land: '#DCE8CB',
      field: '#F5F0DA',
      water: '#A9D0E6',
      road: '#FFFFFF',
      detail: '#A98A5C',
    },
    street: {
      land: '#EEEFE8',
      field: '#DFE9D3',
      water: '#A9D0E6',
      road: '#FFFFFF',
      detail: '#CFCBC0',
    },
    satellite: SATELLITE_COLORS,
  },
  dark: {
    topo: {
      land: '#1F2E22',
      field: '#2A2E21',
      water: '#1A4463',
      road: '#454B46',
      detail: '#7E7C57',
    },
    street: {
      land: '#222624',
      field: '#1F2E22',
      water: '#1A4463',
      road: '#5A615B',
      detail: '#3D423E',
    },
    satellite: SATELLITE_COLORS,
  },
};

const TRAIL_COLOR = '#D9622B';
const FIELD_PATH = 'M0 58C14 52 30 60 36 70S40 84 38 90H0Z';
const LAKE_PATH = 'M100 36C88 34 82 44 72 47S56 56 60 65 76 70 84 76 96 84 100 82Z';
const ROAD_PATH = 'M-4 50C16 44 34 52 43 66S54 86 58 94';
const SIDE_ROADS_PATH = 'M22 48 28 24 20-4M28 24 62 18 104 24M62 18 66-4M38 60 8 92';
const TRAIL_PATH = 'M30 52C38 44 46 46 54 40S66 30 76 32 92 22 98 8';
const CONTOURS_PATH =
  'M24 20c2-6 14-7 17-1s-3 9-9 9-9-3-8-8ZM15 20C17 7 42 4 49 15s-3 21-17 21-19-7-17-16ZM6 22C5 2 30-8 50 0s14 20 4 32-22 12-32 11S7 34 6 22ZM70-2c2 10-2 18 6 22s16-4 26 0M80-2c0 8 2 12 8 12s8-4 14-4M44 58c4-8 10-10 14-14';
const BUILDINGS_PATH =
  'M9 26h10v8H9ZM33 28h9v7h-9ZM34 6h12v9H34ZM50 4h7v9h-7ZM72 6h12v8H72ZM6 8h9v10H6ZM46 26h8v6h-8Z';
const CROWNS_PATH =
  'M8 10h.1M20 6h.1M15 21h.1M30 16h.1M5 32h.1M25 32h.1M41 7h.1M40 28h.1M52 18h.1M62 6h.1M65 21h.1M76 12h.1M88 5h.1M94 28h.1M50 54h.1M53 70h.1M66 80h.1M78 86h.1';

/** An illustration of a map style. It depicts no real place. */
export function StyleSwatch({ styleId }: { styleId: MapStyleId }): ReactElement {
  const colors = SWATCH_COLORS[useTheme().mode][styleId];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 90" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={90} fill={colors.land} />
      <Path d={FIELD_PATH} fill={colors.field} />
      {styleId === 'street' && <Path d={BUILDINGS_PATH} fill={colors.detail} />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {styleId === 'topo' && <Path d={CONTOURS_PATH} stroke={colors.detail} strokeWidth={0.7} />}
        {styleId === 'satellite' && <Path d={CROWNS_PATH} stroke={colors.detail} strokeWidth={9} />}
        {styleId === 'street' && (
          <Path d={SIDE_ROADS_PATH} stroke={colors.road} strokeWidth={3.5} />
        )}
        <Path d={LAKE_PATH} fill={colors.water} />
        <Path d={ROAD_PATH} stroke={colors.road} strokeWidth={styleId === 'street' ? 6 : 3} />
        <Path d={TRAIL_PATH} stroke={TRAIL_COLOR} strokeWidth={2.6} />
      </G>
    </Svg>
  );
}
