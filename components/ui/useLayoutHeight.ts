import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, 0 until it is laid out, and the `onLayout` handler that tracks it. */
export function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view that another screen hides can report 0, and returns at its former size.
    if (layout.height > 0) setHeight(layout.height);
  }, []);
  return [height, handleLayout];
}
