import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { PoiAlongPath } from '@/lib/routing/findPoisAlongPath';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function NextPoiRow({
  nextPoi: { poi, distanceFromStartM },
}: {
  nextPoi: PoiAlongPath;
}): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance } = useFormatter();
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  return (
    <ListRow
      isFlush
      leading={<PoiIcon category={poi.category} />}
      title={poi.name}
      subtitle={t('nextPlace')}
      value={formatDistance(distanceFromStartM)}
      onPress={() => pushSheet({ type: 'poi', poiId: poi.id })}
    />
  );
}
