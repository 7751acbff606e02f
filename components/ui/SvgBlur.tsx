import { useId, type ReactElement, type ReactNode } from 'react';
import { Defs, FeGaussianBlur, Filter, G } from 'react-native-svg';

/** Blurs SVG children. Unlike a blur view, an SVG filter gives the same result on Android. */
export function SvgBlur({
  radius,
  children,
}: {
  radius: number;
  children: ReactNode;
}): ReactElement {
  const filterId = `blur${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <Filter id={filterId} x="-50%" y="-100%" width="200%" height="300%">
          <FeGaussianBlur stdDeviation={radius} />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>{children}</G>
    </>
  );
}
