import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { createSavedPlace } from '@/dev/testing/savedFixtures';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { measurePath } from '@/lib/geo/measurePath';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import { createFormatter } from '@/lib/i18n/createFormatter';
import { i18n } from '@/lib/i18n/i18n';
import { findPoi } from '@/lib/park/findPoi';
import { storedPlaces } from '@/lib/saved/savedRecords';
import { measureStore } from '@/lib/stores/measureStore';

import {
  CAMPFIRE,
  DISCONNECTED_POSITION,
  END,
  getFigureLabels,
  getWaypointLabels,
  LEAN_TO,
  openMeasure,
  park,
  PARKING,
  pickFromList,
  planThreeWaypoints,
  pressLastButton,
  pressMap,
  START,
  STRETCH,
  TRAIL_PATH,
} from './measureTestHelpers';

const { formatDistance, formatDuration } = createFormatter('en');

describe('Point sheet', () => {
  it('acceptance 4: a long press on a trail shows 5-decimal coordinates and the altitude, offline', async () => {
    const app = await renderApp({ hasPass: true, isOnline: false });
    act(() => app.services.map.longPress(END));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Haukankierros' })).toBeOnTheScreen();
    expect(screen.getByLabelText(`Latitude: ${END.lat.toFixed(5)}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Longitude: ${END.lon.toFixed(5)}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Altitude: ${Math.round(END.ele)} m`)).toBeOnTheScreen();
  });

  it('renders no coordinates without the pass', async () => {
    const app = await renderApp();
    await app.openSheet({ type: 'point', position: END });

    expect(screen.queryByLabelText(/^Latitude/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock with pass' })).toBeOnTheScreen();
  });

  it('sets the end of a measurement that has no start yet', async () => {
    const app = await renderApp({ hasPass: true });
    await app.openSheet({ type: 'point', position: END });
    await pressLastButton('Set as end');

    expect(getWaypointLabels()).toEqual(['Stop A: Choose the start', 'Stop B: Haukankierros']);
  });
});

describe('two-point Measure', () => {
  it('acceptance 5: distance and time match the formula for the path at 4.5 km/h, offline', async () => {
    const app = await openMeasure();
    await pressMap(app, START);
    await pressMap(app, END);

    const { distanceM, ascentM } = measurePath(STRETCH);
    const expectedMinutes =
      Math.round(((distanceM / 1000 / 4.5) * 60 + 10 * (ascentM / 100)) / 5) * 5;
    expect(screen.getByLabelText(`Distance: ${formatDistance(distanceM)}`)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Moving time: ${formatDuration(expectedMinutes)}`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(`Up: ${Math.round(ascentM)} m`)).toBeOnTheScreen();
    expect(app.services.map.getFeatures('routes')).toHaveLength(1);
  });

  it('acceptance 6: a point 300 m from any trail shows "Pick a point on a trail"', async () => {
    const { coordinates, edges } = park.graph;
    const southernmost = coordinates.reduce((first, second) =>
      second.lat < first.lat ? second : first,
    );
    const position = { lat: getBoundsAround(southernmost, 300)[1], lon: southernmost.lon };
    const distancesM = edges.map(
      ({ coords }) => projectOntoPath(position, coordinates, ...coords).distanceM,
    );
    expect(Math.min(...distancesM)).toBeCloseTo(300);

    const app = await openMeasure();
    await pressMap(app, position);

    expect(screen.getByText('Pick a point on a trail')).toBeOnTheScreen();
    expect(app.services.map.getFeatures('pins')).toHaveLength(0);
  });

  it('shows "No trail connection" between two components', async () => {
    const app = await openMeasure();
    await pressMap(app, START);
    await pressMap(app, DISCONNECTED_POSITION);

    expect(screen.getByText('No trail connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save measurement' })).toBeDisabled();
  });

  it('swaps ascent and descent with the ends', async () => {
    const app = await openMeasure();
    await pressMap(app, START);
    await pressMap(app, END);
    await pressLastButton('Swap start and end');

    expect(
      screen.getByLabelText(`Down: ${Math.round(measurePath(STRETCH).ascentM)} m`),
    ).toBeOnTheScreen();
  });

  it('routes a pressed POI from its access point', async () => {
    const lake = findPoi(park, 'nuuksion-pitkajarvi-lake')!;
    const app = await openMeasure();
    await pressMap(app, lake, lake.id);

    const { lat, lon } = lake.accessPoint;
    expect(measureStore.getStore(app.services).getState().slots[0]).toEqual({
      lat,
      lon,
      name: lake.name,
    });
  });

  it('does not repeat the message of an earlier press after an undo', async () => {
    const app = await openMeasure();
    await pressMap(app, START);
    await pressMap(app, END);
    await pressMap(app, HELSINKI_CENTRE);
    await pressLastButton('Swap start and end');
    await pressLastButton('Undo last change');

    expect(screen.queryByText('Pick a point on a trail')).not.toBeOnTheScreen();
  });

  it('restores a cleared measurement with undo', async () => {
    const app = await openMeasure();
    await pressMap(app, START);
    await pressMap(app, END);
    const expected = getFigureLabels();
    await pressLastButton('Clear');
    expect(app.services.map.getFeatures('routes')).toHaveLength(0);

    await pressLastButton('Undo last change');
    expect(getFigureLabels()).toEqual(expected);
  });
});

describe('waypoint picker', () => {
  it('completes a measurement from lists, without a map gesture', async () => {
    const services = createFakeServices();
    const savedPlace = createSavedPlace(0, { ...END, name: 'Blueberry slope' });
    await storedPlaces.writeRecord(services, savedPlace.id, savedPlace);
    await openMeasure(services);

    await pressLastButton(/Choose the start/);
    await pickFromList(PARKING.name);
    await pressLastButton(/Choose the end/);
    await pickFromList(savedPlace.name);

    expect(getWaypointLabels()).toEqual([`Stop A: ${PARKING.name}`, 'Stop B: Blueberry slope']);
    expect(screen.getByLabelText(/^Distance:/)).toBeOnTheScreen();
  });

  it('lowers a fully raised sheet when the waypoint is to be chosen on the map', async () => {
    await openMeasure();
    await pressLastButton(i18n.t('common:expandSheet'));
    await pressLastButton(/Choose the start/);
    await pressLastButton('Choose on the map');

    expect(screen.getByRole('button', { name: i18n.t('common:expandSheet') })).toBeOnTheScreen();
  });

  it("picks the hiker's position", async () => {
    const services = createFakeServices();
    services.location.controls.setState({ permission: 'precise', position: END });
    const app = await openMeasure(services);
    await pressLastButton(/Choose the start/);
    await pressLastButton('My position');

    expect(app.getPathname()).toBe('/');
    expect(getWaypointLabels()[0]).toBe('Stop A: Haukankierros');
  });

  it('stays open when the hiker is far from the park', async () => {
    const services = createFakeServices();
    services.location.controls.setState({ permission: 'precise', position: HELSINKI_CENTRE });
    const app = await openMeasure(services);
    await pressLastButton(/Choose the start/);
    await pressLastButton('My position');

    expect(app.getPathname()).toBe('/pick-waypoint');
  });
});

describe('waypoints', () => {
  it('moves a waypoint earlier', async () => {
    await planThreeWaypoints();
    await pressLastButton(/^Stop C/);
    await pressLastButton('Move C earlier');

    expect(getWaypointLabels()).toEqual([
      `Stop A: ${PARKING.name}`,
      `Stop B: ${LEAN_TO.name}`,
      `Stop C: ${CAMPFIRE.name}`,
    ]);
  });

  it('removes a waypoint', async () => {
    await planThreeWaypoints();
    await pressLastButton(/^Stop B/);
    await pressLastButton('Remove B');

    expect(getWaypointLabels()).toEqual([`Stop A: ${PARKING.name}`, `Stop B: ${LEAN_TO.name}`]);
  });

  it('returns to the start, with figures for the new leg', async () => {
    await planThreeWaypoints();
    await pressLastButton('Return to start');

    expect(
      screen.getByLabelText(new RegExp(`^Stop D: ${PARKING.name}, [\\d.]+ km · .+ · \\d+ m up$`)),
    ).toBeOnTheScreen();
  });

  it('refuses a 21st waypoint', async () => {
    const app = await planThreeWaypoints();
    for (const position of TRAIL_PATH.slice(0, 18)) await pressMap(app, position);

    expect(getWaypointLabels()).toHaveLength(20);
    expect(screen.getAllByText('A walk can have up to 20 stops.')).not.toHaveLength(0);
  });
});
