import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { deleteJournalEntry, saveJournalEntry } from '@/db/journal-entries';
import { MAX_JOURNAL_LENGTH, type JournalEntry } from '@/domain/journal';
import { useServices } from '@/services/services-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';

/** A change is saved at most this long after it was typed, even while the typing continues. */
const AUTOSAVE_INTERVAL_MS = 400;

type JournalDraft = Omit<JournalEntry, 'updatedAt'>;

export type AutosaveStatus = 'empty' | 'saved' | 'tooLong' | 'failed';

interface JournalAutosave {
  draft: JournalDraft;
  status: AutosaveStatus;
  /** Whether the entry has a row. */
  isStored: boolean;
  changeDraft: (changes: Partial<JournalDraft>) => void;
  /** Saves the pending or failed change now, and returns false if that write fails. */
  saveDraft: () => boolean;
}

function isBlank({ text }: JournalDraft): boolean {
  return text.trim() === '';
}

function isTooLong({ text }: JournalDraft): boolean {
  return text.length > MAX_JOURNAL_LENGTH;
}

/**
 * Saves the draft as it changes, when the app leaves the foreground, and on unmount. An entry whose
 * text has been erased is deleted on unmount.
 */
export function useJournalAutosave(initialDraft: JournalDraft): JournalAutosave {
  const { appLifecycle } = useServices();
  const writeEntry = useDatabaseMutation(saveJournalEntry);
  const writeDeletion = useDatabaseMutation(deleteJournalEntry);
  const [draft, setDraft] = useState(initialDraft);
  const [isStored, setIsStored] = useState(!isBlank(initialDraft));
  const [hasFailed, setHasFailed] = useState(false);
  const unsavedDraftRef = useRef<JournalDraft>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveDraft(): boolean {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    if (unsavedDraftRef.current === null) {
      return true;
    }
    const { isSuccess } = writeEntry(unsavedDraftRef.current);
    setHasFailed(!isSuccess);
    if (isSuccess) {
      unsavedDraftRef.current = null;
      setIsStored(true);
    }
    return isSuccess;
  }

  function changeDraft(changes: Partial<JournalDraft>): void {
    const newDraft = { ...draft, ...changes };
    setDraft(newDraft);
    if (isBlank(newDraft)) {
      unsavedDraftRef.current = null;
      setHasFailed(false);
    } else if (!isTooLong(newDraft)) {
      unsavedDraftRef.current = newDraft;
      timerRef.current ??= setTimeout(saveDraft, AUTOSAVE_INTERVAL_MS);
    }
  }

  // A write that has already failed has no timer, and is repeated only when the user asks.
  const runScheduledSave = useEffectEvent(() => {
    if (timerRef.current !== undefined) {
      saveDraft();
    }
  });

  const deleteErasedEntry = useEffectEvent(() => {
    if (isStored && isBlank(draft)) {
      writeDeletion(draft.id);
    }
  });

  useEffect(() => {
    const removeListener = appLifecycle.addListener(() => runScheduledSave());
    return () => {
      removeListener();
      runScheduledSave();
      deleteErasedEntry();
    };
  }, [appLifecycle]);

  function getStatus(): AutosaveStatus {
    if (isTooLong(draft)) {
      return 'tooLong';
    }
    if (hasFailed) {
      return 'failed';
    }
    return isStored && !isBlank(draft) ? 'saved' : 'empty';
  }

  return { draft, status: getStatus(), isStored, changeDraft, saveDraft };
}
