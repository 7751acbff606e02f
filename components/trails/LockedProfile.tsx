import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

/** Soft blobs that read as a blurred ridge. They are the same for every trail. */
const PLACEHOLDER_HILLS = [
  { cx: 60, cy: 68, rx: 60, ry: 36 },
  { cx: 150, cy: 54, rx: 90, ry: 52 },
  { cx: 230, cy: 64, rx: 70, ry: 40 },
  { cx: 296, cy: 70, rx: 54, ry: 32 },
];

/** Stands where the elevation profile would be, and leads to the Pass screen. */
export function LockedProfile(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 350 108"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id="lockedHill">
            <Stop offset={0.45} stopColor={colors.accentFill} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {PLACEHOLDER_HILLS.map((hill) => (
          <Ellipse key={hill.cx} {...hill} fill="url(#lockedHill)" />
        ))}
      </Svg>
      <Button
        icon="lock-closed"
        label={t('unlockWithPass')}
        onPress={() => router.navigate('/pass')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 108, alignItems: 'center', justifyContent: 'center' },
  button: { paddingHorizontal: SPACING.xl },
});
