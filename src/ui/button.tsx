import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

export type ButtonVariant =
  'primary' | 'tonal' | 'neutral' | 'surface' | 'danger' | 'plain' | 'plainMuted' | 'plainDanger';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentMuted', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { foreground: 'accent' },
  plainMuted: { foreground: 'textSecondary' },
  plainDanger: { foreground: 'danger' },
};

interface ButtonProps {
  title: string;
  /** The accessibility label, where `title` alone is ambiguous. */
  label?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: IconSource;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  title,
  label = title,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  const backgroundColor = background && colors[background];

  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      onPress={onPress}
    >
      {icon && <Icon source={icon} color={foreground} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'secondaryStrong'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  title: { flexShrink: 1 },
});
