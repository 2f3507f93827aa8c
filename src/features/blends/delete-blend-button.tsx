import { memo, type ReactElement } from 'react';

import { deleteBlend, isBlendInUse } from '@/db/blends';
import type { Blend } from '@/domain/blend';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';

export const DeleteBlendButton = memo(function DeleteBlendButton({
  blend,
  onDeleted,
}: {
  blend: Blend;
  onDeleted: () => void;
}): ReactElement {
  const requestConfirmation = useConfirmation();
  const isInUse = useDatabaseQuery(isBlendInUse, blend.id);
  const writeDeletion = useDatabaseMutation(deleteBlend, { successMessage: 'Blend deleted' });

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this blend?',
      message: isInUse
        ? `“${blend.name}” leaves your list. Cycles and vials that use it keep it, with all their doses.`
        : `This deletes “${blend.name}”. It can’t be undone.`,
      confirmTitle: 'Delete',
      isDestructive: true,
      onConfirm: () => {
        if (writeDeletion(blend.id).isSuccess) {
          onDeleted();
        }
      },
    });
  }

  return <Button title="Delete blend" variant="plainDanger" onPress={confirmDeletion} />;
});
