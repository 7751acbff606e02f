import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/appActions';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { findPoi } from '@/lib/park/findPoi';
import { loadParkData } from '@/lib/park/loadParkData';

const park = loadParkData();
const parking = findPoi(park, 'haukkalampi-parking');
const gateway = findPoi(park, 'haltia-bus-stop');
const gatewaySegment = encodeURIComponent(`${gateway.name}::${gateway.lat},${gateway.lon}`);

async function pressLinkButton(name: string, { shouldFail = false } = {}) {
  const { services } = await renderApp({ url: '/getting-there', isOnline: true });
  services.links.controls.setState({ shouldFail });
  await pressButton(name);
  return services.links.controls.getState().openedUrls;
}

test('acceptance 12: Drive opens the maps app with the coordinates of the parking place', async () => {
  expect(await pressLinkButton(`Drive: ${parking.name}`)).toEqual([
    `https://maps.apple.com/?daddr=${parking.lat},${parking.lon}&dirflg=d`,
  ]);
});

test('"Transit directions" opens the planner with the stop as the destination', async () => {
  expect(await pressLinkButton(`Transit directions: ${gateway.name}`)).toEqual([
    `https://reittiopas.hsl.fi/en/etusivu/-/${gatewaySegment}`,
  ]);
});

test('"Buses from here" opens the planner with the stop as the origin', async () => {
  expect(await pressLinkButton(`Buses from here: ${gateway.name}`)).toEqual([
    `https://reittiopas.hsl.fi/en/etusivu/${gatewaySegment}/-`,
  ]);
});

test('a link that fails to open says so', async () => {
  await pressLinkButton(`Drive: ${parking.name}`, { shouldFail: true });
  expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();
});

test.each([`Drive: ${parking.name}`, `Transit directions: ${gateway.name}`])(
  'offline, "%s" is disabled and says "Needs internet"',
  async (name) => {
    await renderApp({ url: '/getting-there' });
    expect(screen.getByRole('button', { name: `${name}, Needs internet` })).toBeDisabled();
  },
);

test('every parking place is listed', async () => {
  await renderApp({ url: '/getting-there' });
  const parkingCount = park.pois.filter(({ category }) => category === 'parking').length;
  expect(screen.getAllByLabelText(/^Drive: /)).toHaveLength(parkingCount);
});

test('Kattila and Högbacka warn of seasonal service and name a stop on line 245', async () => {
  await renderApp({ url: '/getting-there' });
  expect(screen.getAllByText(/may be seasonal\. The nearest stop on line 245 is /)).toHaveLength(2);
});

test.each([
  [false, /km on foot$/],
  [true, /km on foot · \d+ min$/],
])('with hasPass %s, the walk from a stop reads %s', async (hasPass, expectedText) => {
  await renderApp({ url: '/getting-there?poiId=haukkalampi-parking', hasPass });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a poiId puts its closest parking place and stop first', async () => {
  await renderApp({ url: '/getting-there?poiId=mustalampi-campfire' });
  expect(screen.getByText(/^Closest to Mustalampi/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Drive: /)[0]).toHaveAccessibleName(/Haukkalampi/);
});

test('the tab button returns to the list without a destination', async () => {
  await renderApp({ url: '/getting-there?poiId=mustalampi-campfire' });
  fireEvent.press(screen.getByRole('tab', { name: 'Explore' }));
  await advanceTime();
  fireEvent.press(screen.getByRole('tab', { name: 'Getting there' }));
  await advanceTime();
  expect(screen.getByText('Other bus stops')).toBeOnTheScreen();
  expect(screen.queryByText(/^Closest to/)).toBeNull();
});
