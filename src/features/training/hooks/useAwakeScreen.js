import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/shared/state';

/** Stops the display from sleeping while `isEnabled` and the calling screen is focused. */
export function useAwakeScreen(isEnabled) {
  const { system } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      // Android rejects the call once its activity is destroyed.
      const setKeepAwake = (value) =>
        system.setKeepAwake(value).catch((error) => console.warn(`setKeepAwake(${value}) failed`, error));
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [system, isEnabled]),
  );
}
