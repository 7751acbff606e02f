import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { ListRow } from '@/components/ui/ListRow';
import type { Poi } from '@/lib/park/types';

interface PoiRowProps {
  poi: Poi;
  onPress(): void;
  isFlush?: boolean;
}

export function PoiRow({ poi, onPress, isFlush }: PoiRowProps): ReactElement {
  const { t } = useTranslation('pois');
  const details = [t(`category.${poi.category}`)];
  if (poi.transitStop) details.push(poi.transitStop.lines.join(', '));
  if (poi.reservation !== 'none') details.push(t(`reservation.${poi.reservation}`));
  if (poi.hidden) details.push(t('lesserKnown'));
  return (
    <ListRow
      title={poi.name}
      subtitle={details.join(' · ')}
      leading={<PoiIcon category={poi.category} />}
      onPress={onPress}
      isFlush={isFlush}
    />
  );
}
