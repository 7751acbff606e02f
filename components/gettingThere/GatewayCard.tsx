import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { toThumbnailLine } from '@/components/map/toThumbnailLine';
import { Card } from '@/components/ui/Card';
import { usePark } from '@/components/ui/usePark';
import { getBounds } from '@/lib/geo/getBounds';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { selectSpacedPositions } from '@/lib/geo/selectSpacedPositions';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { isTrailhead } from '@/lib/park/isTrailhead';
import type { Poi } from '@/lib/park/types';

import { TransitStopRow } from './TransitStopRow';

/** The picture shows the stops and parking places within an hour's walk of the gateway. */
const PICTURE_RADIUS_M = 3000;
/** Nearer symbols would overlap at the picture's scale. */
const MIN_SYMBOL_DISTANCE_M = 900;

export function GatewayCard({ gateway, onPress }: { gateway: Poi; onPress(): void }): ReactElement {
  const park = usePark();
  const picture = useMemo(() => {
    const trailheads = park.pois.filter(
      (poi) => isTrailhead(poi) && getDistanceM(poi, gateway) <= PICTURE_RADIUS_M,
    );
    const pois = selectSpacedPositions([gateway, ...trailheads], MIN_SYMBOL_DISTANCE_M);
    const lines = park.trails.filter(isMarkedTrail).map(toThumbnailLine);
    return { pois, lines, bounds: getBounds(pois) };
  }, [park, gateway]);
  return (
    <Card>
      <ParkThumbnail {...picture} style={styles.picture} />
      <TransitStopRow isPrimary stop={gateway} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { height: 150 } });
