import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LIST_BATCH_PROPS } from '@/components/ui/listBatchProps';
import { SearchButton } from '@/components/ui/SearchButton';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabScreen } from '@/components/ui/TabScreen';
import { TabTitle } from '@/components/ui/TabTitle';
import { usePark } from '@/components/ui/usePark';
import {
  DEFAULT_EXPLORE_FILTER,
  getExploreSections,
  type ExploreSection,
} from '@/lib/explore/getExploreSections';
import type { Poi, Trail } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { ExploreFilters } from './ExploreFilters';
import { ExploreShortcuts } from './ExploreShortcuts';
import { PoiCard } from './PoiCard';
import { TrailCard } from './TrailCard';

/** One screen of cards, including the section's header. */
const INITIAL_CARD_COUNT = 7;
/** Each card holds a thumbnail, so only two screens on either side stay mounted. */
const WINDOW_SIZE = 5;

function renderCard({ item }: { item: Trail | Poi }): ReactElement {
  return (
    <View style={styles.card}>
      {'category' in item ? <PoiCard poi={item} /> : <TrailCard trail={item} />}
    </View>
  );
}

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation('explore');
  const park = usePark();
  const [filter, setFilter] = useState(DEFAULT_EXPLORE_FILTER);
  // The chips respond at once, and the cards follow in slices.
  const deferredFilter = useDeferredValue(filter);
  const sections = useMemo(() => getExploreSections(park, deferredFilter), [park, deferredFilter]);
  return (
    <TabScreen title={t('title')}>
      <SectionList<Trail | Poi, ExploreSection>
        sections={sections}
        renderItem={renderCard}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section title={`${t(`category.${section.key}`)} · ${section.data.length}`}>
              {section.key === 'unmarkedPaths' && (
                <AppText variant="support" color="textSecondary">
                  {t('unmarkedNote')}
                </AppText>
              )}
            </Section>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('title')} />
            <SearchButton />
            <ExploreShortcuts />
            <ExploreFilters filter={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            icon="funnel-outline"
            title={t('empty.title')}
            text={t('empty.text')}
            action={{
              label: t('empty.action'),
              onPress: () => setFilter({ ...DEFAULT_EXPLORE_FILTER, category: filter.category }),
            }}
          />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_CARD_COUNT}
        {...LIST_BATCH_PROPS}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: SPACING.sm },
  sectionHeader: { paddingVertical: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
