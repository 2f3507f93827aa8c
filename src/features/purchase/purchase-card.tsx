import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TRIAL_DAY_COUNT, type Access } from '@/domain/entitlement';
import type { Formatter } from '@/domain/formatter';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useAccess } from '@/state/use-access';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { StoreNotice } from './store-notice';
import { formatTrialEnd } from './trial-text';
import { useStoreRequest } from './use-store-request';

interface AccessText {
  title: string;
  subtitle: string;
  note?: string;
}

function getAccessText(access: Access, formatter: Formatter, now: Now): AccessText {
  switch (access.status) {
    case 'trial':
      if (access.remainingDayCount > 1) {
        return { title: 'Free trial', subtitle: `${access.remainingDayCount} days left` };
      }
      return {
        title: 'Free trial',
        subtitle: 'Ends soon',
        note: `Free until ${formatTrialEnd(access, formatter, now)}.`,
      };
    case 'expired':
      return { title: 'Trial ended', subtitle: 'View only' };
    default:
      return {
        title: 'Full access',
        subtitle: 'For now',
        note: 'Your trial and purchase couldn’t be read. Planner checks again when it next starts.',
      };
  }
}

/** The state of the trial or purchase, at the top of Settings. */
export function PurchaseCard(): ReactElement {
  const now = useNow();
  const access = useAccess(now);
  const formatter = useFormatter();
  const colors = useColors();
  const { activeRequest, outcome, startRequest } = useStoreRequest();

  if (access.status === 'purchased') {
    return (
      <RowGroup>
        <ListRow icon={BadgeCheck} title="Full version" subtitle="Unlocked for good" />
      </RowGroup>
    );
  }
  const { title, subtitle, note } = getAccessText(access, formatter, now);
  return (
    <>
      <Card>
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <View style={styles.actions}>
            {activeRequest === null ? (
              <Button
                title="Restore"
                variant="plain"
                size="medium"
                onPress={() => startRequest('restorePurchases')}
              />
            ) : (
              <ActivityIndicator
                aria-label="Restoring"
                color={colors.accent}
                style={styles.spinner}
              />
            )}
            <Button title="Unlock" size="medium" onPress={() => router.navigate('/paywall')} />
          </View>
        </View>
        {access.status === 'trial' && (
          <ProgressBar
            label="Trial used"
            fraction={1 - access.remainingDayCount / TRIAL_DAY_COUNT}
          />
        )}
        {note !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {note}
          </Text>
        )}
      </Card>
      <StoreNotice outcome={outcome} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  text: { flexShrink: 1 },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  spinner: { paddingHorizontal: spacing.xxl },
});
