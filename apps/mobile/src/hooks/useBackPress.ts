import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. */
export function useBackPress(onBack: () => void, active: boolean) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    // react-native-web logs an error at any use of BackHandler.
    if (!active || Platform.OS === 'web') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => watch.remove();
  }, [active]);
}
