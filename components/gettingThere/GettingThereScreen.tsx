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
import { findPoi } from '@/lib/park/findPoi';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { ApproachList } from './ApproachList';
import { GatewayCard } from './GatewayCard';
import { ParkingList } from './ParkingList';
import { TransitStopRow } from './TransitStopRow';

/** The `poiId` search parameter puts the parking place and stops nearest to that POI first. */
export function GettingThereScreen(): ReactElement {
  const { t } = useTranslation('gettingThere');
  const park = usePark();
  const showSheet = useShowSheet();
  const { poiId } = useLocalSearchParams<{ poiId?: string }>();

  const destination = poiId ? findPoi(park, poiId) : undefined;
  const gateway = park.pois.find(({ transitStop }) => transitStop?.isGateway);
  const otherStops = park.pois.filter((poi) => poi.transitStop && poi !== gateway);
  const showPoi = ({ id }: Poi): void => showSheet({ type: 'poi', poiId: id });

  return (
    <TabScreen title={t('title')}>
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
          <ParkingList onPressPoi={showPoi} />
        </Section>
        <Section title={t('otherStops')}>
          <ListCard>
            {otherStops.map((stop) => (
              <TransitStopRow key={stop.id} stop={stop} onPress={() => showPoi(stop)} />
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
