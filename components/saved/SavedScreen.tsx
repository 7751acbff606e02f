import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ImportGpxButton } from '@/components/gpx/ImportGpxButton';
import { LIST_BATCH_PROPS } from '@/components/ui/listBatchProps';
import { TabScreen } from '@/components/ui/TabScreen';
import { TabTitle } from '@/components/ui/TabTitle';
import { SAVED_KINDS, type SavedEntry } from '@/lib/saved/savedEntries';
import { SPACING } from '@/lib/theme/layout';

import { SavedEmptyState } from './SavedEmptyState';
import { SavedEntryCard } from './SavedEntryCard';
import { type SavedFilter, SavedFilterChips } from './SavedFilterChips';
import { StorageNotes } from './StorageNotes';
import { useSavedEntries } from './useSavedEntries';

/** One screen of cards at first, then two screens above and below: each card draws a map. */
const INITIAL_CARD_COUNT = 8;
const WINDOW_SIZE = 5;

export function SavedScreen(): ReactElement {
  const { t } = useTranslation('saved');
  const entries = useSavedEntries();
  const [selectedFilter, setSelectedFilter] = useState<SavedFilter>('all');

  const kinds = useMemo(
    () => SAVED_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind)),
    [entries],
  );
  // Deleting the last record of a kind removes its chip, and with it the filter.
  const filter = kinds.find((kind) => kind === selectedFilter) ?? 'all';
  const visibleEntries = useMemo(
    () => (filter === 'all' ? entries : entries.filter(({ kind }) => kind === filter)),
    [entries, filter],
  );

  return (
    <TabScreen title={t('title')}>
      <FlatList
        data={visibleEntries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        initialNumToRender={INITIAL_CARD_COUNT}
        {...LIST_BATCH_PROPS}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListEmptyComponent={SavedEmptyState}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('title')} actions={<ImportGpxButton />} />
            <StorageNotes />
            {kinds.length > 1 && (
              <SavedFilterChips kinds={kinds} filter={filter} onChange={setSelectedFilter} />
            )}
          </View>
        }
      />
    </TabScreen>
  );
}

function getEntryKey({ kind, id }: SavedEntry): string {
  return `${kind}/${id}`;
}

function renderEntry({ item }: { item: SavedEntry }): ReactElement {
  return (
    <View style={styles.item}>
      <SavedEntryCard entry={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  // Not `gap`, which the list leaves out when it measures cells.
  item: { paddingBottom: SPACING.sm },
});
