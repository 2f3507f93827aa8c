import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

const ICON_SIZE = 28;
const MAX_MESSAGE_WIDTH = 300;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconSource;
  illustration?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Also serves the error and denied states. It centres itself in the space that it is given. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconTile}>
          <Icon source={icon} color="accent" size={ICON_SIZE} />
        </View>
      )}
      {illustration}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  iconTile: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentMuted,
  },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  actions: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
}));
