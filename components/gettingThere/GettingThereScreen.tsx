import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { TabTitle } from '@/components/ui/TabTitle';
import { usePark } from '@/components/ui/usePark';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { findTrailsFromParking } from '@/lib/gettingThere/findTrailsFromParking';
import { findPoi } from '@/lib/park/findPoi';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { ApproachList } from './ApproachList';
import { GatewayCard } from './GatewayCard';
import { ParkingRow } from './ParkingRow';
import { StopRow } from './StopRow';

/** A parking place's sheet lists the rest. */
const MAX_LISTED_TRAIL_COUNT = 2;

/** The `poiId` search parameter puts the parking place and stops nearest to that POI first. */
export function GettingThereScreen(): ReactElement {
  const { t } = useTranslation('gettingThere');
  const park = usePark();
  const showSheet = useShowSheet();
  const { poiId } = useLocalSearchParams<{ poiId?: string }>();

  const destination = poiId ? findPoi(park, poiId) : undefined;
  const gateway = park.pois.find(({ transitStop }) => transitStop?.isGateway);
  const otherStops = park.pois.filter((poi) => poi.transitStop && poi !== gateway);
  const parkings = park.pois.filter(({ category }) => category === 'parking');
  const showPoi = ({ id }: Poi): void => showSheet({ type: 'poi', poiId: id });

  function describeTrails(parking: Poi): string {
    const names = findTrailsFromParking(park, parking).map(({ name }) => name);
    if (names.length === 0) return t('noTrails');
    const listedNames = names.slice(0, MAX_LISTED_TRAIL_COUNT).join(', ');
    const remainingCount = names.length - MAX_LISTED_TRAIL_COUNT;
    return remainingCount > 0
      ? t('moreTrails', { names: listedNames, count: remainingCount })
      : listedNames;
  }

  return (
    <TabScreen>
      {/* The key scrolls back to the top for a new destination. */}
      <ScrollView key={poiId} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <TabTitle title={t('title')} />
          {destination && (
            <Section title={t('closestTo', { name: destination.name })}>
              <ApproachList destination={destination.accessPoint} onPressPoi={showPoi} />
            </Section>
          )}
          {gateway && <GatewayCard gateway={gateway} onPress={() => showPoi(gateway)} />}
        </View>
        <Section title={t('parking')}>
          <ListCard>
            {parkings.map((parking) => (
              <ParkingRow
                key={parking.id}
                parking={parking}
                subtitle={describeTrails(parking)}
                onPress={() => showPoi(parking)}
              />
            ))}
          </ListCard>
        </Section>
        <Section title={t('otherStops')}>
          <ListCard>
            {otherStops.map((stop) => (
              <StopRow key={stop.id} stop={stop} onPress={() => showPoi(stop)} />
            ))}
          </ListCard>
          <AppText variant="caption" color="textMuted">
            {t('timetableNote')}
          </AppText>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.xl },
  header: { gap: SPACING.md },
});
