import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** For a control with no content of its own to dim. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
