import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrailRow } from '@/components/trails/TrailRow';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { usePark } from '@/components/ui/usePark';
import { getPoiTrails } from '@/lib/park/getPoiTrails';
import type { Poi } from '@/lib/park/types';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** The trails that pass a POI, or start from a parking place. Each opens over the POI's sheet. */
export function PoiTrailList({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation('pois');
  const trails = getPoiTrails(usePark(), poi);
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  if (trails.length === 0) return null;
  return (
    <Section title={t(poi.category === 'parking' ? 'trailsFromParking' : 'trails')}>
      <ListCard>
        {trails.map((trail) => (
          <TrailRow
            key={trail.id}
            trail={trail}
            onPress={() => pushSheet({ type: 'trail', trailId: trail.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
