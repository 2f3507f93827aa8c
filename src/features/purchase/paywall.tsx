import { atom, useSetAtom } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TRIAL_DAY_COUNT, type Access } from '@/domain/entitlement';
import type { Formatter } from '@/domain/formatter';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useAccess } from '@/state/use-access';
import { useNow } from '@/state/use-now';
import { AppIcon } from '@/ui/app-icon';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FeatureList, type Feature } from '@/ui/feature-list';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';

import { LoggedStats } from './logged-stats';
import { PaywallActions } from './paywall-actions';
import { formatTrialEnd } from './trial-text';

export const hasShownPaywallAtom = atom(false);

/** On a shorter screen the icon would push the terms under the buttons. */
const MIN_HEIGHT_FOR_ICON = 740;

const FEATURES: Feature[] = [
  { icon: InfinityIcon, title: 'Pay once', description: 'No subscription and no account.' },
  {
    icon: CalendarCheck,
    title: 'Keep planning and logging',
    description: 'Every feature, with no time limit.',
  },
  {
    icon: Share,
    title: 'Your log is yours either way',
    description: 'You can always view, export or clear it.',
  },
];

function describeAccess(access: Access, formatter: Formatter, now: Now): string {
  switch (access.status) {
    case 'trial':
      return `Your free trial ends ${formatTrialEnd(access, formatter, now)}. After that, planning and logging need one purchase.`;
    case 'expired':
      return `Your ${TRIAL_DAY_COUNT}-day trial has ended. Everything you logged is still here.`;
    default:
      return 'After the free trial, planning and logging need one purchase.';
  }
}

/** `onContinue` runs when the user leaves the confirmation of a purchase. */
export function Paywall({ onContinue }: { onContinue: () => void }): ReactElement {
  const now = useNow();
  const access = useAccess(now);
  const formatter = useFormatter();
  const { height: windowHeight } = useWindowDimensions();
  const setHasShownPaywall = useSetAtom(hasShownPaywallAtom);

  useEffect(() => {
    setHasShownPaywall(true);
  }, [setHasShownPaywall]);

  if (access.status === 'purchased') {
    return (
      <Screen footer={<Button title="Continue" onPress={onContinue} />}>
        <EmptyState
          icon={BadgeCheck}
          title="Planner is unlocked"
          message="It’s yours for good. On a new phone, restore the purchase with the same store account."
        />
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader leading="close" />} footer={<PaywallActions />}>
      <View style={styles.introduction}>
        {windowHeight >= MIN_HEIGHT_FOR_ICON && (
          <View style={styles.icon}>
            <AppIcon />
          </View>
        )}
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Keep Planner for&nbsp;good
        </Text>
        <Text color="textSecondary">{describeAccess(access, formatter, now)}</Text>
      </View>
      <LoggedStats />
      <View style={styles.features}>
        <FeatureList features={FEATURES} />
      </View>
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  return <Paywall onContinue={useCloseScreen()} />;
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.xs },
  icon: { marginBottom: spacing.md },
  features: { padding: spacing.sm },
});
