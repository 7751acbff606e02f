import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FACILITY_ICONS } from '@/components/pois/facilityIcons';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/lib/theme/layout';
import { POI_STYLES } from '@/lib/theme/poiStyles';

const SUGGESTIONS = [
  { id: 'campfire', icon: FACILITY_ICONS.campfire },
  { id: 'water', icon: FACILITY_ICONS.drinking_water },
  { id: 'toilet', icon: FACILITY_ICONS.toilet },
  { id: 'view', icon: `material:${POI_STYLES.view.glyph}` },
  { id: 'tent', icon: FACILITY_ICONS.tent_site },
  { id: 'swimming', icon: FACILITY_ICONS.beach },
  { id: 'parking', icon: `material:${POI_STYLES.parking.glyph}` },
  { id: 'bus', icon: `material:${POI_STYLES.transit.glyph}` },
] as const;

/** Buttons for the category words that hikers need most. Each one's label is its query. */
export function SearchSuggestions({ onSelect }: { onSelect(query: string): void }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Section title={t('suggestionsTitle')}>
      <View style={styles.buttons}>
        {SUGGESTIONS.map(({ id, icon }) => {
          const query = t(`suggestion.${id}`);
          return (
            <Button
              key={id}
              isCompact
              variant="secondary"
              icon={icon}
              label={query}
              onPress={() => onSelect(query)}
              style={styles.button}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
