import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollIntoViewContext, useScrollContainer } from './scroll-into-view';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

/** The background and top inset of a screen that scrolls by its own means, such as a list. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: insets.top }]}>{children}</View>;
}

/** The `contentContainerStyle` for a list inside a `ScreenFrame`. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg };
}

interface ScreenFooterProps {
  onChangeHeight?: (height: number) => void;
  children: ReactNode;
}

/** The last child of a `ScreenFrame`: it clears the home indicator and rises with the keyboard. */
export function ScreenFooter({ onChangeHeight, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[styles.footer, { marginBottom: insets.bottom }]}
        onLayout={(event) => onChangeHeight?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards that keeps the focused field clear of the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollIntoView } =
    useScrollContainer<KeyboardAwareScrollViewRef>();
  const hasFooter = Boolean(footer);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !hasFooter && { marginBottom: insets.bottom }]}
        >
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && <ScreenFooter onChangeHeight={setFooterHeight}>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
