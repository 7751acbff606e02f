import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
  children: ReactNode;
  /** Shows until `children` are ready. */
  fallback?: ReactNode;
}

/** Mounts `children` after the current frame, in slices that a touch can interrupt. */
export function DeferredMount({ children, fallback = null }: DeferredMountProps): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
