import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Divider';
import { LIST_BATCH_PROPS } from '@/components/ui/listBatchProps';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { usePark } from '@/components/ui/usePark';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { toTrailRecord } from '@/lib/search/createSearchDocuments';
import type { SearchRecord } from '@/lib/search/types';
import { SPACING } from '@/lib/theme/layout';

import { SearchListHeader } from './SearchListHeader';
import { SearchResultRow } from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

/** A keystroke replaces the mounted rows, so only one screen on either side stays mounted. */
const WINDOW_SIZE = 3;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { trails } = usePark();
  const searchIndex = useSearchIndex();
  const showSheet = useShowSheet();
  const [text, setText] = useState('');

  // The field shows each keystroke at once, and the results follow in slices.
  const query = useDeferredValue(text.trim());
  const records = useMemo(
    () =>
      query === ''
        ? trails.filter(isMarkedTrail).map(toTrailRecord)
        : searchIndex.searchRecords(query),
    [query, searchIndex, trails],
  );
  const showRecord = useCallback(
    ({ type, id }: SearchRecord) => {
      Keyboard.dismiss();
      showSheet(type === 'poi' ? { type, poiId: id } : { type, trailId: id });
    },
    [showSheet],
  );
  const listRef = useRef<FlatList<SearchRecord>>(null);

  function changeText(newText: string): void {
    setText(newText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenFrame
      header={
        <SearchField
          autoFocus
          label={t('searchPlaceholder')}
          value={text}
          onChangeText={changeText}
        />
      }
    >
      <FlatList
        ref={listRef}
        data={records}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        renderItem={({ item }) => <SearchResultRow record={item} onSelect={showRecord} />}
        ListHeaderComponent={
          <SearchListHeader query={query} resultCount={records.length} onChangeQuery={changeText} />
        }
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...LIST_BATCH_PROPS}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg } });
