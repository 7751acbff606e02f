import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { pressButton } from '@/dev/testing/appActions';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { createSavedMeasurement, createSavedPlace } from '@/dev/testing/savedFixtures';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { UNDO_TIMEOUT_MS } from '@/lib/saved/createRecordEditor';
import { storedMeasurements, storedPlaces, storedTrails } from '@/lib/saved/savedRecords';
import { settingsStore } from '@/lib/stores/settingsStore';

const EMPTY_MESSAGE = 'Nothing saved yet — long-press a trail to add a place.';

async function showSavedTab(): Promise<void> {
  act(() => router.navigate('/saved'));
  await advanceTime();
}

async function chooseOption(entryName: string | RegExp, option: string): Promise<void> {
  await pressButton(typeof entryName === 'string' ? `Options for ${entryName}` : entryName);
  await pressButton(option);
}

async function saveName(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function createServicesWithPlaces(placeCount: number): Promise<FakeServices> {
  const services = createFakeServices();
  for (let index = 1; index <= placeCount; index++) {
    await storedPlaces.writeRecord(services, `place-${index}`, createSavedPlace(index));
  }
  return { ...services };
}

async function renderSavedPlaces(placeCount: number) {
  return renderApp({ url: '/saved', services: await createServicesWithPlaces(placeCount) });
}

it('acceptance 10: a place is saved, renamed and deleted, and the list follows', async () => {
  const app = await renderApp({ url: '/saved', hasPass: true });
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  act(() => router.navigate('/'));
  await app.openSheet({
    type: 'point',
    position: findTrail(loadParkData(), 'haukankierros')!.geometry[40],
  });
  await pressButton(/^Save as place/);
  await advanceTime(UNDO_TIMEOUT_MS);
  await showSavedTab();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();

  await chooseOption(/^Options for/, 'Rename');
  await saveName('  Lunch rock ');
  expect(screen.getByText('Lunch rock')).toBeOnTheScreen();

  await chooseOption('Lunch rock', 'Delete');
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('replaces the toast about a trail each time its bookmark is pressed', async () => {
  await renderApp({ url: '/explore' });
  await pressButton('Save Haukankierros');
  await pressButton('Remove Haukankierros from Saved');
  expect(screen.queryByText('Saved “Haukankierros”')).toBeNull();

  await pressButton('Save Haukankierros');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('the list', () => {
  it('shows the original name of a renamed POI in a newly selected language', async () => {
    const services = createFakeServices();
    const place = createSavedPlace(1, { poiId: 'haukkalampi-parking' });
    await storedPlaces.writeRecord(services, place.id, place);
    const app = await renderApp({ url: '/saved', services });
    await act(() =>
      settingsStore.getStore(app.services).getState().updateSettings({ language: 'fi' }),
    );
    await advanceTime();
    expect(screen.getByText('Haukkalammen pysäköintialue')).toBeOnTheScreen();
  });

  it('shows a measurement with its saved figures without the pass', async () => {
    const services = createFakeServices();
    await storedMeasurements.writeRecord(services, 'measurement-1', createSavedMeasurement(1));
    await renderApp({ url: '/saved', services });
    expect(screen.getByText('3.1 km · 50 min')).toBeOnTheScreen();
  });

  it('shows a measurement that has only a start and an end', async () => {
    const services = createFakeServices();
    const measurement = { ...createSavedMeasurement(1), waypoints: undefined };
    await storedMeasurements.writeRecord(services, measurement.id, measurement);
    await renderApp({ url: '/saved', services });
    expect(screen.getByText('Measurement 1')).toBeOnTheScreen();
  });

  it('opens a place on the map', async () => {
    const app = await renderSavedPlaces(1);
    await pressButton(/^Place 1, Place/);
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('60.30751, 24.49917')).toBeOnTheScreen();
  });

  it('closes the sheet of a place that is deleted there', async () => {
    await renderSavedPlaces(1);
    await pressButton(/^Place 1, Place/);
    await pressButton('Delete');
    expect(screen.queryByText('Saved place')).toBeNull();
    expect(screen.getByText('Deleted “Place 1”')).toBeOnTheScreen();
  });

  it('keeps a trail that the park data no longer has', async () => {
    const services = createFakeServices();
    await storedTrails.writeRecord(services, 'removed', {
      trailId: 'removed',
      savedAt: new Date().toISOString(),
    });
    await renderApp({ url: '/saved', services });
    expect(screen.getByText('This trail is no longer on the map')).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    const services = await createServicesWithPlaces(1);
    await storedMeasurements.writeRecord(services, 'measurement-2', createSavedMeasurement(2));
    await renderApp({ url: '/saved', services });
    fireEvent.press(screen.getByRole('radio', { name: 'Measurements' }));
    expect(screen.getByText('Measurement 2')).toBeOnTheScreen();
    expect(screen.queryByText('Place 1')).toBeNull();
  });

  it('mounts only the newest of 1,000 records', async () => {
    await renderSavedPlaces(1000);
    expect(screen.getByText('Place 1000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Place \d+$/).length).toBeLessThan(30);
  });

  it('undoes each of two deletions separately', async () => {
    await renderSavedPlaces(2);
    await chooseOption('Place 1', 'Delete');
    await chooseOption('Place 2', 'Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.getByText('Place 1')).toBeOnTheScreen();
    expect(screen.queryByText(/Place 2/)).toBeNull();
  });
});

describe('renaming', () => {
  beforeEach(async () => {
    await renderSavedPlaces(2);
    await chooseOption('Place 1', 'Rename');
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(61), 'Use 60 characters at most. This name has 61.'],
  ])('rejects %j with a message', async (name, message) => {
    await saveName(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('adds a suffix to a duplicate', async () => {
    await saveName('Place 2');
    expect(screen.getByText('Place 2 (2)')).toBeOnTheScreen();
  });

  it('offers to save typed text after going back', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lunch rock');
    await pressButton('Back');
    await pressButton('Save');
    expect(screen.getByText('Lunch rock')).toBeOnTheScreen();
  });
});

it('shows the saved state on a trail sheet after a restart', async () => {
  const app = await renderApp();
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  await pressButton('Save Haukankierros');

  const restartedApp = await app.restart();
  await restartedApp.openSheet({ type: 'trail', trailId: 'haukankierros' });
  expect(screen.getByRole('button', { name: 'Remove Haukankierros from Saved' })).toBeOnTheScreen();
});

describe('storage failures', () => {
  async function renameDuringWriteFailure() {
    const app = await renderSavedPlaces(1);
    app.services.storage.controls.setState({ isWriteFailing: true });
    await chooseOption('Place 1', 'Rename');
    await saveName('Lunch rock');
    app.services.storage.controls.setState({ isWriteFailing: false });
    return app;
  }

  it('reports a failed write', async () => {
    await renameDuringWriteFailure();
    expect(screen.getByText(/^Couldn't save to your phone/)).toBeOnTheScreen();
  });

  it('retries a failed write when the app goes to the background', async () => {
    const app = await renameDuringWriteFailure();
    act(() => app.services.appState.controls.setState({ isForeground: false }));
    await advanceTime();
    await app.restart({ url: '/saved' });
    expect(screen.getByText('Lunch rock')).toBeOnTheScreen();
  });

  it('offers a reload, not the empty message, after a failed read', async () => {
    const services = await createServicesWithPlaces(1);
    services.storage.controls.setState({ isReadFailing: true });
    await renderApp({ url: '/saved', services });
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();

    services.storage.controls.setState({ isReadFailing: false });
    await pressButton('Try again');
    expect(screen.getByText('Place 1')).toBeOnTheScreen();
  });

  it('keeps the other records and the pass beside an unreadable record', async () => {
    const services = await createServicesWithPlaces(2);
    services.storage.items.set('kaarna/savedPlaces/place-2', '{"version":1,"da');
    await renderApp({ url: '/saved', services, hasPass: true });
    expect(screen.getByText('Place 1')).toBeOnTheScreen();

    act(() => router.navigate('/settings'));
    expect(screen.getByText('Your pass is active')).toBeOnTheScreen();
  });
});
