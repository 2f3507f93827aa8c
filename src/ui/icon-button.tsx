import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './button';
import { Icon, type IconSource } from './icon';
import { useColors } from './theme';
import { radius, sizes } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];

  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
      onPress={onPress}
    >
      <Icon source={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
