import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bboxPolygon, featureCollection, point } from '@turf/turf';
import { POI_CATEGORIES, type Graph, type GraphEdge } from '@/lib/park/types';
import { buildPois } from '../buildPois';

const SITE_URL = 'https://example.org/site';

const sources: Parameters<typeof buildPois>[0]['sources'] = {
  areas: featureCollection([
    bboxPolygon([24.5, 60.3005, 24.502, 60.302], {
      properties: { natural: 'water', name: 'Lampi' },
    }),
  ]),
  points: featureCollection([point([24.505, 60.3], { amenity: 'parking' })]),
  restSites: featureCollection<GeoJSON.Point, { '@id': string; [tag: string]: string }>([
    point([24.501, 60.3001], { '@id': 'node/1', website: SITE_URL }),
    point([24.502, 60.3001], { '@id': 'node/private', access: 'private' }),
    point([24.503, 60.3001], { '@id': 'node/customers', access: 'customers' }),
    point([24.502, 60.31], { '@id': 'node/remote' }),
  ]),
  transitStops: featureCollection([
    point([24.503, 60.3], { stopId: '1', lines: ['245A'] }),
    point([24.504, 60.3], { stopId: '2', lines: ['245', '245A'] }),
  ]),
  natureSites: featureCollection([]),
  facilities: featureCollection([]),
  facts: { sources: {}, facts: [] },
};

const graph: Graph = {
  coordinates: [
    { lat: 60.3, lon: 24.49, ele: 50 },
    { lat: 60.3, lon: 24.51, ele: 50 },
  ],
  edges: [{ coords: [0, 1] } as GraphEdge],
};

let curationDirectory: string;
beforeEach(async () => {
  curationDirectory = await mkdtemp(join(tmpdir(), 'kaarna-pois-'));
});
afterEach(() => rm(curationDirectory, { recursive: true }));

/** Builds `other.json` from a valid record with each of `overrides` applied. */
async function buildRecords(...overrides: object[]): ReturnType<typeof buildPois> {
  const source = { type: 'restSite', osmId: 'node/1' };
  const records = overrides.map((fields) => ({
    id: 'site',
    name: 'Site',
    description: 'Text',
    source,
    ...fields,
  }));
  for (const category of POI_CATEGORIES) {
    const content = JSON.stringify(category === 'other' ? records : []);
    await writeFile(join(curationDirectory, `${category}.json`), content);
  }
  return buildPois({ sources, graph, curationDirectory });
}

test('takes the position from the source feature, not from `near`', async () => {
  const [poi] = await buildRecords({
    source: { type: 'point', tag: 'parking', near: [60.3001, 24.505] },
  });
  expect(poi).toMatchObject({ lat: 60.3, lon: 24.505 });
});

test('anchors a lake on its shore', async () => {
  const [poi] = await buildRecords({
    source: { type: 'lake', name: 'Lampi', near: [60.3004, 24.501] },
  });
  expect(poi.lat).toBeCloseTo(60.3005, 5);
});

test.each([
  ['1', true],
  ['2', false],
])('stop %s has isSeasonal %s', async (stopId, isSeasonal) => {
  const [poi] = await buildRecords({ source: { type: 'transitStop', stopId } });
  expect(poi.transitStop?.isSeasonal).toBe(isSeasonal);
});

test('puts a map link after the curated links', async () => {
  const [poi] = await buildRecords({ links: [{ type: 'site', url: SITE_URL }] });
  expect(poi.links.map(({ url }) => url)).toEqual([
    SITE_URL,
    'https://www.openstreetmap.org/?mlat=60.30010&mlon=24.50100&zoom=16',
  ]);
});

test.each([
  ['an unknown feature', { source: { type: 'restSite', osmId: 'node/0' } }, /site: .*matches 0/],
  ['a private site', { source: { type: 'restSite', osmId: 'node/private' } }, /site: .*matches 0/],
  [
    'a site for customers without a reservation',
    { source: { type: 'restSite', osmId: 'node/customers' } },
    /site: .*access=customers/,
  ],
  [
    'a point far from `near`',
    { source: { type: 'point', tag: 'parking', near: [60.301, 24.505] } },
    /site: .*matches 0/,
  ],
  [
    'a site off the network',
    { source: { type: 'restSite', osmId: 'node/remote' } },
    /site: no edge within 150 m/,
  ],
  [
    'a URL from no source',
    { links: [{ type: 'site', url: 'https://example.org/other' }] },
    /site: url .* occurs in no source/,
  ],
  ['an unknown facility', { facilities: ['pool'] }, /other\.json.*facilities/s],
])('rejects %s', async (_, overrides, expectedMessage) => {
  await expect(buildRecords(overrides)).rejects.toThrow(expectedMessage);
});

test('rejects a repeated id', async () => {
  await expect(buildRecords({}, {})).rejects.toThrow('site: id is not unique');
});
