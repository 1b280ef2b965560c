import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android's back button while the component is mounted. The handler that mounted last is
 * called first, and returns false to pass the press on.
 */
export function useHardwareBack(handlePress: () => boolean): void {
  const onPress = useEffectEvent(handlePress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onPress());
    return () => subscription.remove();
  }, []);
}
