import type { Coordinate, LatLon } from '@/lib/geo/types';

export const POI_CATEGORIES = [
  'view',
  'lake',
  'hut',
  'campfire',
  'parking',
  'nature_centre',
  'transit',
  'other',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export const FACILITIES = [
  'campfire',
  'cooking_shelter',
  'lean_to',
  'tent_site',
  'toilet',
  'accessible_toilet',
  'woodshed',
  'drinking_water',
  'sauna',
  'cafe',
  'dock',
  'beach',
  'picnic_table',
  'information_board',
] as const;
export type Facility = (typeof FACILITIES)[number];

/**
 * How a trail is signed. `unknown` is a marked trail whose marking no source gives;
 * `none` is an unmarked path.
 */
export const MARKINGS = [
  'blue',
  'yellow',
  'red',
  'green',
  'purple',
  'orange',
  'orange_black',
  'pine_cone',
  'unknown',
  'none',
] as const;
export type Marking = (typeof MARKINGS)[number];

/** `path` is any footpath, `track` a forest road, and `road` a way with motor traffic. */
export const WAY_TYPES = ['path', 'track', 'road'] as const;
export type WayType = (typeof WAY_TYPES)[number];

export const WHEELCHAIR_ACCESS_LEVELS = ['with_assistant', 'demanding'] as const;
export type WheelchairAccess = (typeof WHEELCHAIR_ACCESS_LEVELS)[number];

export const TRAIL_POINT_TYPES = ['start', 'end', 'poi', 'lake', 'crossing'] as const;
export type TrailPointType = (typeof TRAIL_POINT_TYPES)[number];

export interface Link {
  label: string;
  url: string;
}

export interface Trail {
  id: string;
  name: string;
  /** The line colour as `#RRGGBB`. */
  colour: string;
  marking: Marking;
  isLoop: boolean;
  /** The name of the trailhead or landmark at the start of `geometry`. */
  startName: string;
  wheelchairAccess: WheelchairAccess | null;
  links: Link[];
  geometry: Coordinate[];
  lengthM: number;
  ascentM: number;
  descentM: number;
  pointIds: string[];
  sourceVersion: string;
}

export interface TrailPoint extends LatLon {
  id: string;
  trailId: string;
  name: string;
  type: TrailPointType;
  /** The POI at this point, if there is one. */
  poiId: string | null;
  distanceFromStartM: number;
}

export interface TransitStop {
  /** The HSL stop id, without the `HSL:` prefix. */
  stopId: string;
  lines: string[];
  /** True if every line that serves the stop may be seasonal. */
  isSeasonal: boolean;
  /** True for the one stop that is the park's transit gateway. */
  isGateway: boolean;
}

export interface Poi extends LatLon {
  id: string;
  name: string;
  category: PoiCategory;
  description: string;
  links: Link[];
  /** True for a lesser-known POI. */
  hidden: boolean;
  facilities: Facility[];
  reservation: 'none' | 'optional' | 'required';
  /** The point on the main network that routes to this POI use, on its own side of any water. */
  accessPoint: Coordinate;
  /** The trails that pass this POI, and for a parking place also those that start near it. */
  trailIds: string[];
  /** Where map symbols collide, the lower `rank` is drawn. */
  rank: number;
  transitStop: TransitStop | null;
}

/** An undirected edge between two junctions. Ascent and descent run from `fromNode` to `toNode`. */
export interface GraphEdge {
  fromNode: string;
  toNode: string;
  /** The first of `trailIds`, or null if no named trail uses the edge. */
  trailId: string | null;
  /** Every trail on the edge, marked trails first. */
  trailIds: string[];
  wayType: WayType;
  /** The road's or path's own name in the source data. */
  wayName: string | null;
  /** True inside a restriction zone, which suggested loops must not enter. */
  isRestricted: boolean;
  lengthM: number;
  ascentM: number;
  descentM: number;
  /** An inclusive index range into `Graph.coordinates`. */
  coords: [startIndex: number, endIndex: number];
}

export interface Graph {
  coordinates: Coordinate[];
  edges: GraphEdge[];
}

export interface ParkData {
  trails: Trail[];
  trailPoints: TrailPoint[];
  pois: Poi[];
  graph: Graph;
}
