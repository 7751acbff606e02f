import { formatWatchTrack, wrapGpx } from '@/dev/testing/gpxFixtures';
import { simulateWalk } from '@/dev/testing/simulateWalk';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import { test } from '../support/fixtures';

const { geometry } = findTrail(loadParkData(), 'haukankierros')!;
const SHORTCUT_PATH = [...geometry.slice(0, 101), ...geometry.slice(230)];
const WAYPOINT = `<wpt lat="${geometry[60].lat}" lon="${geometry[60].lon}"><name>Lunch</name></wpt>`;

test('importing GPX', async ({ app, page }) => {
  async function pickFile(buttonKey: string, name: string, text: string): Promise<void> {
    await app.setFake('documents', { nextFile: { name, text } });
    await app.getButton(buttonKey).dispatchEvent('click');
  }

  await app.open({ path: '/import-gpx', hasPass: true });
  await app.capture('gpx-01-import');
  await pickFile('gpx:chooseFile', 'Sunday walk.kml', '<kml/>');
  await app.capture('gpx-02-not-gpx');

  await page.evaluate(() => {
    const { documents } = window.kaarna.fakes;
    const { pickDocument } = documents;
    documents.pickDocument = async () => {
      documents.pickDocument = pickDocument;
      return {
        name: 'Nuuksio 2027-05-15.gpx',
        sizeBytes: 1,
        readText: () => new Promise(() => {}),
        deleteCopy() {},
      };
    };
  });
  await app.getButton('gpx:chooseAnotherFile').dispatchEvent('click');
  await app.capture('gpx-03-progress');
  await app.getButton('cancel').dispatchEvent('click');

  const tracks =
    formatWatchTrack(
      'Over the ice',
      simulateWalk(SHORTCUT_PATH, { intervalS: 5, noiseM: 3, elevationNoiseM: 3 }),
    ) + formatWatchTrack('Summer loop', geometry);
  await pickFile('gpx:chooseFile', 'Nuuksio.gpx', wrapGpx(WAYPOINT + tracks));
  const trackButton = page.getByRole('button', { name: /Over the ice/ });
  await trackButton.waitFor();
  await app.capture('gpx-04-choice');
  await trackButton.click();
  await page.getByText(app.translate('gpx:eyebrow.draft')).waitFor();
  await app.capture('gpx-05-off-trail');
  await app.getButton('gpx:save').dispatchEvent('click');
  await app.getButton('expandSheet').dispatchEvent('click');
  await app.capture('gpx-06-saved');

  await app.navigate('/import-gpx');
  await pickFile('gpx:chooseFile', 'Places.gpx', wrapGpx(WAYPOINT));
  await page.getByText(app.translate('gpx:waypointsOnly')).waitFor();
  await app.capture('gpx-07-waypoints');
  await app.navigate('/import-gpx');
  await app.capture('gpx-08-unsaved');
});
