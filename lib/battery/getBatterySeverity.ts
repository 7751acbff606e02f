/** At or below this level, location updates slow down and a dismissed warning returns. */
const CRITICAL_LEVEL_PCT = 10;

export type BatterySeverity = 'normal' | 'low' | 'critical';

export function isBatteryCritical(levelPct: number | null): boolean {
  return levelPct !== null && levelPct <= CRITICAL_LEVEL_PCT;
}

/** Rates `levelPct` against the hiker's warning threshold. An unknown level is `normal`. */
export function getBatterySeverity(levelPct: number | null, warnPct: number): BatterySeverity {
  if (levelPct === null || levelPct > warnPct) return 'normal';
  return isBatteryCritical(levelPct) ? 'critical' : 'low';
}
