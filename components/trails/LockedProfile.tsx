import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { SvgBlur } from '@/components/ui/SvgBlur';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

/** A decorative ridge that is the same for every trail. */
const PLACEHOLDER_PATH = 'M16 88 50 52 85 60 130 26 170 18 205 44 240 36 285 58 334 50V92H16Z';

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
        <SvgBlur radius={6}>
          <Path d={PLACEHOLDER_PATH} fill={colors.accentFill} opacity={0.28} />
        </SvgBlur>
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
