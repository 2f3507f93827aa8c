import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deleteJournalEntry, findJournalEntry } from '@/db/journal-entries';
import { MAX_JOURNAL_LENGTH, type JournalEntry } from '@/domain/journal';
import { formatCount } from '@/domain/plural';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { EntryDateField } from '@/features/log-entries/entry-date-field';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry, type RouteEntry } from '@/features/log-entries/use-route-entry';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { FieldError } from '@/ui/field-error';
import { FieldRow } from '@/ui/field-row';
import { IconButton } from '@/ui/icon-button';
import { MissingScreen } from '@/ui/missing-screen';
import { ScreenFrame } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing, typography } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';

import { useJournalAutosave, type AutosaveStatus } from './use-journal-autosave';

/** The remaining characters are counted down from this many. */
const COUNTDOWN_LENGTH = 1000;

interface SaveStatusProps {
  status: AutosaveStatus;
  textLength: number;
}

function SaveStatus({ status, textLength }: SaveStatusProps): ReactElement {
  const remainingCount = MAX_JOURNAL_LENGTH - textLength;
  const countText = formatCount(Math.abs(remainingCount), 'character');

  if (status === 'tooLong') {
    return <FieldError message={`Not saved: ${countText} too long`} />;
  }
  if (status === 'failed') {
    return <FieldError message="Your latest changes are not saved" />;
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {status === 'saved' ? 'Saved' : 'Saves as you type'}
      {remainingCount <= COUNTDOWN_LENGTH && ` · ${countText} left`}
    </Text>
  );
}

function JournalEditor({ entryId, entry, defaultDate }: RouteEntry<JournalEntry>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const confirmDeletion = useEntryDeletion(deleteJournalEntry, 'Entry');
  const { draft, status, isStored, changeDraft, saveDraft } = useJournalAutosave({
    id: entryId,
    date: entry?.date ?? defaultDate,
    text: entry?.text ?? '',
  });
  const { closeWithoutPrompt } = useDiscardGuard(status === 'tooLong' || status === 'failed');

  function finishEditing(): void {
    if (saveDraft()) {
      closeScreen();
    }
  }

  function requestDeletion(): void {
    // A save that ran after the deletion would create the entry again.
    if (status !== 'failed') {
      saveDraft();
    }
    confirmDeletion({ entryId, description: 'the whole entry', onDeleted: closeWithoutPrompt });
  }

  return (
    <ScreenFrame>
      <StackHeader
        leading="close"
        title="Journal"
        trailing={
          isStored && <IconButton icon={Trash} label="Delete entry" onPress={requestDeletion} />
        }
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <View style={styles.page}>
          <FieldRow title="Date">
            <EntryDateField value={draft.date} onChange={(date) => changeDraft({ date })} />
          </FieldRow>
          <Divider isInset />
          <TextInput
            multiline
            label="Journal entry"
            placeholder="Write anything"
            autoFocus={!entry}
            defaultValue={entry?.text}
            style={styles.input}
            onChangeText={(text) => changeDraft({ text })}
          />
        </View>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          <View style={styles.status}>
            <SaveStatus status={status} textLength={draft.text.length} />
          </View>
          {status === 'failed' ? (
            <Button title="Retry" size="medium" onPress={saveDraft} />
          ) : (
            <Button title="Done" size="medium" style={styles.doneButton} onPress={finishEditing} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

export function JournalEditorScreen(): ReactElement {
  const routeEntry = useRouteEntry(findJournalEntry);
  return routeEntry ? <JournalEditor {...routeEntry} /> : <MissingScreen />;
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, paddingHorizontal: spacing.lg },
  page: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surface },
  input: {
    flex: 1,
    padding: spacing.lg,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  status: { flex: 1, paddingLeft: spacing.xs },
  doneButton: { paddingHorizontal: spacing.xxl },
}));
