import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export interface LegendStroke {
  color: string;
  width: number;
  dashArray?: string;
  /** Moves the stroke down, for lines side by side. */
  offset?: number;
}

export const SWATCH_WIDTH = 44;
const SWATCH_HEIGHT = 30;

/** A patch of map: `strokes`, bottom first, along one curve on a ground of `groundColor`. */
export function LegendSwatch({
  groundColor,
  strokes = [],
}: {
  groundColor: string;
  strokes?: LegendStroke[];
}): ReactElement {
  return (
    <Svg aria-hidden width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
      <Rect width={SWATCH_WIDTH} height={SWATCH_HEIGHT} rx={8} fill={groundColor} />
      {strokes.map(({ color, width, dashArray, offset = 0 }, index) => (
        <Path
          key={index}
          d={`M0 ${19 + offset} c16 0 28 -8 ${SWATCH_WIDTH} -8`}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeDasharray={dashArray}
        />
      ))}
    </Svg>
  );
}
