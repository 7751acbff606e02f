import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls the memoised `handleBack` for Android's back button while the screen has focus.
 * It returns true if it handled the press, and false to let the navigator go back.
 */
export function useAndroidBack(handleBack: () => boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
      return () => subscription.remove();
    }, [handleBack]),
  );
}
