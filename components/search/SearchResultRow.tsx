import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PoiRow } from '@/components/pois/PoiRow';
import { TrailRow } from '@/components/trails/TrailRow';
import type { SearchRecord } from '@/lib/search/types';

interface SearchResultRowProps {
  record: SearchRecord;
  onSelect(record: SearchRecord): void;
}

export const SearchResultRow = memo(function SearchResultRow({
  record,
  onSelect,
}: SearchResultRowProps): ReactElement {
  const onPress = (): void => onSelect(record);
  return (
    <View style={styles.row}>
      {record.type === 'poi' ? (
        <PoiRow isFlush poi={record.poi} onPress={onPress} />
      ) : (
        <TrailRow isFlush trail={record.trail} onPress={onPress} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 3 } });
