import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { JournalEntry } from '@/domain/journal';
import { EntryRow } from '@/features/log-entries/entry-row';
import { Text } from '@/ui/text';

import { buildExcerpt } from './journal-excerpt';

interface JournalRowProps {
  entry: JournalEntry;
  title: string;
  searchText?: string;
  leading?: ReactNode;
}

export function JournalRow({ entry, searchText = '', ...rowProps }: JournalRowProps): ReactElement {
  const parts = buildExcerpt(entry.text, searchText);

  return (
    <EntryRow
      {...rowProps}
      note={parts.map(({ text }) => text).join('')}
      styledNote={parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="secondaryStrong" color="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      onPress={() => router.navigate(`/journal?entryId=${entry.id}`)}
    />
  );
}
