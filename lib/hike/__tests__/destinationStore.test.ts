import { createFakeServices } from '@/dev/createFakeServices';
import { destinationStore } from '@/lib/stores/destinationStore';

const DESTINATION = { name: 'Lunch rock', lat: 60.3, lon: 24.5, poiId: null };

it.each([
  [23, DESTINATION],
  [25, null],
])('a restart %d hours after the destination was set restores %j', async (hours, expected) => {
  jest.useFakeTimers();
  const services = createFakeServices();
  destinationStore.getStore(services).getState().setDestination(DESTINATION);
  await jest.advanceTimersByTimeAsync(hours * 60 * 60_000);

  const restartedStore = destinationStore.getStore({ ...services });
  await restartedStore.getState().hydrateStore();
  expect(restartedStore.getState().destination).toEqual(expected);
});
