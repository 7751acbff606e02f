import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraTarget, MapOverlay } from '@/lib/map/types';
import { mapStore } from '@/lib/stores/mapStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Dock } from './Dock';
import {
  FULL_INDEX,
  getSheetStops,
  HALF_INDEX,
  isContentClipped,
  PEEK_INDEX,
} from './getSheetStops';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useLayoutHeight } from './useLayoutHeight';
import { useReportSheetLayout } from './useReportSheetLayout';
import { useSheetMapEffects } from './useSheetMapEffects';

export interface SheetHandle {
  /** Lowers the sheet to its header and frames `cameraTarget` again. */
  collapse(): void;
}

interface SheetProps extends Omit<SheetHeaderProps, 'onClose'> {
  children?: ReactNode;
  /** Follows `children`, and shows only when the sheet is pulled up. */
  details?: ReactNode;
  /** The docked action row. */
  actions?: ReactNode;
  /** What the map draws while this sheet is open. Memoise it. */
  overlay?: MapOverlay;
  /** Framed once the sheet is measured, and whenever it changes. Memoise it. */
  cameraTarget?: CameraTarget | null;
  /** Defaults to closing the sheet. */
  onClose?(): void;
  ref?: Ref<SheetHandle>;
}

/** The sheet over the map, with peek, half and full stops and a docked action row. */
export function Sheet({
  children,
  details: latestDetails,
  actions,
  overlay,
  cameraTarget,
  onClose,
  ref,
  ...headerProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);
  const topBarHeight = useAppStore(mapStore, (state) => state.topBarHeight);
  const [stopIndex, setStopIndex] = useState(HALF_INDEX);
  const [isHidden, setIsHidden] = useState(false);
  const isFocused = useIsFocused();
  // The details are below the half stop, so their updates can follow in slices.
  const details = useDeferredValue(latestDetails);
  const [collapseCount, setCollapseCount] = useState(0);
  const [screenHeight, handleScreenLayout] = useLayoutHeight();
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [contentHeight, handleContentLayout] = useLayoutHeight();
  const [lastDetailsHeight, handleDetailsLayout] = useLayoutHeight();
  const detailsHeight = details ? lastDetailsHeight : 0;
  const [dockHeight, handleDockLayout] = useLayoutHeight();

  const measurements = useMemo(
    () => ({
      screenHeight,
      topInset: insets.top,
      topBarHeight,
      headerHeight,
      contentHeight,
      detailsHeight,
      dockHeight,
    }),
    [
      screenHeight,
      insets.top,
      topBarHeight,
      headerHeight,
      contentHeight,
      detailsHeight,
      dockHeight,
    ],
  );
  const stops = useMemo(() => getSheetStops(measurements), [measurements]);
  useSheetMapEffects({
    overlay,
    cameraTarget,
    collapseCount,
    isMeasured: Math.min(screenHeight, headerHeight, contentHeight, dockHeight) > 0,
    // The full stop hides the map, so the camera keeps the framing of the half stop.
    coveredHeight: stops[Math.min(stopIndex, HALF_INDEX)],
  });
  useReportSheetLayout({ height: stops[stopIndex], dockHeight }, isFocused);

  useImperativeHandle(ref, () => ({
    collapse() {
      setStopIndex(PEEK_INDEX);
      setCollapseCount((count) => count + 1);
    },
  }));

  function handleContainerLayout(event: LayoutChangeEvent): void {
    // In a container without height all stops coincide, and the library loses the current one.
    setIsHidden(event.nativeEvent.layout.height === 0);
    handleScreenLayout(event);
  }

  const isFull = stopIndex === FULL_INDEX;
  const isClipped = isContentClipped(measurements, stopIndex);
  return (
    <View onLayout={handleContainerLayout} style={styles.container}>
      {!isHidden && (
        <BottomSheet
          index={stopIndex}
          snapPoints={stops}
          // The sheet mounts unmeasured and flat; its first real stops then raise it.
          animateOnMount={false}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // Horizontal drags belong to the elevation profile.
          activeOffsetY={[-8, 8]}
          failOffsetX={[-12, 12]}
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          backgroundStyle={styles.background}
          onChange={(index) => isFocused && setStopIndex(Math.max(index, PEEK_INDEX))}
        >
          <View onLayout={handleHeaderLayout}>
            <Pressable
              role="button"
              aria-label={t(isFull ? 'shrinkSheet' : 'expandSheet')}
              hitSlop={SPACING.md}
              onPress={() => setStopIndex(isFull ? HALF_INDEX : stopIndex + 1)}
              style={styles.handleArea}
            >
              <View style={styles.handle} />
            </Pressable>
            <SheetHeader {...headerProps} onClose={onClose ?? closeSheet} />
          </View>
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: dockHeight }}>
            <View onLayout={handleContentLayout} style={styles.content}>
              {children}
            </View>
            {details && (
              <View onLayout={handleDetailsLayout} style={[styles.content, styles.details]}>
                {details}
              </View>
            )}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
      <Dock
        onLayout={handleDockLayout}
        hasDivider={isClipped && Boolean(actions)}
        style={[
          styles.dock,
          !actions && styles.emptyDock,
          !actions && isClipped && styles.transparentDock,
        ]}
      >
        {actions}
      </Dock>
    </View>
  );
}

/** Replaces the library's background, which announces itself to screen readers in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  handleArea: { alignSelf: 'center', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xl },
  handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  content: {
    paddingHorizontal: SHEET_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    gap: SPACING.lg,
  },
  details: { paddingTop: SPACING.sm },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SHEET_GUTTER,
    backgroundColor: colors.surface,
  },
  emptyDock: { paddingTop: 0 },
  // A long list without actions runs to the screen's edge, under the home bar.
  transparentDock: { backgroundColor: 'transparent', pointerEvents: 'none' },
}));
