import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** Counts how often the screen has regained focus since the caller mounted. */
export function useReturnCount(): number {
  const navigation = useNavigation();
  const [returnCount, setReturnCount] = useState(0);
  useEffect(
    () => navigation.addListener('focus', () => setReturnCount((count) => count + 1)),
    [navigation],
  );
  return returnCount;
}
