import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LESSER_KNOWN_ICON } from '@/components/pois/PoiBadges';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import {
  EXPLORE_POI_CATEGORIES,
  LENGTH_RANGES,
  type ExploreFilter,
} from '@/lib/explore/getExploreSections';
import { SPACING } from '@/lib/theme/layout';
import { POI_STYLES } from '@/lib/theme/poiStyles';

interface ExploreFiltersProps {
  filter: ExploreFilter;
  onChange(filter: ExploreFilter): void;
}

const LENGTH_RANGE_IDS = ['short', 'medium', 'long'] as const;

export function ExploreFilters({ filter, onChange }: ExploreFiltersProps): ReactElement {
  const { t } = useTranslation('explore');
  const getCategoryProps = (category: ExploreFilter['category']): ComponentProps<typeof Chip> => ({
    label: t(`category.${category}`),
    isSelected: filter.category === category,
    onPress: () => onChange({ ...filter, category }),
  });
  return (
    <View>
      <ChipRow label={t('categories')}>
        <Chip {...getCategoryProps('trails')} />
        <Chip {...getCategoryProps('pois')} />
        {EXPLORE_POI_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={`material:${POI_STYLES[category].glyph}`}
            iconColor={POI_STYLES[category].color}
            {...getCategoryProps(category)}
          />
        ))}
      </ChipRow>
      <View style={styles.refinements}>
        {filter.category === 'trails' ? (
          LENGTH_RANGE_IDS.map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={t(`length.${id}`, LENGTH_RANGES[id])}
              isSelected={filter.lengthRangeId === id}
              onPress={() =>
                onChange({ ...filter, lengthRangeId: filter.lengthRangeId === id ? 'any' : id })
              }
            />
          ))
        ) : (
          <Chip
            role="checkbox"
            icon={LESSER_KNOWN_ICON}
            label={t('lesserKnownOnly')}
            isSelected={filter.isHiddenOnly}
            onPress={() => onChange({ ...filter, isHiddenOnly: !filter.isHiddenOnly })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refinements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
