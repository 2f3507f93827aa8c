import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useListContentStyle } from '@/ui/screen';

import { ENTRY_KINDS, type EntryKind } from './entry-kinds';

interface EmptyTabProps {
  kind: EntryKind;
  title: string;
  message: string;
  actionTitle: string;
}

/** A sub-tab of the Log without entries, which offers to add the first. */
export function EmptyTab({ kind, title, message, actionTitle }: EmptyTabProps): ReactElement {
  const contentStyle = useListContentStyle();
  const { icon, addPath } = ENTRY_KINDS[kind];

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
      <EmptyState icon={icon} title={title} message={message}>
        <Button title={actionTitle} onPress={() => router.navigate(addPath)} />
      </EmptyState>
    </ScrollView>
  );
}
