import * as Battery from 'expo-battery';

import { createBatteryService } from '../createBatteryService';

jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getPowerStateAsync: jest.fn(),
  addBatteryLevelListener: jest.fn(),
  addBatteryStateListener: jest.fn(),
}));

const nativeModule = jest.mocked(Battery);
const service = createBatteryService();

function setPowerState(batteryLevel: number, batteryState = Battery.BatteryState.UNPLUGGED): void {
  nativeModule.getPowerStateAsync.mockResolvedValue({
    batteryLevel,
    batteryState,
    lowPowerMode: false,
  });
}

it.each([
  [-1, null],
  [0, 0],
  [Math.fround(0.1), 10],
  [Math.fround(0.2), 20],
  [Math.fround(0.29), 29],
  [1, 100],
])('reads the native level %d as %s', async (batteryLevel, levelPct) => {
  setPowerState(batteryLevel);
  expect(await service.getStatus()).toEqual({ levelPct, isCharging: false });
});

it('reports charging', async () => {
  setPowerState(0.5, Battery.BatteryState.CHARGING);
  expect((await service.getStatus()).isCharging).toBe(true);
});

it('removes both the level and the state listener', () => {
  const remove = jest.fn();
  nativeModule.addBatteryLevelListener.mockReturnValue({ remove });
  nativeModule.addBatteryStateListener.mockReturnValue({ remove });
  service.onChange(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(2);
});
