import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getBounds } from '@/lib/geo/getBounds';
import type { OffTrailPart } from '@/lib/gpx/trackGeometry';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** An orienteering track has dozens; the map shows them all. */
const MAX_ROW_COUNT = 10;

/** Lists the longest off-trail parts in walking order. A press frames one on the map. */
export function OffTrailList({
  offTrailParts,
}: {
  offTrailParts: readonly OffTrailPart[];
}): ReactElement | null {
  const { t } = useTranslation('gpx');
  const { formatDistance, formatKilometres } = useFormatter();
  const moveCamera = useAppStore(mapStore, (state) => state.moveCamera);
  if (offTrailParts.length === 0) return null;

  const listedParts = [...offTrailParts]
    .sort((first, second) => second.distanceM - first.distanceM)
    .slice(0, MAX_ROW_COUNT)
    .sort((first, second) => first.startM - second.startM);
  return (
    <Section
      title={t(offTrailParts.length > MAX_ROW_COUNT ? 'offTrail.longestParts' : 'offTrail.parts')}
    >
      <ListCard>
        {listedParts.map(({ path, startM, distanceM }) => (
          <ListRow
            key={startM}
            title={t('offTrail.part', { start: formatKilometres(startM) })}
            value={formatDistance(distanceM)}
            onPress={() => moveCamera({ type: 'bounds', bounds: getBounds(path) })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
