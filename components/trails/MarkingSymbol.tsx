import type { ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import type { Trail } from '@/lib/park/types';
import { useTheme } from '@/lib/theme/useTheme';

/** The diamond that marks a trail in the park, or dashes for an unmarked path. */
export function MarkingSymbol({ trail, size = 16 }: { trail: Trail; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16">
      {trail.marking === 'none' ? (
        <Line
          x1={0}
          y1={8}
          x2={16}
          y2={8}
          stroke={colors.textSecondary}
          strokeWidth={2}
          strokeDasharray="4 2"
        />
      ) : (
        <Path
          d="M8 2 14 8 8 14 2 8Z"
          fill={trail.colour}
          stroke={trail.colour}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {trail.marking === 'orange_black' && (
        <Line x1={2} y1={8} x2={14} y2={8} stroke="#111412" strokeWidth={2} />
      )}
    </Svg>
  );
}
