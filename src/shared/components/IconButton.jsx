import { StyleSheet } from 'react-native';
import { colors, radius, sizes, surfaceStyles } from '../theme';
import { Touchable } from './Touchable';

/** `variant` is 'outlined', 'plain' or 'primary'. */
export function IconButton({ icon: Icon, variant = 'outlined', color = colors.text, style, ...touchableProps }) {
  return (
    <Touchable style={[styles[variant], styles.button, style]} {...touchableProps}>
      <Icon size={sizes.icon} color={variant === 'primary' ? colors.onAccent : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  outlined: surfaceStyles.inset,
  primary: { backgroundColor: colors.accent },
});
