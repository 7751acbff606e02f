import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/ui/IconButton';
import type { MapViewport } from '@/lib/services/MapView';
import { useServices } from '@/lib/services/ServicesContext';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { viewportStore } from '@/lib/stores/viewportStore';
import { useTheme } from '@/lib/theme/useTheme';

import { useViewportValue } from './useViewportValue';

/** The height that the compass needs above the map's other buttons. */
const MIN_FREE_HEIGHT = 380;

const selectBearingDeg = ({ bearingDeg }: MapViewport): number => Math.round(bearingDeg) % 360;

/** Points north, and turns the map north up when pressed. On a small map it shows only off north. */
export function Compass(): ReactElement | null {
  const { t } = useTranslation('legend');
  const services = useServices();
  const { height } = useSafeAreaFrame();
  const hasRoom = useAppStore(
    mapStore,
    (state) => height - state.topBarHeight - state.sheetHeight >= MIN_FREE_HEIGHT,
  );
  const isRotatedOrTilted = useAppStore(
    viewportStore,
    (viewport) => selectBearingDeg(viewport) !== 0 || viewport.pitchDeg > 1,
  );

  function resetOrientation(): void {
    const { center } = viewportStore.getStore(services).getState();
    mapStore
      .getStore(services)
      .getState()
      .moveCamera({ type: 'center', center, bearingDeg: 0, pitchDeg: 0 });
  }

  if (!hasRoom && !isRotatedOrTilted) return null;
  return (
    <IconButton
      variant="floating"
      icon={<Needle />}
      label={t('compass')}
      onPress={resetOrientation}
    />
  );
}

function Needle(): ReactElement {
  const { colors } = useTheme();
  const bearingDeg = useViewportValue(selectBearingDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-bearingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Svg width={28} height={28} viewBox="-14 -14 28 28">
        <Path d="M0 -13 L5 0 H-5 Z" fill={colors.accentFill} />
        <Path d="M0 13 L5 0 H-5 Z" fill={colors.textMuted} opacity={0.55} />
        <Path d="M-2 0 a2 2 0 1 0 4 0 a2 2 0 1 0 -4 0" fill={colors.surface} />
      </Svg>
    </Animated.View>
  );
}
