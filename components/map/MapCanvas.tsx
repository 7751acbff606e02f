import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';

import { MapOrnaments } from './MapOrnaments';
import { MapStatusBar } from './MapStatusBar';
import { ParkMap, type MapPressProps } from './ParkMap';
import { useMapFiles } from './useMapFiles';
import { useMapPalette } from './useMapPalette';

/** The map with its scale bar, compass and credit. It fills the screen. */
export const MapCanvas = memo(function MapCanvas(pressProps: MapPressProps): ReactElement {
  const { t } = useTranslation(['legend', 'common']);
  const { files, hasFailed, retryLoad } = useMapFiles();
  const { land } = useMapPalette();
  return (
    <View style={[styles.canvas, { backgroundColor: land }]}>
      <MapStatusBar />
      {files && (
        <>
          <ParkMap files={files} {...pressProps} />
          <MapOrnaments />
        </>
      )}
      {hasFailed && (
        <StateMessage
          icon="map-outline"
          tone="error"
          title={t('loadFailure.title')}
          text={t('loadFailure.text')}
          action={{ label: t('common:tryAgain'), onPress: retryLoad }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
