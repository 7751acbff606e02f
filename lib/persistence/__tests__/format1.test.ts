import { createFakeServices } from '@/dev/createFakeServices';
import format1Records from '@/dev/testing/storageFormat1.json';
import { storedEntitlement } from '@/lib/entitlement/storedEntitlement';
import { storedFollowProgress, storedFollowSession } from '@/lib/follow/storedFollowState';
import { storedImportedTracks } from '@/lib/gpx/storedImportedTracks';
import { decodeTrackGeometry } from '@/lib/gpx/trackGeometry';
import { storedDestination } from '@/lib/hike/storedDestination';
import { storedOfflineAreas } from '@/lib/offline/offlineArea';
import { loadParkData } from '@/lib/park/loadParkData';
import { storedMeasurements, storedPlaces, storedTrails } from '@/lib/saved/savedRecords';
import { storedSettings } from '@/lib/settings/settings';
import { storedShareLog } from '@/lib/sharing/shareLog';

// Every release must open the fixture whole. Fix a failure with a migration, not in the fixture.

const VALUES = [
  storedSettings,
  storedEntitlement,
  storedDestination,
  storedShareLog,
  storedFollowSession,
  storedFollowProgress,
];
const COLLECTIONS = [
  storedPlaces,
  storedMeasurements,
  storedTrails,
  storedImportedTracks,
  storedOfflineAreas,
];

const services = createFakeServices();
for (const [storageKey, envelope] of Object.entries(format1Records)) {
  services.storage.items.set(storageKey, JSON.stringify(envelope));
}

function getTypeKey(storageKey: string): string {
  return storageKey.split('/')[1];
}

function getFixtureRecords(typeKey: string): unknown[] {
  return Object.entries(format1Records)
    .filter(([storageKey]) => getTypeKey(storageKey) === typeKey)
    .map(([, envelope]) => envelope.data);
}

it.each(VALUES)('opens the value $key of format 1', async ({ key, readValue }) => {
  expect([await readValue(services)]).toMatchObject(getFixtureRecords(key));
});

it.each(COLLECTIONS)('opens the collection $key of format 1', async ({ key, readRecords }) => {
  expect(await readRecords(services)).toMatchObject(getFixtureRecords(key));
});

it('checks every record type of the fixture', () => {
  const checkedKeys = [...VALUES, ...COLLECTIONS].map(({ key }) => key);
  expect(new Set(Object.keys(format1Records).map(getTypeKey))).toEqual(new Set(checkedKeys));
});

it('decodes a stored path to the coordinates that it was saved with', async () => {
  const [track] = await storedImportedTracks.readRecords(services);
  const [path] = decodeTrackGeometry(track.segments).segments;
  expect(path).toHaveLength(10);
  expect(path[9]).toEqual({ lat: 60.309255, lon: 24.518759, ele: 62 });
});

it('finds the saved trails in the park data', async () => {
  const savedIds = (await storedTrails.readRecords(services)).map(({ trailId }) => trailId);
  expect(loadParkData().trails.map(({ id }) => id)).toEqual(expect.arrayContaining(savedIds));
});
