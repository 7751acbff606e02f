import { router } from 'expo-router';
import { useCallback } from 'react';

import { useHasPass } from './useHasPass';

/** Returns a function that runs `action` with the pass, and opens the Pass screen without it. */
export function useRequirePass(): (action: () => void) => void {
  const hasPass = useHasPass();
  return useCallback((action) => (hasPass ? action() : router.navigate('/pass')), [hasPass]);
}
