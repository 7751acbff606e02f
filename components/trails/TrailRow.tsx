import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Trail } from '@/lib/park/types';

import { MarkingSymbol } from './MarkingSymbol';

interface TrailRowProps {
  trail: Trail;
  onPress(): void;
  isFlush?: boolean;
}

export function TrailRow({ trail, onPress, isFlush }: TrailRowProps): ReactElement {
  const { t } = useTranslation('trails');
  const { formatKilometres } = useFormatter();
  const details = [
    formatKilometres(trail.lengthM),
    t(trail.isLoop ? 'loop' : 'oneWay'),
    t(`marking.${trail.marking}`),
  ];
  return (
    <ListRow
      title={trail.name}
      subtitle={details.join(' · ')}
      leading={
        <View style={styles.symbol}>
          <MarkingSymbol trail={trail} size={22} />
        </View>
      }
      onPress={onPress}
      isFlush={isFlush}
    />
  );
}

// As wide as a PoiIcon, so that trail and POI rows align in one list.
const styles = StyleSheet.create({ symbol: { width: 32, alignItems: 'center' } });
