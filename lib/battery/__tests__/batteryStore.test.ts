import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import {
  BATTERY_POLL_INTERVAL_MS,
  batteryStore,
  selectLocationUpdateMode,
} from '@/lib/stores/batteryStore';

import { getBatterySeverity } from '../getBatterySeverity';

let services: FakeServices;
const getState = () => batteryStore.getStore(services).getState();

async function setLevel(levelPct: number | null): Promise<void> {
  services.battery.controls.setState({ levelPct });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  getState().startUpdates();
});

it.each([
  [null, 'normal', 'normal'],
  [21, 'normal', 'normal'],
  [20, 'low', 'normal'],
  [11, 'low', 'normal'],
  [10, 'critical', 'power_saving'],
  [0, 'critical', 'power_saving'],
])('rates the level %s as %s, with %s location updates', async (levelPct, severity, mode) => {
  await setLevel(levelPct);
  expect([getBatterySeverity(levelPct, 20), selectLocationUpdateMode(getState())]).toEqual([
    severity,
    mode,
  ]);
});

it('polls for a change that the system does not report', async () => {
  services.battery.controls.setState({ isReportingChanges: false });
  await setLevel(40);
  await jest.advanceTimersByTimeAsync(BATTERY_POLL_INTERVAL_MS);
  expect(getState().levelPct).toBe(40);
});

it.each([
  [15, 11, true],
  [15, 10, false],
  [10, 5, true],
  [15, 21, false],
])(
  'a warning dismissed at %d%% has at %d%% isWarningDismissed %s',
  async (firstPct, secondPct, isDismissed) => {
    await setLevel(firstPct);
    getState().dismissWarning();
    await setLevel(secondPct);
    expect(getState().isWarningDismissed).toBe(isDismissed);
  },
);
