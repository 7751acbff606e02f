import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n/languages';
import { MAP_STYLE_IDS } from '@/lib/map/types';
import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

export interface NumberRange {
  min: number;
  max: number;
  fractionDigits: number;
}

/** From a child who walks a trail to the heaviest adult; anything else is a typing error. */
export const WEIGHT_RANGE_KG: NumberRange = { min: 20, max: 250, fractionDigits: 1 };

/** A lower warning would come after power saving has begun; a higher one would show all day. */
export const BATTERY_WARN_RANGE_PCT: NumberRange = { min: 10, max: 50, fractionDigits: 0 };

export const PACE_PRESETS = [
  { name: 'slow', paceKmh: 3.5 },
  { name: 'normal', paceKmh: 4.5 },
  { name: 'fast', paceKmh: 5.5 },
] as const;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

const settingsSchema = z.object({
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max),
  paceKmh: z.number().positive(),
  batteryWarnPct: z.number().min(BATTERY_WARN_RANGE_PCT.min).max(BATTERY_WARN_RANGE_PCT.max),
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
