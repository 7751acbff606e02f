import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { usePark } from '@/components/ui/usePark';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { TrailRow } from './TrailRow';

/** Asks which trail was meant, where several share the pressed path. */
export function TrailChoiceSheet({ trailIds }: { trailIds: string[] }): ReactElement {
  const { t } = useTranslation('trails');
  const trails = usePark().trails.filter(({ id }) => trailIds.includes(id));
  const replaceDetailSheets = useAppStore(sheetStore, (state) => state.replaceDetailSheets);
  return (
    <Sheet eyebrow={t('choice.eyebrow')} title={t('choice.title')}>
      <ListCard>
        {trails.map((trail) => (
          <TrailRow
            key={trail.id}
            trail={trail}
            onPress={() => replaceDetailSheets({ type: 'trail', trailId: trail.id })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
