import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigation';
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { trails } = usePark();
  const searchIndex = useSearchIndex();
  const showSheet = useShowSheet();
  const [text, setText] = useState('');

  const query = text.trim();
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
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon="chevron-back" label={t('back')} onPress={navigateBack} />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('searchPlaceholder')}
            value={text}
            onChangeText={changeText}
          />
        </View>
      </View>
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
        windowSize={WINDOW_SIZE}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  field: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
}));
