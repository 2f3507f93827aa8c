import type { Write } from '@/db/database';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseMutation } from '@/state/use-database-mutation';

interface DeletionRequest {
  entryId: string;
  /** Completes "This deletes …". */
  description: string;
  onDeleted: () => void;
}

/** Returns a function that confirms and then commits `deleteEntry`. `noun` is capitalized. */
export function useEntryDeletion(
  deleteEntry: Write<string, void>,
  noun: string,
): (request: DeletionRequest) => void {
  const requestConfirmation = useConfirmation();
  const writeDeletion = useDatabaseMutation(deleteEntry, { successMessage: `${noun} deleted` });

  return ({ entryId, description, onDeleted }) =>
    requestConfirmation({
      title: `Delete this ${noun.toLowerCase()}?`,
      message: `This deletes ${description}. It can’t be undone.`,
      confirmTitle: 'Delete',
      isDestructive: true,
      onConfirm: () => {
        if (writeDeletion(entryId).isSuccess) {
          onDeleted();
        }
      },
    });
}
