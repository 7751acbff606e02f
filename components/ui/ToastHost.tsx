import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sheetLayoutStore } from '@/lib/stores/sheetLayoutStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';
import { getToastOffset } from '@/lib/toasts/getToastOffset';

import { ToastView } from './ToastView';
import { useLayoutHeight } from './useLayoutHeight';

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toasts = useAppStore(toastStore, (state) => state.toasts);
  const sheetLayout = useAppStore(sheetLayoutStore, (state) => state.sheetLayout);
  const { height: screenHeight } = useSafeAreaFrame();
  const [toastHeight, handleLayout] = useLayoutHeight();
  const bottom = getToastOffset({ screenHeight, insets, toastHeight, sheetLayout });
  return (
    <View onLayout={handleLayout} style={[styles.host, { bottom }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
