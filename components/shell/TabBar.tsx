import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { TAB_HEIGHT, useTabBarHeight } from './useTabBarHeight';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.map', icon: 'map' },
  { routeName: 'explore', labelKey: 'tabs.explore', icon: 'compass' },
  { routeName: 'getting-there', labelKey: 'tabs.gettingThere', icon: 'bus' },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: 'bookmark' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useTabBarHeight();
  const isSheetOpen = useAppStore(sheetStore, ({ stack }) => stack.length > 0);
  const focusedRouteName = state.routes[state.index].name;
  const isMapFocused = focusedRouteName === 'index';

  if (isMapFocused && isSheetOpen) return null;
  return (
    // The bar floats over the map, so that hiding it for a sheet does not resize the map.
    <View role="tablist" style={[styles.bar, { height }, isMapFocused && styles.floating]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isFocused = routeName === focusedRouteName;
        const color = isFocused ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isFocused ? icon : `${icon}-outline`} color={colors[color]} size={23} />
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
            <View style={[styles.indicator, isFocused && styles.focusedIndicator]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tab: {
    flex: 1,
    height: TAB_HEIGHT,
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
  indicator: { width: 18, height: 3, borderRadius: RADIUS.pill },
  focusedIndicator: { backgroundColor: colors.accentText },
}));
