import type { LoopFeature } from '@/lib/loops/types';
import type { Waypoint } from '@/lib/routing/types';

import { defineStore } from './defineStore';

export const LOOP_STEPS = ['start', 'time', 'feature', 'results'] as const;
export type LoopStep = (typeof LOOP_STEPS)[number];

interface LoopWizardValues {
  step: LoopStep;
  /** Null only on the first step. */
  start: Waypoint | null;
  hours: number;
  feature: LoopFeature | null;
}

interface LoopWizardState extends LoopWizardValues {
  updateWizard(values: Partial<LoopWizardValues>): void;
}

/** The answers outlive the screen, so a hiker can open one loop and come back for another. */
export const loopWizardStore = defineStore<LoopWizardState>((set) => ({
  step: 'start',
  start: null,
  hours: 2,
  feature: null,
  updateWizard: (values) => set(values),
}));
