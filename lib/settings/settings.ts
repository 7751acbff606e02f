import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n/languages';
import { MAP_STYLE_IDS } from '@/lib/map/types';
import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

export interface NumberRule {
  unit: string;
  min: number;
  max: number;
  fractionDigits: number;
}

export type NumberSettingKey = 'weightKg' | 'batteryWarnPct';

export const NUMBER_RULES: Record<NumberSettingKey, NumberRule> = {
  // A value outside this range is more likely a typing error than a hiker.
  weightKg: { unit: 'kg', min: 20, max: 250, fractionDigits: 2 },
  // A lower warning would come after power saving has begun; a higher one would show all day.
  batteryWarnPct: { unit: '%', min: 10, max: 50, fractionDigits: 0 },
};

export const PACE_PRESETS = [
  { name: 'slow', paceKmh: 3.5 },
  { name: 'normal', paceKmh: 4.5 },
  { name: 'fast', paceKmh: 5.5 },
] as const;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

function createNumberSchema({ min, max }: NumberRule): z.ZodNumber {
  return z.number().min(min).max(max);
}

const settingsSchema = z.object({
  weightKg: createNumberSchema(NUMBER_RULES.weightKg),
  paceKmh: z.number().positive(),
  batteryWarnPct: createNumberSchema(NUMBER_RULES.batteryWarnPct),
  mapStyle: z.enum(MAP_STYLE_IDS),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_PREFERENCES),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  weightKg: 70,
  paceKmh: 4.5,
  batteryWarnPct: 20,
  mapStyle: 'topo',
  appearance: 'system',
  language: 'system',
};

export const storedSettings = defineStoredValue({
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
});
