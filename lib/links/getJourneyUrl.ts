import type { LatLon } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';

const JOURNEY_PLANNER_ORIGIN = 'https://reittiopas.hsl.fi';
/** The planner's path segment for an end that the traveller fills in. */
const EMPTY_LOCATION = '-';
const LANGUAGE_PREFIXES: Record<Language, string> = { en: '/en', fi: '', sv: '/sv' };
/** The planner splits a location at `::` and `**`, and decodes `%` a second time. */
const RESERVED_CHARACTERS = /[:*%]/g;

/** Returns HSL's journey planner with `location` filled in as one end of the journey. */
export function getJourneyUrl(
  location: LatLon & { name: string },
  role: 'origin' | 'destination',
  language: Language,
): string {
  const name = location.name.replace(RESERVED_CHARACTERS, '');
  const segment = encodeURIComponent(`${name}::${location.lat},${location.lon}`);
  const ends = role === 'origin' ? [segment, EMPTY_LOCATION] : [EMPTY_LOCATION, segment];
  return `${JOURNEY_PLANNER_ORIGIN}${LANGUAGE_PREFIXES[language]}/etusivu/${ends.join('/')}`;
}
