import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { SavedKind } from '@/lib/saved/savedEntries';

export type SavedFilter = SavedKind | 'all';

interface SavedFilterChipsProps {
  kinds: readonly SavedKind[];
  filter: SavedFilter;
  onChange(filter: SavedFilter): void;
}

export function SavedFilterChips({ kinds, filter, onChange }: SavedFilterChipsProps): ReactElement {
  const { t } = useTranslation('saved');
  const options: SavedFilter[] = ['all', ...kinds];
  return (
    <ChipRow label={t('filterLabel')}>
      {options.map((option) => (
        <Chip
          key={option}
          label={t(`filters.${option}`)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
