import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and otherwise the last value that it had then. */
export function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
