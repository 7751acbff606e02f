import * as fc from 'fast-check';

import { createGpxFile } from '../createGpxFile';
import { parseGpx } from '../parseGpx';

const SEGMENTS = [
  [
    { lat: 60.3075, lon: 24.49917, ele: 61.54 },
    { lat: 60.31, lon: 24.5 },
  ],
];

function exportTrack(name: string) {
  return createGpxFile({ name, segments: SEGMENTS, waypoints: [{ ...SEGMENTS[0][0], name }] });
}

test('declares GPX 1.1 with its namespace and a creator', () => {
  expect(exportTrack('Walk').text).toContain(
    '<gpx version="1.1" creator="Kaarna" xmlns="http://www.topografix.com/GPX/1/1">',
  );
});

test('writes elements in the order of the GPX 1.1 schema', () => {
  const tagNames = exportTrack('Walk').text.match(/(?<=<)\w+/g);
  expect(tagNames?.join(' ')).toBe(
    'gpx metadata name copyright license wpt ele name trk name trkseg trkpt ele trkpt',
  );
});

test('writes numbers with decimal points', () => {
  expect(exportTrack('Walk').text).toContain(
    '<trkpt lat="60.307500" lon="24.499170"><ele>61.5</ele></trkpt>',
  );
});

test('escapes markup and drops control characters in a name', () => {
  expect(exportTrack('A & <B>\u0000').text).toContain('<name>A &amp; &lt;B&gt;</name>');
});

test('any printable name survives a round trip', async () => {
  const names = fc.string({ unit: fc.constantFrom(...'aä&<>"\';#]![🌲'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const { tracks, waypoints } = await parseGpx(exportTrack(name).text);
      expect([tracks[0].name, waypoints[0].name]).toEqual([name, name]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Päivättärenpolku', 'Päivättärenpolku.gpx'],
  ['../A/B: "C"?', 'A B C.gpx'],
  ['...', 'Kaarna.gpx'],
  ['🌲'.repeat(100), `${'🌲'.repeat(60)}.gpx`],
])('names the file for %j', (name, expectedFileName) => {
  expect(exportTrack(name).fileName).toBe(expectedFileName);
});
