import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android's back button call `onBack` instead of leaving the focused route. It is a component
 * because `useFocusEffect` renders its caller a second time after mounting.
 */
export function AndroidBackHandler({ onBack }: { onBack: () => void }) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}
