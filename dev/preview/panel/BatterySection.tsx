import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '@/dev/createFakeServices';

import { Checkbox } from './Checkbox';
import { Select } from './Select';

const LEVELS = [100, 82, 50, 21, 20, 15, 11, 10, 5, 'unknown'] as const;

export function BatterySection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { controls } = fakes.battery;
  const { levelPct, isCharging } = useStore(controls);

  return (
    <fieldset>
      <legend>Battery</legend>
      <Select<number | 'unknown'>
        label="Level (%)"
        value={levelPct ?? 'unknown'}
        options={LEVELS}
        onChange={(level) => controls.setState({ levelPct: level === 'unknown' ? null : level })}
      />
      <Checkbox
        label="Charging"
        isChecked={isCharging}
        onChange={(isChecked) => controls.setState({ isCharging: isChecked })}
      />
    </fieldset>
  );
}
