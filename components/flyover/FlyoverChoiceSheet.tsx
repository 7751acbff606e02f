import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrailRow } from '@/components/trails/TrailRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { useMapPressHandler } from '@/components/ui/useMapPressHandler';
import { usePark } from '@/components/ui/usePark';
import type { MapPress } from '@/lib/map/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Asks which trail to fly along: a marked one from the list, or any trail on the map. */
export function FlyoverChoiceSheet(): ReactElement {
  const { t } = useTranslation('flyover');
  const markedTrails = usePark().trails.filter(isMarkedTrail);
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);

  useMapPressHandler(
    useCallback(
      ({ trailIds }: MapPress) => {
        if (trailIds.length > 0) openSheet({ type: 'flyover', trailId: trailIds[0] });
      },
      [openSheet],
    ),
  );

  return (
    <Sheet eyebrow={t('title')} title={t('choice.title')}>
      <AppText variant="support" color="textSecondary">
        {t('choice.text')}
      </AppText>
      <ListCard>
        {markedTrails.map((trail) => (
          <TrailRow
            key={trail.id}
            trail={trail}
            onPress={() => openSheet({ type: 'flyover', trailId: trail.id })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
