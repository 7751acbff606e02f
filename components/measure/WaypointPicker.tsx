import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PoiRow } from '@/components/pois/PoiRow';
import { PoiIcon } from '@/components/trails/PoiIcon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { usePark } from '@/components/ui/usePark';
import { pickWaypoint } from '@/lib/measure/pickWaypoint';
import type { Poi } from '@/lib/park/types';
import { getPoiWaypoint } from '@/lib/routing/getPoiWaypoint';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { Waypoint } from '@/lib/routing/types';
import type { SavedPlace } from '@/lib/saved/savedRecords';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { OwnPositionRow } from './OwnPositionRow';
import { usePickerSections } from './usePickerSections';

interface WaypointPickerProps {
  onPick(waypoint: Waypoint): void;
  /** Adds a row that leaves the choice to the map. */
  onPickOnMap?(): void;
  /** Scrolls with the list, above the search field. */
  header?: ReactElement;
}

/** A searchable list of the hiker's position, the saved places and the POIs. */
export function WaypointPicker({ onPick, onPickOnMap, header }: WaypointPickerProps): ReactElement {
  const { t } = useTranslation('measure');
  const park = usePark();
  const insets = useSafeAreaInsets();
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const [query, setQuery] = useState('');
  const sections = usePickerSections(query);

  function pickSavedPlace(savedPlace: SavedPlace): void {
    const waypoint = pickWaypoint(park, getRoutingEngine(), savedPlace);
    if (waypoint) onPick(waypoint);
    else showToast({ message: t('offTrail') });
  }

  function renderRow({ item }: { item: Poi | SavedPlace }): ReactElement {
    if ('category' in item) {
      const pickPoi = (): void => onPick(getPoiWaypoint(item));
      if (query !== '') return <PoiRow isFlush poi={item} onPress={pickPoi} />;
      // The section heading already names the category.
      return (
        <ListRow
          isFlush
          title={item.name}
          leading={<PoiIcon category={item.category} />}
          onPress={pickPoi}
        />
      );
    }
    return (
      <ListRow
        isFlush
        title={item.name}
        leading={<IconTile icon="bookmark" size={32} />}
        onPress={() => pickSavedPlace(item)}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Section title={section.title} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
          {query === '' && (
            <View style={styles.shortcuts}>
              <OwnPositionRow onPick={onPick} />
              {onPickOnMap && (
                <ListRow
                  isFlush
                  title={t('picker.onMap')}
                  leading={<IconTile icon="map" size={32} />}
                  onPress={onPickOnMap}
                />
              )}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon="search"
          title={t('picker.noMatchTitle')}
          text={t('picker.noMatchText')}
        />
      }
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md },
  shortcuts: { gap: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
