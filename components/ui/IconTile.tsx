import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square, to lead a row or a message. */
export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, surface } = getToneColors(tone);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors[surface],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={colors[text]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
