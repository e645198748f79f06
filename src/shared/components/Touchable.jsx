import { Pressable, StyleSheet } from 'react-native';
import { useSingleFlight } from '../hooks';
import { sizes } from '../theme';

/**
 * The base of every control: a role, a 44 px target and pressed feedback. When `onPress` returns a promise, further
 * presses are ignored until it settles. `label` is needed unless the visible text names the control.
 */
export function Touchable({ label, role = 'button', onPress, disabled = false, style, ...pressableProps }) {
  const handlePress = useSingleFlight(() => onPress());

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
