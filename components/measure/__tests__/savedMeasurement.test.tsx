import { createFakeServices } from '@/dev/createFakeServices';
import { renderApp } from '@/dev/testing/renderApp';
import { createSavedMeasurement } from '@/dev/testing/savedFixtures';
import { storedMeasurements } from '@/lib/saved/savedRecords';

import {
  END,
  getFigureLabels,
  getWaypointLabels,
  planThreeWaypoints,
  pressLastButton,
  START,
} from './measureTestHelpers';

const FIXTURE_FIGURE_LABELS = [
  'Distance: 3.1\u00a0km',
  'Moving time: 50\u00a0min',
  'Up: 83\u00a0m',
  'Down: 65\u00a0m',
];

it('has the same waypoints and figures after a restart', async () => {
  const app = await planThreeWaypoints();
  const expected = { waypoints: getWaypointLabels(), figures: getFigureLabels() };
  await pressLastButton('Save measurement');

  const restartedApp = await app.restart();
  const [{ id }] = await storedMeasurements.readRecords(restartedApp.services);
  await restartedApp.openSheet({ type: 'savedMeasurement', savedMeasurementId: id });
  expect(getFigureLabels()).toEqual(expected.figures);
  await pressLastButton('Open in Measure');
  expect({ waypoints: getWaypointLabels(), figures: getFigureLabels() }).toEqual(expected);
});

it('opens unchanged when the record has only a start and an end', async () => {
  const services = createFakeServices();
  const measurement = {
    ...createSavedMeasurement(0),
    start: START,
    end: END,
    waypoints: undefined,
  };
  await storedMeasurements.writeRecord(services, measurement.id, measurement);
  const app = await renderApp({ services, hasPass: true });
  await app.openSheet({ type: 'savedMeasurement', savedMeasurementId: measurement.id });

  expect(getFigureLabels()).toEqual(FIXTURE_FIGURE_LABELS);
  expect(app.services.map.getFeatures('routes')).toHaveLength(1);
  await pressLastButton('Open in Measure');
  expect(getWaypointLabels()).toEqual(['Stop A: Haukankierros', 'Stop B: Haukankierros']);
});

it('shows its saved figures without the pass', async () => {
  const services = createFakeServices();
  const measurement = createSavedMeasurement(0);
  await storedMeasurements.writeRecord(services, measurement.id, measurement);
  const app = await renderApp({ services });
  await app.openSheet({ type: 'savedMeasurement', savedMeasurementId: measurement.id });

  expect(getFigureLabels()).toEqual(FIXTURE_FIGURE_LABELS);
});
