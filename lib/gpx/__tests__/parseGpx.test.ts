import { formatWatchTrack, wrapGpx } from '@/dev/testing/gpxFixtures';

import { MAX_FILE_SIZE_BYTES } from '../limits';
import { parseGpx } from '../parseGpx';

const POINTS = [
  { lat: 60.31, lon: 24.52, ele: 61.5 },
  { lat: 60.32, lon: 24.53, ele: 70 },
];
const TRACK = formatWatchTrack('Walk', POINTS);
const EXPECTED = { tracks: [{ name: 'Walk', segments: [POINTS] }], waypoints: [] };

test.each([
  ['GPX 1.1', wrapGpx(TRACK)],
  [
    'GPX 1.0',
    `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0"><name>File</name>${TRACK}</gpx>`,
  ],
  ['a byte order mark', `\uFEFF${wrapGpx(TRACK)}`],
  ['blank lines before the declaration', `\n\n${wrapGpx(TRACK)}`],
  ['Windows line ends', wrapGpx(TRACK).replaceAll('\n', '\r\n')],
  ['single quotes', wrapGpx(TRACK).replaceAll('"', "'")],
  ['spaces around "="', wrapGpx(TRACK.replaceAll('=', ' = '))],
  ['a comment and a document type', `<!DOCTYPE gpx><gpx><!-- <wpt/> -->${TRACK}</gpx>`],
  ['the padding that a watch leaves after the end', `${wrapGpx(TRACK)}\0\0\0`],
  ['namespace prefixes', wrapGpx(TRACK).replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  [
    'extensions with an undeclared prefix',
    wrapGpx(
      TRACK.replace(
        '</trkpt>',
        '<extensions><x:ele>5</x:ele><x:name>No</x:name></extensions></trkpt>',
      ),
    ),
  ],
  ['a name on a track point', wrapGpx(TRACK.replace('</trkpt>', '<name>No</name></trkpt>'))],
  [
    'an empty segment and an empty track',
    wrapGpx(`<trk/>${TRACK.replace('<trkseg>', '<trkseg/><trkseg>')}`),
  ],
  [
    'an unescaped link',
    wrapGpx(`<metadata><link href="https://example.org/?a=1&b=2"/></metadata>${TRACK}`),
  ],
])('reads %s', async (_, text) => {
  await expect(parseGpx(text)).resolves.toEqual(EXPECTED);
});

test('reads route points without elevations as a track', async () => {
  const { tracks } = await parseGpx(
    wrapGpx(
      '<rte><rtept lat="60.31" lon="24.52"/><rtept lat="60.32" lon="24.53"><ele/></rtept></rte>',
    ),
  );
  expect(tracks).toStrictEqual([
    { name: null, segments: [POINTS.map(({ lat, lon }) => ({ lat, lon }))] },
  ]);
});

test('keeps several segments apart', async () => {
  const { tracks } = await parseGpx(
    wrapGpx(TRACK.replace('</trkpt>', '</trkpt></trkseg><trkseg>')),
  );
  expect(tracks[0].segments).toEqual([[POINTS[0]], [POINTS[1]]]);
});

test('reads waypoints', async () => {
  const { waypoints } = await parseGpx(
    wrapGpx('<wpt lat="60.31" lon="24.52"><ele>61.5</ele><name>Laavu</name></wpt>'),
  );
  expect(waypoints).toEqual([{ ...POINTS[0], name: 'Laavu' }]);
});

test.each([
  ['Tea &amp; coffee', 'Tea & coffee'],
  ['Tea & coffee', 'Tea & coffee'],
  ['Fire &#128293;&#x1F525;', 'Fire 🔥🔥'],
  ['Fire &#55357;&#56613;', 'Fire 🔥'],
  ['<![CDATA[Tea & <coffee> &amp;]]>', 'Tea & <coffee> &amp;'],
  ['\n  Va\u0308a\u0308r&#228;\n  järvi ', 'Väärä järvi'],
])('reads the name %j', async (markup, expectedName) => {
  const { tracks } = await parseGpx(wrapGpx(formatWatchTrack(markup, POINTS)));
  expect(tracks[0].name).toBe(expectedName);
});

test('reads every point of a file that spans many chunks', async () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({ lat: 60.3, lon: 24.5, ele: index }));
  const { tracks } = await parseGpx(wrapGpx(formatWatchTrack('Long', points)));
  expect(tracks[0].segments).toEqual([points]);
});

test.each([
  ['an empty file', '', 'no_points'],
  ['a file without points', wrapGpx('<trk><trkseg/></trk>'), 'no_points'],
  ['plain text', 'lat,lon\n60.3,24.5', 'not_gpx'],
  ['KML', '<?xml version="1.0"?><kml/>', 'not_gpx'],
  ['a web page', '<!DOCTYPE html><html><br></html>', 'not_gpx'],
  [
    'UTF-16 read as UTF-8',
    Buffer.from(`\uFEFF${wrapGpx(TRACK)}`, 'utf16le').toString(),
    'not_utf8',
  ],
  [
    'a Latin-1 name read as UTF-8',
    Buffer.from(wrapGpx(formatWatchTrack('Järvi', POINTS)), 'latin1').toString(),
    'not_utf8',
  ],
  ['an interrupted download', wrapGpx(TRACK).slice(0, -40), 'truncated'],
  ['mismatched tags', wrapGpx(TRACK.replace('</trkseg>', '')), 'malformed'],
  ['a decimal comma', wrapGpx(TRACK.replace('60.31', '60,31')), 'invalid_coordinate'],
  ['a blank latitude', wrapGpx('<wpt lat="" lon="24.5"/>'), 'invalid_coordinate'],
  ['a file over the size limit', ' '.repeat(MAX_FILE_SIZE_BYTES + 1), 'too_large'],
])('rejects %s', async (_, text, code) => {
  await expect(parseGpx(text)).rejects.toMatchObject({ code });
});

test('names the line and the value of an invalid coordinate', async () => {
  await expect(parseGpx(`\n${wrapGpx('<wpt lat="91" lon="24.5"/>')}`)).rejects.toThrow(
    'lat="91" lon="24.5" (line 4)',
  );
});

test.each([
  ['an invalid coordinate', '<wpt lat="91" lon="24.5"/>'],
  ['a mismatched tag', '<wpt lat="60" lon="24"></trk>'],
])('names the line of %s many chunks into the file', async (_, fault) => {
  const text = wrapGpx(`${formatWatchTrack('Long', Array(500).fill(POINTS[0]))}\n${fault}`);
  const lineNumber = text.split('\n').indexOf(fault) + 1;
  await expect(parseGpx(text)).rejects.toMatchObject({ lineNumber });
});
