import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { createThemedStyles } from './theme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], colorStyles[color], align && styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
