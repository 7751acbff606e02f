import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { SavedKind } from '@/lib/saved/savedEntries';
import { SPACING } from '@/lib/theme/layout';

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
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={t(`filters.${option}`)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
