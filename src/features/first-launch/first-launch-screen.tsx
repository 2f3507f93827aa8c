import Bell from 'lucide-react-native/icons/bell';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { acceptDisclaimer } from '@/db/settings';
import { TrialTerms } from '@/features/purchase/trial-terms';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { AppIcon } from '@/ui/app-icon';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FeatureList, type Feature } from '@/ui/feature-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { DISCLAIMER } from './disclaimer';

const FEATURES: Feature[] = [
  { icon: UserRoundX, title: 'No account', description: 'Planner never asks who you are.' },
  {
    icon: Smartphone,
    title: 'Stays on this phone',
    description: 'Nothing is uploaded. No ads, no trackers.',
  },
  { icon: Bell, title: 'Discreet reminders', description: 'They never name what you take.' },
];

export function FirstLaunchScreen(): ReactElement {
  const { entitlements } = useRuntime();
  const saveAcceptance = useDatabaseMutation(acceptDisclaimer, { isSingleUse: true });

  function acceptAndStartTrial(): void {
    if (saveAcceptance().isSuccess) {
      void entitlements.startTrial();
    }
  }

  // The button scrolls with the content, so a small screen shows the disclaimer before it.
  return (
    <Screen>
      <View style={styles.introduction}>
        <AppIcon />
        <Text role="heading" variant="display">
          {'A private log\nfor your cycles'}
        </Text>
        <FeatureList features={FEATURES} />
      </View>
      <Card style={styles.disclaimer}>
        <Text variant="bodyStrong">Before you start</Text>
        <Text variant="secondary" color="textSecondary">
          {DISCLAIMER}
        </Text>
      </Card>
      <View style={styles.action}>
        <Button title="I understand" onPress={acceptAndStartTrial} />
        <TrialTerms />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xl, padding: spacing.sm, paddingTop: spacing.xxl + spacing.sm },
  disclaimer: { gap: spacing.xs },
  action: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
});
