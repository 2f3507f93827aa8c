import { use, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { ScrollIntoViewContext } from './scroll-into-view';
import { createThemedStyles, useColors } from './theme';
import { MAX_FONT_SCALE, sizes, typography, type TextVariant } from './tokens';

/** What react-hook-form calls on the first field that has an error. */
export interface Focusable {
  focus: () => void;
}

export interface TextInputProps extends Omit<NativeTextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<Focusable>;
}

/** An unframed input in the app's type and colours. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ref,
  onChangeText,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scrollIntoView = use(ScrollIntoViewContext);
  const inputRef = useRef<NativeTextInput>(null);
  // iOS misaligns single-line input text that has a line height.
  const { fontFamily, fontSize } = typography[variant];

  useImperativeHandle(ref, () => ({ focus: (): void => inputRef.current?.focus() }), []);

  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize }, style]}
      onFocus={() => scrollIntoView?.setFocusedInput(inputRef.current)}
      onBlur={() => scrollIntoView?.setFocusedInput(null)}
      // The database drops NUL characters, so a form must validate the text without them.
      onChangeText={(text) => onChangeText?.(text.replaceAll('\0', ''))}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0, color: colors.text },
}));
