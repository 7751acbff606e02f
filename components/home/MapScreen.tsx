import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { useTabBarHeight } from '@/components/shell/useTabBarHeight';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { mapStore } from '@/lib/stores/mapStore';
import { isHikeSheet, selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { MapControls } from './MapControls';
import { MapTopBar } from './MapTopBar';
import { SheetOutlet } from './SheetOutlet';
import { useBackClosesSheet } from './useBackClosesSheet';
import { useHikeReframing } from './useHikeReframing';
import { useMapPressHandlers } from './useMapPressHandlers';

export function MapScreen(): ReactElement {
  const sheet = useAppStore(sheetStore, selectTopSheet);
  const setSheetHeight = useAppStore(mapStore, (state) => state.setSheetHeight);
  const tabBarHeight = useTabBarHeight();
  const { handlePress, handleLongPress } = useMapPressHandlers();
  useBackClosesSheet();
  useHikeReframing();

  useEffect(() => {
    if (!sheet) setSheetHeight(tabBarHeight);
  }, [sheet, tabBarHeight, setSheetHeight]);

  const hasControls = !sheet || isHikeSheet(sheet);
  return (
    <View style={styles.screen}>
      <MapCanvas onPress={handlePress} onLongPress={handleLongPress} />
      {hasControls && (
        <DeferredMount>
          <MapControls isHiking={sheet !== null} />
        </DeferredMount>
      )}
      <MapTopBar sheet={sheet} />
      {sheet && (
        <DeferredMount key={JSON.stringify(sheet)}>
          <SheetOutlet sheet={sheet} />
        </DeferredMount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
