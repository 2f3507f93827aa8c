import type { ReactElement } from 'react';

import { confirmationRequestAtom } from '@/state/confirmation';
import { useScreenRequest } from '@/state/screen-request';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { MissingScreen } from '@/ui/missing-screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCloseScreen } from '@/ui/use-close-screen';
import { useCloseWithAction } from '@/ui/use-close-with-action';

export function ConfirmationSheet(): ReactElement {
  const request = useScreenRequest(confirmationRequestAtom);
  const closeWithAction = useCloseWithAction();
  const closeScreen = useCloseScreen();

  if (request === null) {
    return <MissingScreen />;
  }
  const {
    title,
    message,
    confirmTitle,
    cancelTitle = 'Cancel',
    isDestructive,
    onConfirm,
  } = request;

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeWithAction(onConfirm)}
          />
          <Button title={cancelTitle} variant="plain" onPress={closeScreen} />
        </>
      }
    >
      <Card>
        <Text>{message}</Text>
      </Card>
    </Sheet>
  );
}
