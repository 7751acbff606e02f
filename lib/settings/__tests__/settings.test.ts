import * as fc from 'fast-check';

import { createFakeServices } from '@/dev/createFakeServices';
import { settingsStore } from '@/lib/stores/settingsStore';

import { parseNumberInput } from '../parseNumberInput';
import { DEFAULT_SETTINGS, NUMBER_RULES, storedSettings } from '../settings';

describe('parseNumberInput', () => {
  it.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    [' 72,5 KG ', 72.5],
    ['72,', 72],
    ['７２', 72],
    ['20', 20],
    ['250', 250],
  ])('parses the weight %j', (text, value) => {
    expect(parseNumberInput(text, NUMBER_RULES.weightKg)).toEqual({ status: 'ok', value });
  });

  it.each([
    [' ', 'empty'],
    ['kg', 'not_a_number'],
    ['7,2,5', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['160 lb', 'not_a_number'],
    ['-70', 'out_of_range'],
    ['19,9', 'out_of_range'],
    ['725', 'out_of_range'],
    ['72,555', 'too_precise'],
  ])('rejects the weight %j as %s', (text, status) => {
    expect(parseNumberInput(text, NUMBER_RULES.weightKg)).toEqual({ status });
  });

  it('rejects a fractional battery threshold', () => {
    expect(parseNumberInput('20,5 %', NUMBER_RULES.batteryWarnPct)).toEqual({
      status: 'too_precise',
    });
  });

  it('parses every weight in range with either decimal separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2000, max: 25_000 }),
        fc.constantFrom('.', ','),
        (hundredths, separator) => {
          const value = hundredths / 100;
          const text = String(value).replace('.', separator);
          expect(parseNumberInput(text, NUMBER_RULES.weightKg)).toEqual({ status: 'ok', value });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('settingsStore', () => {
  it('merges an edit made before loading into the stored settings', async () => {
    const services = createFakeServices();
    await storedSettings.writeValue({ ...services }, { ...DEFAULT_SETTINGS, weightKg: 90 });
    await settingsStore.getStore(services).getState().updateSettings({ paceKmh: 3.5 });

    expect(await storedSettings.readValue({ ...services })).toMatchObject({
      weightKg: 90,
      paceKmh: 3.5,
    });
  });
});
