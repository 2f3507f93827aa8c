import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { ScrollIntoViewContext, useScrollContainer } from './scroll-into-view';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from './tokens';
import { useCloseScreen } from './use-close-screen';
import { useSheetMotion } from './use-sheet-motion';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The content of a route in the `(sheets)` group. */
export function Sheet({ title, subtitle, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { dragGesture, slideStyle } = useSheetMotion(closeScreen);
  const { scrollViewRef, contentRef, scrollIntoView, revealFocusedInput } = useScrollContainer();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={closeScreen} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
        onAccessibilityEscape={closeScreen}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text
                    variant="secondary"
                    color="textSecondary"
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon={X} label="Close" onPress={closeScreen} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </View>
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  dragHandle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.neutral,
    opacity: 0.4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
