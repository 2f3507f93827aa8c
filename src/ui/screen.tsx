import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

interface ScreenColumnProps {
  hasFooter: boolean;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The cards inside a screen's scroll view. */
export function ScreenColumn({ hasFooter, ref, children }: ScreenColumnProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.column, !hasFooter && { marginBottom: insets.bottom }]}
    >
      {children}
    </View>
  );
}

/** Lets a `ScreenColumn` fill a scroll view that is taller than its cards. */
export const SCROLL_CONTENT_STYLE: ViewStyle = { flexGrow: 1 };

export interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards. A screen with a text input uses `FormScreen`. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const hasFooter = Boolean(footer);

  return (
    <ScreenFrame>
      {header}
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
        <ScreenColumn hasFooter={hasFooter}>{children}</ScreenColumn>
      </ScrollView>
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  column: {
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
