import type { ReactElement } from 'react';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { ListRow } from '@/components/ui/ListRow';
import type { Poi } from '@/lib/park/types';

import { DriveButton } from './DriveButton';

interface ParkingRowProps {
  parking: Poi;
  subtitle: string;
  onPress(): void;
}

export function ParkingRow({ parking, subtitle, onPress }: ParkingRowProps): ReactElement {
  return (
    <ListRow
      title={parking.name}
      subtitle={subtitle}
      leading={<PoiIcon category="parking" />}
      trailing={<DriveButton parking={parking} />}
      onPress={onPress}
    />
  );
}
