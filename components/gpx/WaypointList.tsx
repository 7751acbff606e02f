import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import type { ImportedTrack } from '@/lib/gpx/importedTrack';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Lists a file's waypoints, numbered as their pins are. A press centres the map on one. */
export function WaypointList({ waypoints }: Pick<ImportedTrack, 'waypoints'>): ReactElement | null {
  const { t } = useTranslation('gpx');
  const moveCamera = useAppStore(mapStore, (state) => state.moveCamera);
  if (waypoints.length === 0) return null;
  return (
    <Section title={t('waypoints')}>
      <ListCard>
        {waypoints.map(({ lat, lon, name }, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${name ?? t('unnamedWaypoint')}`}
            subtitle={formatCoordinates({ lat, lon })}
            onPress={() => moveCamera({ type: 'center', center: { lat, lon } })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
