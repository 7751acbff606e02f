import { GpxError } from './GpxError';
import type { GpxDocument, GpxPoint, GpxTrack, GpxWaypoint } from './types';

/** What an element means, given its parent. Everything inside an `ignored` element is ignored. */
type ElementRole =
  | 'document'
  | 'root'
  | 'track'
  | 'route'
  | 'segment'
  | 'point'
  | 'waypoint'
  | 'elevation'
  | 'trackName'
  | 'waypointName'
  | 'ignored';

const CHILD_ROLES: Partial<Record<ElementRole, Map<string, ElementRole>>> = {
  document: new Map([['gpx', 'root']]),
  root: new Map([
    ['trk', 'track'],
    ['rte', 'route'],
    ['wpt', 'waypoint'],
  ]),
  track: new Map([
    ['name', 'trackName'],
    ['trkseg', 'segment'],
  ]),
  route: new Map([
    ['name', 'trackName'],
    ['rtept', 'point'],
  ]),
  segment: new Map([['trkpt', 'point']]),
  point: new Map([['ele', 'elevation']]),
  waypoint: new Map([
    ['name', 'waypointName'],
    ['ele', 'elevation'],
  ]),
};

/** What a UTF-8 decoder writes in place of bytes from another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export interface GpxBuilder {
  openElement(qualifiedName: string, getAttributes: () => Record<string, string>): void;
  /** False inside an element whose text is not kept. */
  needsText(): boolean;
  appendText(text: string): void;
  closeElement(): void;
  hasRoot(): boolean;
  isRootClosed(): boolean;
  getDocument(): GpxDocument;
}

/** Returns NaN for a missing or blank `text`, which `Number` would read as 0. */
function parseDecimal(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

/** Builds a `GpxDocument` from XML events. `getLineNumber` locates the errors that it throws. */
export function createGpxBuilder(getLineNumber: () => number): GpxBuilder {
  const tracks: GpxTrack[] = [];
  const waypoints: GpxWaypoint[] = [];
  const parentRoles: ElementRole[] = [];
  let role: ElementRole = 'document';
  let hasRoot = false;
  let segment: GpxPoint[] = [];
  let point: GpxPoint;
  let text = '';

  function parsePosition(attributes: Record<string, string>): GpxPoint {
    const lat = parseDecimal(attributes.lat);
    const lon = parseDecimal(attributes.lon);
    if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
    const message = `Invalid coordinate: lat="${attributes.lat}" lon="${attributes.lon}"`;
    throw new GpxError('invalid_coordinate', message, getLineNumber());
  }

  function parseName(): string | null {
    if (text.includes(REPLACEMENT_CHARACTER)) {
      throw new GpxError('not_utf8', `The name "${text}" is not valid UTF-8`, getLineNumber());
    }
    return text.replace(/\s+/g, ' ').trim().normalize() || null;
  }

  return {
    openElement(qualifiedName, getAttributes) {
      const localName = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      if (role === 'document' && localName !== 'gpx') {
        throw new GpxError('not_gpx', `Not a GPX file: the root element is <${qualifiedName}>`);
      }
      parentRoles.push(role);
      role = CHILD_ROLES[role]?.get(localName) ?? 'ignored';
      if (role === 'ignored') return;
      text = '';
      if (role === 'point') {
        point = parsePosition(getAttributes());
        segment.push(point);
      } else if (role === 'waypoint') {
        waypoints.push({ ...parsePosition(getAttributes()), name: null });
        point = waypoints[waypoints.length - 1];
      } else if (role === 'track' || role === 'route') {
        tracks.push({ name: null, segments: [] });
      } else if (role === 'root') {
        hasRoot = true;
      }
    },

    needsText: () => role === 'elevation' || role === 'trackName' || role === 'waypointName',

    appendText(chunk) {
      text += chunk;
    },

    closeElement() {
      if (role === 'elevation') {
        const ele = parseDecimal(text);
        if (Number.isFinite(ele)) point.ele = ele;
      } else if (role === 'trackName') {
        tracks[tracks.length - 1].name = parseName();
      } else if (role === 'waypointName') {
        waypoints[waypoints.length - 1].name = parseName();
      } else if ((role === 'segment' || role === 'route') && segment.length > 0) {
        tracks[tracks.length - 1].segments.push(segment);
        segment = [];
      }
      role = parentRoles.pop() ?? 'document';
    },

    hasRoot: () => hasRoot,
    isRootClosed: () => hasRoot && role === 'document',
    getDocument: () => ({
      tracks: tracks.filter(({ segments }) => segments.length > 0),
      waypoints,
    }),
  };
}
