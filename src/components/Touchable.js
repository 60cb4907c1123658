import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows being pressed or disabled. */
const Touchable = ({ style, disabled, role = 'button', ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
