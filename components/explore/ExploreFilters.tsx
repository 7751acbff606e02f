import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LESSER_KNOWN_ICON } from '@/components/pois/PoiBadges';
import { Chip } from '@/components/ui/Chip';
import {
  EXPLORE_POI_CATEGORIES,
  LENGTH_RANGES,
  type ExploreFilter,
  type LengthRangeId,
} from '@/lib/explore/getExploreSections';
import { POI_STYLES } from '@/lib/theme/poiStyles';

import { ChipRow } from './ChipRow';

interface ExploreFiltersProps {
  filter: ExploreFilter;
  onChange(filter: ExploreFilter): void;
}

export function ExploreFilters({ filter, onChange }: ExploreFiltersProps): ReactElement {
  const { t } = useTranslation('explore');
  const getCategoryProps = (category: ExploreFilter['category']) => ({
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
      {filter.category === 'trails' ? (
        <ChipRow label={t('length.label')}>
          {(Object.keys(LENGTH_RANGES) as LengthRangeId[]).map((lengthRangeId) => (
            <Chip
              key={lengthRangeId}
              label={t(`length.${lengthRangeId}`, LENGTH_RANGES[lengthRangeId])}
              isSelected={filter.lengthRangeId === lengthRangeId}
              onPress={() => onChange({ ...filter, lengthRangeId })}
            />
          ))}
        </ChipRow>
      ) : (
        <View style={styles.checkboxRow}>
          <Chip
            role="checkbox"
            icon={LESSER_KNOWN_ICON}
            label={t('lesserKnownOnly')}
            isSelected={filter.isHiddenOnly}
            onPress={() => onChange({ ...filter, isHiddenOnly: !filter.isHiddenOnly })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ checkboxRow: { alignItems: 'flex-start' } });
