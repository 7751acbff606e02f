import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BatteryBanner } from '@/components/battery/BatteryBanner';
import { BatteryChip } from '@/components/battery/BatteryChip';
import { FollowBanner } from '@/components/follow/FollowBanner';
import { DestinationBanner } from '@/components/hike/DestinationBanner';
import { LocationBanner } from '@/components/location/LocationBanner';
import { LocationReadout } from '@/components/location/LocationReadout';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { TrialChip } from '@/components/pass/TrialChip';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { IconButton } from '@/components/ui/IconButton';
import { SearchButton } from '@/components/ui/SearchButton';
import { mapStore } from '@/lib/stores/mapStore';
import { isHikeSheet, type SheetRoute } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

/** Search, battery, Settings and the banners. An open sheet needs the room, and leaves less. */
export function MapTopBar({ sheet }: { sheet: SheetRoute | null }): ReactElement {
  const insets = useSafeAreaInsets();
  const setTopBarHeight = useAppStore(mapStore, (state) => state.setTopBarHeight);
  return (
    <View
      testID="map-top-bar"
      onLayout={(event) => setTopBarHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}
    >
      {!sheet && (
        <DeferredMount>
          <FullBar />
        </DeferredMount>
      )}
      {sheet && isHikeSheet(sheet) && <HikeBar />}
    </View>
  );
}

function FullBar(): ReactElement {
  const { t } = useTranslation('map');
  const [hasWarnings, setHasWarnings] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <SearchButton isFloating />
        <BatteryChip />
        <IconButton
          variant="floating"
          icon="settings-outline"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <View
        testID="map-warnings"
        onLayout={(event) => setHasWarnings(event.nativeEvent.layout.height > 0)}
        style={[styles.warnings, !hasWarnings && styles.emptyWarnings]}
      >
        <Warnings />
      </View>
      {/* The least urgent banner: together with another, it would cover half of a small map. */}
      {!hasWarnings && <OfflineBanner />}
      <LocationReadout />
    </>
  );
}

function HikeBar(): ReactElement {
  return (
    <>
      <View style={[styles.row, styles.hikeRow]}>
        <View style={styles.readout}>
          <LocationReadout />
        </View>
        <BatteryChip />
      </View>
      <Warnings />
    </>
  );
}

function Warnings(): ReactElement {
  return (
    <>
      <FollowBanner />
      <DestinationBanner />
      <BatteryBanner />
      <LocationBanner />
      <TrialChip />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  // The readout grows when its text wraps, and must not stretch the battery chip.
  hikeRow: { alignItems: 'flex-start' },
  warnings: { gap: SPACING.sm, pointerEvents: 'box-none' },
  // Cancels the bar's gap, which also applies to a child of zero height.
  emptyWarnings: { marginBottom: -SPACING.sm },
  readout: { flex: 1, pointerEvents: 'box-none' },
});
