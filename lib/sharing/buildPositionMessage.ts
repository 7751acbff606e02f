import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { createFormatter } from '@/lib/i18n/createFormatter';
import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import { getMapMarkerUrl } from '@/lib/links/getMapMarkerUrl';
import { getFixAgeMinutes, isFixStale } from '@/lib/location/fixAge';
import type { LocationFix } from '@/lib/location/types';

/** Returns the text to share. It gives the time of `fix`, and also its age if it is stale. */
export function buildPositionMessage(fix: LocationFix, language: Language, nowMs: number): string {
  const t = i18n.getFixedT(language, 'sharing');
  const { formatDuration, formatMetres, formatTime } = createFormatter(language);
  const values = { time: formatTime(fix.timestampMs), coordinates: formatCoordinates(fix) };
  const lines = [
    isFixStale(fix, nowMs)
      ? t('message.stale', { ...values, age: formatDuration(getFixAgeMinutes(fix, nowMs)) })
      : t('message.current', values),
    fix.accuracyM !== null && t('message.accuracy', { accuracy: formatMetres(fix.accuracyM) }),
    getMapMarkerUrl(fix),
  ];
  // A no-break space is outside the GSM alphabet, and would cut a text message to 70 characters.
  return lines
    .filter(Boolean)
    .join('\n')
    .replace(/\u00A0/g, ' ');
}
