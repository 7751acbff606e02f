import type { TextDocument } from '@/lib/services/DocumentService';

import type { GpxPoint, GpxWaypoint } from './types';

export interface GpxExport {
  name: string;
  segments: readonly (readonly GpxPoint[])[];
  waypoints: readonly GpxWaypoint[];
}

/** Six decimals resolve about 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;
/** Keeps a name of four-byte characters within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;
const DEFAULT_FILE_NAME = 'Kaarna';
/** Everything outside the `Char` production of XML 1.0, which no escape can represent. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatName(name: string | null): string {
  if (name === null) return '';
  const escapedName = name
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<name>${escapedName}</name>`;
}

function formatPoint(tagName: string, point: GpxPoint, children = ''): string {
  const lat = point.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = point.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  const elevation = point.ele === undefined ? '' : `<ele>${point.ele.toFixed(1)}</ele>`;
  return `<${tagName} lat="${lat}" lon="${lon}">${elevation}${children}</${tagName}>`;
}

function formatGpx({ name, segments, waypoints }: GpxExport): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Kaarna" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <metadata>',
    `    ${formatName(name)}`,
    '    <copyright author="OpenStreetMap contributors">',
    '      <license>https://www.openstreetmap.org/copyright</license>',
    '    </copyright>',
    '  </metadata>',
    ...waypoints.map((waypoint) => `  ${formatPoint('wpt', waypoint, formatName(waypoint.name))}`),
    '  <trk>',
    `    ${formatName(name)}`,
    ...segments.flatMap((segment) => [
      '    <trkseg>',
      ...segment.map((point) => `      ${formatPoint('trkpt', point)}`),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

/** Replaces what Android, iOS or Windows reject in a file name, and what would hide the file. */
function formatFileName(name: string): string {
  const safeName = name
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[\s/\\:*?"<>|[\]^]+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(safeName).slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || DEFAULT_FILE_NAME}.gpx`;
}

/** Returns a GPX 1.1 file with one track. */
export function createGpxFile(content: GpxExport): TextDocument {
  return {
    fileName: formatFileName(content.name),
    mimeType: 'application/gpx+xml',
    text: formatGpx(content),
  };
}
