import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeDocumentsState } from '@/dev/documents.fake';
import { endPass, pressButton } from '@/dev/testing/appActions';
import { formatWatchTrack, wrapGpx } from '@/dev/testing/gpxFixtures';
import { advanceTime, type App, renderApp } from '@/dev/testing/renderApp';
import { simulateWalk } from '@/dev/testing/simulateWalk';
import { MAX_FILE_SIZE_BYTES, MAX_STORED_CHARACTER_COUNT } from '@/lib/gpx/limits';
import { parseGpx } from '@/lib/gpx/parseGpx';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';

const trail = findTrail(loadParkData(), 'haukankierros')!;
const TRACK = formatWatchTrack('Tea &amp; hills', trail.geometry);

async function importFile(
  file: Omit<NonNullable<FakeDocumentsState['nextFile']>, 'name'> | null,
): Promise<App> {
  const app = await renderApp({ url: '/import-gpx', hasPass: true });
  app.services.documents.controls.setState({ nextFile: file && { name: 'walk.gpx', ...file } });
  await pressButton('Choose a file');
  // Matching starts from a timer.
  await advanceTime(10);
  return app;
}

describe('import', () => {
  test('draws the track on the map with its figures', async () => {
    const app = await importFile({ text: wrapGpx(TRACK) });
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('3.8 km')).toBeOnTheScreen();
    expect(screen.getByText("All on the park's trails")).toBeOnTheScreen();
    expect(app.services.map.getFeatures('routes')).toHaveLength(1);
  });

  test('says how much is off the trails', async () => {
    await importFile({
      text: wrapGpx(
        formatWatchTrack('Ice', simulateWalk([trail.geometry[100], trail.geometry[230]])),
      ),
    });
    expect(screen.getByText(/\d+ m is off the park's trails/)).toBeOnTheScreen();
  });

  test('a saved import is in Saved after a restart', async () => {
    const app = await importFile({ text: wrapGpx(TRACK) });
    await pressButton('Save import');
    await app.restart({ url: '/saved' });
    expect(screen.getByText('Tea & hills')).toBeOnTheScreen();
  });

  test('an import that does not fit in storage stays open and unsaved', async () => {
    const app = await importFile({ text: wrapGpx(TRACK) });
    const { draft, tracks } = importedTrackStore.getStore(app.services).getState();
    tracks.push({ ...draft!, id: 'large', name: 'x'.repeat(MAX_STORED_CHARACTER_COUNT) });
    await pressButton('Save import');
    expect(screen.getByText(/No room for more imports/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save import' })).toBeOnTheScreen();
  });

  test('an unsaved import can be reopened after its sheet is closed', async () => {
    await importFile({ text: wrapGpx(TRACK) });
    await pressButton('Close');
    act(() => router.navigate('/import-gpx'));
    await advanceTime();
    await pressButton(/Tea & hills.*not saved/);
    expect(screen.getByRole('button', { name: 'Save import' })).toBeOnTheScreen();
  });

  test('an unsaved import locks when the pass ends', async () => {
    await endPass(await importFile({ text: wrapGpx(TRACK) }));
    expect(screen.queryByText('3.8 km')).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock with pass' })).toBeOnTheScreen();
  });

  test('choosing a track after the pass has ended opens Pass', async () => {
    const app = await importFile({
      text: wrapGpx(TRACK + formatWatchTrack('Other', trail.geometry)),
    });
    await endPass(app);
    await pressButton(/Other/);
    expect(app.getPathname()).toBe('/pass');
  });

  test('can be followed', async () => {
    await importFile({ text: wrapGpx(TRACK) });
    await pressButton('Follow');
    expect(screen.getByText('Distance left')).toBeOnTheScreen();
  });

  test('a file with several tracks asks which one', async () => {
    await importFile({
      text: wrapGpx(TRACK + formatWatchTrack('Short', trail.geometry.slice(0, 50))),
    });
    await pressButton(/Short/);
    expect(screen.getByRole('heading', { name: 'Short' })).toBeOnTheScreen();
  });

  test('a file of waypoints shows its pins', async () => {
    const app = await importFile({
      text: wrapGpx('<wpt lat="60.31" lon="24.52"><name>Tent</name></wpt>'),
    });
    expect(screen.getByText('1. Tent')).toBeOnTheScreen();
    expect(app.services.map.getFeatures('pins')).toHaveLength(1);
  });

  test.each([
    ['This is not a GPX file', { text: '<kml/>' }],
    ['The file has no points to show', { text: wrapGpx('') }],
    ['This is outside the park', { text: wrapGpx('<wpt lat="60.17" lon="24.94"/>') }],
    ['The file is over 10 MB', { text: '', sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
    ["Couldn't read the file", { text: null }],
  ])('names the cause "%s" and deletes its copy of the file', async (message, file) => {
    const app = await importFile(file);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.services.documents.controls.getState().deletedCopyCount).toBe(1);
  });

  test('closing the picker changes nothing', async () => {
    await importFile(null);
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('Cancel stops an import in progress', async () => {
    const app = await renderApp({ url: '/import-gpx', hasPass: true });
    let finishReading = (_text: string): void => {};
    const text = new Promise<string>((resolve) => (finishReading = resolve));
    app.services.documents.pickDocument = async () => ({
      name: 'walk.gpx',
      sizeBytes: 1,
      readText: () => text,
      deleteCopy() {},
    });
    await pressButton('Choose a file');
    await pressButton('Cancel');
    finishReading(wrapGpx(TRACK));
    await advanceTime(100);
    expect(app.getPathname()).toBe('/import-gpx');
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function exportTrail(hasPass: boolean, shouldFailSharing = false): Promise<App> {
    const app = await renderApp({ hasPass });
    app.services.documents.controls.setState({ shouldFailSharing });
    await app.openSheet({ type: 'trail', trailId: trail.id });
    await pressButton('Export GPX');
    return app;
  }

  test('shares the whole trail as a GPX file', async () => {
    const [document] = (await exportTrail(true)).services.documents.controls.getState()
      .sharedDocuments;
    expect(document.fileName).toBe('Haukankierros.gpx');
    expect((await parseGpx(document.text)).tracks[0].segments[0]).toHaveLength(
      trail.geometry.length,
    );
  });

  test('says so when sharing fails', async () => {
    await exportTrail(true, true);
    expect(screen.getByText("Couldn't share the GPX file")).toBeOnTheScreen();
  });

  test('opens Pass without the pass', async () => {
    expect((await exportTrail(false)).getPathname()).toBe('/pass');
  });
});
