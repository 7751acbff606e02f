import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { SPACING } from '@/lib/theme/layout';

import { SearchSuggestions } from './SearchSuggestions';

interface SearchListHeaderProps {
  /** The trimmed query. */
  query: string;
  resultCount: number;
  onChangeQuery(query: string): void;
}

/** Heads the list in its three states: no query, no result, and results. */
export function SearchListHeader({
  query,
  resultCount,
  onChangeQuery,
}: SearchListHeaderProps): ReactElement {
  const { t } = useTranslation('search');
  if (query === '') {
    return (
      <View style={styles.header}>
        <SearchSuggestions onSelect={onChangeQuery} />
        <Section title={t('markedTrails')} />
      </View>
    );
  }
  if (resultCount === 0) {
    return (
      <View>
        <StateMessage
          icon="search"
          title={t('noResults.title')}
          text={t('noResults.text', { query })}
        />
        <SearchSuggestions onSelect={onChangeQuery} />
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.header}>
      <Section title={t('resultCount', { count: resultCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xl },
});
