import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs no provider, because it also shows when the providers could not mount. */
function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon={CircleAlert} title={title} message={message}>
        <Button title="Retry" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

interface LaunchErrorScreenProps {
  isRetry: boolean;
  onRetry: () => void;
}

export function LaunchErrorScreen({ isRetry, onRetry }: LaunchErrorScreenProps): ReactElement {
  return (
    <ErrorScreen
      title={isRetry ? 'Your log still can’t be opened' : 'Your log can’t be opened'}
      message="Nothing was changed or deleted. Free up some storage or restart the phone, then retry. Don’t reinstall Planner: that erases your log."
      onRetry={onRetry}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Everything you saved is still here."
      onRetry={() => void retry()}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: 2 * spacing.xxl },
}));
