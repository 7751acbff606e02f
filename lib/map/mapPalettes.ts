import type { ThemeMode } from '@/lib/theme/colors';

export interface MapPalette {
  land: string;
  park: string;
  wood: string;
  field: string;
  wetland: string;
  water: string;
  shore: string;
  waterLabel: string;
  contour: string;
  contourLabel: string;
  boundary: string;
  building: string;
  path: string;
  road: string;
  majorRoad: string;
  roadCasing: string;
  trailCasing: string;
  route: string;
  label: string;
  mutedLabel: string;
  halo: string;
  /** The hillshade's highlights are scaled to this brightness, from 0 to 1. */
  highlightBrightness: number;
  /** The share of white mixed into trail colours, so that they stand out on a dark ground. */
  trailLightening: number;
}

export const LOCATION_COLORS = { current: '#2A7FFF', stale: '#858D87' } as const;

export const SAVED_PLACE_STYLE = { color: '#B8336A', glyph: 'bookmark' } as const;

export const MAP_PALETTES: Record<ThemeMode, MapPalette> = {
  light: {
    land: '#EEF0E4',
    park: '#DCE8CB',
    wood: '#CFE0B8',
    field: '#F5F0DA',
    wetland: '#C9E0D2',
    water: '#A9D0E6',
    shore: '#7FB2D0',
    waterLabel: '#2C6788',
    contour: '#A98A5C',
    contourLabel: '#7D6238',
    boundary: '#5E9152',
    building: '#C9C3B4',
    path: '#6F5B45',
    road: '#FFFFFF',
    majorRoad: '#FFF6DA',
    roadCasing: '#C4C3B4',
    trailCasing: '#FFFFFF',
    route: '#AD5A33',
    label: '#252B26',
    mutedLabel: '#5A625B',
    halo: '#F8FAF2',
    highlightBrightness: 1,
    trailLightening: 0,
  },
  dark: {
    land: '#161B17',
    park: '#1A261C',
    wood: '#1F3022',
    field: '#1E2119',
    wetland: '#182B27',
    water: '#12324A',
    shore: '#23506E',
    waterLabel: '#84B8D8',
    contour: '#6B6A4A',
    contourLabel: '#A3A178',
    boundary: '#5C8A5A',
    building: '#383D38',
    path: '#B5A58C',
    road: '#454B46',
    majorRoad: '#5E5F50',
    roadCasing: '#0C0E0D',
    trailCasing: '#0C0E0D',
    route: '#F08F57',
    label: '#E9ECE6',
    mutedLabel: '#A4ADA6',
    halo: '#101411',
    highlightBrightness: 0.26,
    trailLightening: 0.22,
  },
};

/** The street style trades the relief for neutral ground and stronger roads and buildings. */
export const STREET_PALETTES: Record<ThemeMode, MapPalette> = {
  light: {
    ...MAP_PALETTES.light,
    land: '#F4F3EF',
    park: '#DFEEDA',
    wood: '#DCEAD6',
    field: '#F4F3EF',
    wetland: '#D5E9DE',
    water: '#9FD1F2',
    shore: '#8CC3E8',
    building: '#CFC9C2',
    majorRoad: '#FFD978',
    roadCasing: '#B4B2AA',
  },
  dark: {
    ...MAP_PALETTES.dark,
    land: '#1A1C1E',
    park: '#18271F',
    wood: '#1A2620',
    field: '#1A1C1E',
    building: '#41454A',
    road: '#565C62',
    majorRoad: '#93803F',
  },
};

/** Imagery is dark in both themes, so what is drawn on it is light. */
export const SATELLITE_PALETTE: MapPalette = {
  ...MAP_PALETTES.dark,
  waterLabel: '#CDE8FA',
  boundary: '#BFE3A8',
  path: '#FFF4DD',
  trailCasing: '#FFFFFF',
  trailLightening: 0,
  route: '#D9622B',
  label: '#FFFFFF',
  mutedLabel: '#EDEFEA',
};
