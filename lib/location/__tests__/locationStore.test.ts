import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { getCoordinate } from '@/lib/routing/__tests__/createTestPark';
import { locateStore } from '@/lib/stores/locateStore';
import { locationStore } from '@/lib/stores/locationStore';
import { mapStore } from '@/lib/stores/mapStore';

import { STALE_AFTER_MS } from '../fixAge';
import { selectLocationStatus, selectPreciseFix } from '../locationSelectors';

let services: FakeServices;
const getLocationState = () => locationStore.getStore(services).getState();
const getLocateState = () => locateStore.getStore(services).getState();
const getMapState = () => mapStore.getStore(services).getState();

async function startUpdates(): Promise<() => void> {
  await getLocationState().refreshAccess();
  return getLocationState().startUpdates('normal');
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: getCoordinate(0, 0) });
});

describe('status', () => {
  it.each([
    [{}, 'ready'],
    [{ permission: 'requestable' }, 'requestable'],
    [{ permission: 'denied' }, 'denied'],
    [{ permission: 'denied', isServiceEnabled: false }, 'services_off'],
    [{ permission: 'approximate' }, 'approximate'],
    [{ position: null }, 'waiting'],
    [{ position: HELSINKI_CENTRE }, 'far'],
    [{ accuracyM: 100 }, 'ready'],
    [{ accuracyM: 101 }, 'weak_signal'],
  ] as const)('of a device with %j is %s', async (deviceState, expectedStatus) => {
    services.location.controls.setState(deviceState);
    await startUpdates();
    expect(selectLocationStatus(getLocationState())).toBe(expectedStatus);
  });

  it('is stale after a minute without a fix', async () => {
    await startUpdates();
    services.location.controls.setState({ position: null });
    jest.advanceTimersByTime(STALE_AFTER_MS);
    expect(selectLocationStatus(getLocationState())).toBe('stale');
  });

  it('is stale at once when updates resume with an old fix', async () => {
    (await startUpdates())();
    jest.advanceTimersByTime(5 * STALE_AFTER_MS);
    services.location.controls.setState({ position: null });
    await startUpdates();
    expect(selectLocationStatus(getLocationState())).toBe('stale');
  });

  it('does not treat an approximate fix as precise once the permission is upgraded', async () => {
    services.location.controls.setState({ permission: 'approximate' });
    await startUpdates();
    services.location.controls.setState({ permission: 'precise' });
    await getLocationState().refreshAccess();
    expect(selectPreciseFix(getLocationState())).toBeNull();
  });
});

describe('an imprecise fix', () => {
  it('is not offered for distances', async () => {
    services.location.controls.setState({ accuracyM: 800 });
    await startUpdates();
    expect(selectPreciseFix(getLocationState())).toBeNull();
  });

  it('is replaced by the first precise fix, without waiting for the update interval', async () => {
    services.location.controls.setState({ accuracyM: 800 });
    await startUpdates();
    services.location.controls.setState({ accuracyM: 8 });
    jest.advanceTimersByTime(1000);
    expect(selectLocationStatus(getLocationState())).toBe('ready');
  });

  it.each([
    [5, 8],
    [10, 800],
  ])('%d minutes after a precise one leaves an accuracy of %d m', async (minutes, accuracyM) => {
    await startUpdates();
    services.location.controls.setState({ accuracyM: 800 });
    jest.advanceTimersByTime(minutes * 60_000);
    expect(getLocationState().fix).toMatchObject({ accuracyM });
  });
});

describe('locate-me', () => {
  it('centres on the first fix when it arrives', async () => {
    services.location.controls.setState({ position: null });
    await startUpdates();
    getLocateState().locateUser();
    const { lat, lon } = getCoordinate(0, 0);
    services.location.controls.setState({ position: { lat, lon } });
    expect(getMapState().cameraTarget).toMatchObject({ center: { lat, lon } });
  });

  it('leaves the camera on what the hiker opened while it waited', async () => {
    services.location.controls.setState({ position: null });
    await startUpdates();
    getLocateState().locateUser();
    const cameraTarget = { type: 'center', center: getCoordinate(900, 0) } as const;
    getMapState().moveCamera(cameraTarget);
    services.location.controls.setState({ position: getCoordinate(0, 0) });
    expect(getMapState().cameraTarget).toBe(cameraTarget);
  });

  it('does not move the camera off the map', async () => {
    services.location.controls.setState({ position: HELSINKI_CENTRE });
    await startUpdates();
    getLocateState().locateUser();
    expect(getMapState().cameraTarget).toBeNull();
  });
});
