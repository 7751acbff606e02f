import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { TEXT_STYLES } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

import { SvgBlur } from './SvgBlur';

/** Stands where a locked figure would be. It holds no value, so there is none to read out. */
export function BlurredFigure(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={44} height={TEXT_STYLES.figure.lineHeight}>
      <SvgBlur radius={3.5}>
        <Rect x={6} y={9} width={31} height={13} rx={4} fill={colors.textMuted} opacity={0.6} />
      </SvgBlur>
    </Svg>
  );
}
