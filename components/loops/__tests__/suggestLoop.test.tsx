import { fireEvent, screen, within } from '@testing-library/react-native';

import { applyChange } from '@/dev/testing/appActions';
import { TRAIL } from '@/dev/testing/followActions';
import { advanceTime, renderApp, type App } from '@/dev/testing/renderApp';
import { storedMeasurements } from '@/lib/saved/savedRecords';

const SEARCH_TIME_MS = 100;
const FIGURE_LABEL = /^(Distance|Moving time|Up):/;
const CARD_LABEL = /Marked trails/;

async function pressFirstControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime(SEARCH_TIME_MS);
}

async function answerQuestions(time: string, feature: string): Promise<void> {
  await pressFirstControl('radio', time);
  await pressFirstControl('button', 'Continue');
  await pressFirstControl('radio', feature);
  await pressFirstControl('button', 'Find loops');
}

function getFigureLabels(container: Pick<typeof screen, 'getAllByLabelText'> = screen): string[] {
  return container.getAllByLabelText(FIGURE_LABEL).map(({ props }) => props['aria-label']);
}

it('leads from the empty Measure sheet to three loops, the marked one first', async () => {
  await renderApp({ hasPass: true });
  await pressFirstControl('button', 'Measure');
  await pressFirstControl('button', /^Suggest a loop/);
  await pressFirstControl('button', /^Haukkalampi parking/);
  await answerQuestions('2 h', 'No preference');

  const cards = screen.getAllByRole('button', { name: CARD_LABEL });
  expect(cards).toHaveLength(3);
  expect(within(cards[0]).getByText('Korpinkierros')).toBeOnTheScreen();
});

it('keeps the figures and line of a card in Measure, and after saving and a restart', async () => {
  const app = await renderApp({ hasPass: true, url: '/suggest-loop?poiId=kattila-parking' });
  await answerQuestions('3 h', 'A campfire');
  const card = screen.getAllByRole('button', { name: CARD_LABEL })[1];
  const expectedFigures = getFigureLabels(within(card));

  fireEvent.press(card);
  await advanceTime();
  expect(getFigureLabels()).toEqual(expectedFigures);
  const expectedLines = app.services.map.getFeatures('routes');

  await pressFirstControl('button', 'Save measurement');
  const restartedApp = await app.restart();
  const [{ id }] = await storedMeasurements.readRecords(restartedApp.services);
  await restartedApp.openSheet({ type: 'savedMeasurement', savedMeasurementId: id });
  await pressFirstControl('button', 'Open in Measure');
  expect(getFigureLabels()).toEqual(expectedFigures);
  expect(restartedApp.services.map.getFeatures('routes')).toEqual(expectedLines);
});

describe('the name of a saved marked loop', () => {
  let app: App;

  async function saveMeasurement(): Promise<string> {
    await pressFirstControl('button', 'Save measurement');
    const [{ name }] = await storedMeasurements.readRecords(app.services);
    return name;
  }

  function addWaypoint(): Promise<void> {
    return applyChange(() => app.services.map.press(TRAIL.geometry[20]));
  }

  beforeEach(async () => {
    app = await renderApp({ hasPass: true, url: '/suggest-loop?poiId=haukkalampi-parking' });
    await answerQuestions('2 h', 'No preference');
    await pressFirstControl('button', /^Korpinkierros/);
  });

  it("is the trail's name", async () => {
    expect(await saveMeasurement()).toBe('Korpinkierros');
  });

  it('comes from its start once a waypoint has changed', async () => {
    await addWaypoint();
    expect(await saveMeasurement()).toBe('Loop from Haukkalampi parking');
  });

  it("is the trail's name again once the change is undone", async () => {
    await addWaypoint();
    await pressFirstControl('button', 'Undo last change');
    expect(await saveMeasurement()).toBe('Korpinkierros');
  });
});

it('says so when no loop fits', async () => {
  await renderApp({ hasPass: true, url: '/suggest-loop?poiId=luukki-parking' });
  await answerQuestions('1 h', 'A view');

  expect(screen.getByText('No good loop from here')).toBeOnTheScreen();
});

it('goes back one question and keeps its answer', async () => {
  await renderApp({ hasPass: true, url: '/suggest-loop?poiId=kattila-parking' });
  await pressFirstControl('radio', '4 h');
  await pressFirstControl('button', 'Continue');
  await pressFirstControl('button', 'Back');

  expect(screen.getByRole('radio', { name: '4 h' })).toBeChecked();
});

it('asks for the start when poiId is unknown', async () => {
  await renderApp({ hasPass: true, url: '/suggest-loop?poiId=unknown' });

  expect(screen.getByText('Where do you start?')).toBeOnTheScreen();
});

it('opens Pass from the locked screen', async () => {
  const app = await renderApp({ url: '/suggest-loop' });
  await pressFirstControl('button', 'Unlock with pass');

  expect(app.getPathname()).toBe('/pass');
});
