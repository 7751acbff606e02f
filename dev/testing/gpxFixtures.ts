import type { GpxPoint } from '@/lib/gpx/types';

/** Returns a GPX 1.1 document around `body`. */
export function wrapGpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>\n`;
}

/** Returns a `<trk>` as a watch writes it: indented, with a time on every point. */
export function formatWatchTrack(name: string, points: readonly GpxPoint[]): string {
  const lines = points.map(({ lat, lon, ele }, index) => {
    const elevation = ele === undefined ? '' : `\n    <ele>${ele.toFixed(1)}</ele>`;
    const time = new Date(Date.UTC(2027, 4, 15, 7, 0, index)).toISOString().replace('.000', '');
    return `   <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}\n    <time>${time}</time>\n   </trkpt>`;
  });
  return ` <trk>\n  <name>${name}</name>\n  <trkseg>\n${lines.join('\n')}\n  </trkseg>\n </trk>`;
}
