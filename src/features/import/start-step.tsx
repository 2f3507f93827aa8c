import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { hasUserData } from '@/db/all-tables';
import { useAccess } from '@/state/use-access';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { FeatureList, type Feature } from '@/ui/feature-list';

import { ImportFrame } from './import-frame';
import type { ImportFlow } from './use-import-flow';

const INSTRUCTIONS: Feature[] = [
  { icon: Share, title: 'Export on the other phone', description: 'Open Settings, then Export.' },
  {
    icon: FolderOpen,
    title: 'Bring the file here',
    description: 'Send it to this phone and save it in Files.',
  },
  {
    icon: ListChecks,
    title: 'See what it holds',
    description: 'Nothing changes until you confirm.',
  },
];

export function StartStep({ flow }: { flow: ImportFlow }): ReactElement {
  const isTrialExpired = useAccess(useNow()).status === 'expired';
  const hasLocalData = useDatabaseQuery(hasUserData);

  if (isTrialExpired && hasLocalData) {
    return (
      <ImportFrame
        flow={flow}
        footer={<Button title="Unlock Planner" onPress={() => router.navigate('/paywall')} />}
      >
        <EmptyState
          icon={Lock}
          title="Your trial has ended"
          message="This phone already has a log, so importing needs the purchase. Importing into an empty Planner is always free."
        />
      </ImportFrame>
    );
  }
  return (
    <ImportFrame flow={flow} footer={<Button title="Choose a file" onPress={flow.chooseFile} />}>
      <EmptyState
        icon={Download}
        title="Bring in your log"
        message="Move from another phone, or restore an earlier export."
      />
      <Card>
        <FeatureList features={INSTRUCTIONS} />
      </Card>
    </ImportFrame>
  );
}
