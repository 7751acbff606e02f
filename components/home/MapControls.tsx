import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlyoverButton } from '@/components/flyover/FlyoverButton';
import { LocateButton } from '@/components/location/LocateButton';
import { useOpenMeasure } from '@/components/measure/useOpenMeasure';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { mapStore } from '@/lib/stores/mapStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/layout';

/** The buttons at the map's lower right. Above the sheet of a hike only locate-me remains. */
export function MapControls({ isHiking }: { isHiking: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const coveredHeight = useAppStore(mapStore, (state) => state.sheetHeight);
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  const openMeasure = useOpenMeasure();
  return (
    <View style={[styles.controls, { bottom: coveredHeight + SPACING.lg }]}>
      {!isHiking && (
        <>
          <IconButton
            variant="floating"
            icon="layers-outline"
            label={t('layers')}
            onPress={() => openSheet({ type: 'layers' })}
          />
          <FlyoverButton />
        </>
      )}
      <LocateButton />
      {!isHiking && (
        <Button
          icon="material:ruler"
          label={t('measure')}
          onPress={() => openMeasure()}
          style={styles.measure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: SPACING.md,
    alignItems: 'flex-end',
    gap: SPACING.sm + 2,
    pointerEvents: 'box-none',
  },
  measure: { paddingHorizontal: 18, borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
