import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/banner';
import { spacing } from '@/ui/tokens';

/** Goes in a footer, above the button that retries the task. */
export function FailureBanner({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" style={styles.container}>
      <Banner icon={CircleAlert} tone="danger" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.xs },
});
