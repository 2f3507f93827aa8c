import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { TextInput, type Focusable, type TextInputProps } from './text-input';
import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';

export interface NumberInputProps extends Omit<TextInputProps, 'variant' | 'style'> {
  value: string;
  prefix?: string;
  suffix?: string;
  /** `pill` sits in a `FieldRow`; `hero` is the key number of a card. */
  appearance?: 'pill' | 'hero';
}

/** A numeric input that is as wide as its text, so that its unit stays beside the number. */
export function NumberInput({
  prefix,
  suffix,
  appearance = 'pill',
  ref,
  ...inputProps
}: NumberInputProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<Focusable>(null);
  const isHero = appearance === 'hero';
  const isEmpty = inputProps.value === '';
  const variant = isHero ? 'hero' : 'bodyStrong';

  function focusInput(): void {
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.touchTarget} onPress={focusInput}>
      <View style={[styles.row, styles[appearance]]}>
        {prefix !== undefined && <Text variant="bodyStrong">{prefix}</Text>}
        <View style={[styles.inputFrame, isHero && isEmpty && styles.emptyHeroFrame]}>
          <Text aria-hidden variant={variant} numberOfLines={1} style={styles.widthReference}>
            {isEmpty ? '0' : inputProps.value}
          </Text>
          <TextInput
            ref={inputRef}
            inputMode="decimal"
            // An iOS number pad has no return key; this adds a Done button above it.
            returnKeyType="done"
            selectTextOnFocus
            variant={variant}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {suffix !== undefined && (
          <Text
            variant={isHero ? 'title' : 'bodyStrong'}
            color={isHero ? 'textSecondary' : 'text'}
            style={isHero && styles.heroSuffix}
          >
            {suffix}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  pill: {
    minHeight: sizes.valuePill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  hero: { alignItems: 'flex-end', gap: spacing.sm },
  heroSuffix: { marginBottom: spacing.xs },
  inputFrame: { flexShrink: 1 },
  emptyHeroFrame: {
    minWidth: 72,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  // The padding leaves room for the caret.
  widthReference: { opacity: 0, letterSpacing: 0, paddingRight: spacing.xxs },
  // With Android's font padding, the text would be taller than its frame and scroll inside it.
  input: { ...StyleSheet.absoluteFill, width: '100%', minHeight: 0, includeFontPadding: false },
}));
