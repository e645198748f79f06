import { useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function subscribeToKeyboardHide(listener) {
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}

/**
 * Dismisses the keyboard on mount. Returns true from the moment that focusing a field produces a keyboard event:
 * at once on iOS, and on Android, which reports only changes of visibility or height, once the keyboard has closed.
 */
export function useKeyboardDismissal() {
  const isVisible = useSyncExternalStore(subscribeToKeyboardHide, () => Keyboard.isVisible());
  const [isDismissed, setIsDismissed] = useState(Platform.OS !== 'android');
  if (!isDismissed && !isVisible) setIsDismissed(true);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return isDismissed;
}
