import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, and the screen is in front, Android's back button calls `onBack` in place of leaving. */
export function useBackButton(active: boolean, onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [active, onBack]),
  );
}
