import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { isJsonEqual } from '@/domain/equality';
import type { JournalEntry } from '@/domain/journal';
import { ENTRY_KINDS } from '@/features/log-entries/entry-kinds';
import { EntryRow } from '@/features/log-entries/entry-row';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';

import { buildExcerpt } from './journal-excerpt';

interface JournalRowProps {
  entry: JournalEntry;
  title: string;
  searchText?: string;
  hasIcon?: boolean;
}

function JournalRowContent({
  entry,
  title,
  searchText = '',
  hasIcon,
}: JournalRowProps): ReactElement {
  const parts = buildExcerpt(entry.text, searchText);

  return (
    <EntryRow
      leading={hasIcon && <IconTile icon={ENTRY_KINDS.journal.icon} />}
      title={title}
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

export const JournalRow = memo(JournalRowContent, isJsonEqual);
