import { useTranslation } from 'react-i18next';

import { usePark } from '@/components/ui/usePark';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { findTrail } from '@/lib/park/findTrail';
import type { SavedEntry } from '@/lib/saved/savedEntries';

/** Returns one line about `entry`, from the figures that it was saved with. */
export function useEntrySummary(entry: SavedEntry): string {
  const { t } = useTranslation(['saved', 'trails', 'pois']);
  const { formatDistance, formatKilometres, formatMetres, formatMovingTime } = useFormatter();
  const park = usePark();

  function getParts(): string[] {
    switch (entry.kind) {
      case 'trail': {
        const { trail } = entry;
        if (!trail) return [t('trailMissing')];
        const originalName = trail.name === entry.name ? [] : [trail.name];
        return [
          ...originalName,
          formatKilometres(trail.lengthM),
          t(trail.isLoop ? 'trails:loop' : 'trails:oneWay'),
        ];
      }
      case 'place': {
        const { poi, record } = entry;
        if (poi) return [poi.name === entry.name ? t(`pois:category.${poi.category}`) : poi.name];
        const trail = record.trailId ? findTrail(park, record.trailId) : undefined;
        const isTrailInformative = trail !== undefined && !entry.name.includes(trail.name);
        return [
          isTrailInformative ? trail.name : formatCoordinates(record),
          t('altitude', { altitude: formatMetres(record.ele) }),
        ];
      }
      case 'measurement':
        return [formatDistance(entry.record.distanceM), formatMovingTime(entry.record.minutes)];
      case 'track':
        if (entry.record.segments.length === 0) return [t('waypointsOnly')];
        return [
          formatDistance(entry.record.distanceM),
          t('ascent', { ascent: formatMetres(entry.record.ascentM) }),
        ];
    }
  }

  return getParts().join(' · ');
}
