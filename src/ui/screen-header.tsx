import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from './tokens';
import { useCloseScreen } from './use-close-screen';

/** The header of a tab: a large title, with `children` as its buttons. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  /** `back` for a pushed screen, `close` for the first screen of a modal. */
  leading?: 'back' | 'close';
  title?: string;
  trailing?: ReactNode;
}

export function StackHeader({ leading = 'back', title, trailing }: StackHeaderProps): ReactElement {
  const closeScreen = useCloseScreen();

  return (
    <View style={styles.bar}>
      {leading === 'back' ? (
        <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />
      ) : (
        <IconButton icon={X} label="Close" onPress={closeScreen} />
      )}
      <View style={styles.stackTitle}>
        {title !== undefined && (
          <Text role="heading" variant="bodyStrong" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The large title at the top of a pushed screen's content. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View style={styles.pageTitle}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + spacing.xs + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  tabTitle: { flex: 1, paddingLeft: spacing.xs },
  stackTitle: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  pageTitle: { paddingHorizontal: spacing.xs },
});
