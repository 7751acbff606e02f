import { getDistanceM } from '@/lib/geo/getDistanceM';
import { LANGUAGES } from '@/lib/i18n/languages';
import { loadParkData } from '@/lib/park/loadParkData';
import { POI_CATEGORIES, type Poi } from '@/lib/park/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

const { pois } = loadParkData();

function findIds(predicate: (poi: Poi) => boolean | undefined): string[] {
  return pois.filter(predicate).map(({ id }) => id);
}

test('there are exactly 91 POIs with distinct ids', () => {
  expect(pois).toHaveLength(91);
  expect(new Set(pois.map(({ id }) => id)).size).toBe(91);
});

test('every category has a POI', () => {
  expect(new Set(pois.map(({ category }) => category))).toEqual(new Set(POI_CATEGORIES));
});

test('at least 15 POIs are hidden', () => {
  expect(findIds(({ hidden }) => hidden).length).toBeGreaterThanOrEqual(15);
});

describe.each(LANGUAGES)('in %s', (language) => {
  const localizedPois = loadParkData(language).pois;

  test.each(['name', 'description'] as const)('every POI has a %s of its own', (field) => {
    expect(new Set(localizedPois.map((poi) => poi[field])).size).toBe(91);
  });

  test('every POI has a web link', () => {
    const hasWebLink = ({ links }: Poi): boolean =>
      links.some(({ url }) => url.startsWith('https://'));
    expect(localizedPois.filter((poi) => !hasWebLink(poi))).toEqual([]);
  });
});

test.each(['fi', 'sv'] as const)('no %s description repeats the English one', (language) => {
  const localizedPois = loadParkData(language).pois;
  expect(localizedPois.filter((poi, index) => poi.description === pois[index].description)).toEqual(
    [],
  );
});

test('every access point is within 150 m of its POI', () => {
  expect(findIds((poi) => getDistanceM(poi, poi.accessPoint) > 150)).toEqual([]);
});

test('every access point lies on an edge', () => {
  const { snapToNetwork } = getRoutingEngine();
  expect(findIds((poi) => (snapToNetwork(poi.accessPoint)?.snapDistanceM ?? Infinity) > 1)).toEqual(
    [],
  );
});

test('every POI can be reached from the first', () => {
  const search = getRoutingEngine().searchFrom(pois[0].accessPoint);
  expect(findIds((poi) => search?.measureRouteTo(poi.accessPoint).status !== 'ok')).toEqual([]);
});

test('exactly the transit POIs have bus lines', () => {
  expect(findIds(({ transitStop }) => Boolean(transitStop?.lines.length))).toEqual(
    findIds(({ category }) => category === 'transit'),
  );
});

test('Haltia is the only transit gateway', () => {
  expect(findIds(({ transitStop }) => transitStop?.isGateway)).toEqual(['haltia-bus-stop']);
});

test('the stops that only line 245A serves are seasonal', () => {
  expect(findIds(({ transitStop }) => transitStop?.isSeasonal)).toEqual([
    'kattila-bus-stop',
    'hogbacka-bus-stop',
  ]);
});

test('a site that must be reserved lists no public toilet or drinking water', () => {
  const hasPublicFacility = ({ facilities }: Poi): boolean =>
    facilities.includes('toilet') || facilities.includes('drinking_water');
  expect(findIds((poi) => poi.reservation === 'required' && hasPublicFacility(poi))).toEqual([]);
});
