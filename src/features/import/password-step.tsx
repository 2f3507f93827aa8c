import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FileCard } from '@/features/transfer/file-card';
import type { PickedDocument } from '@/services/document-picker-service';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { PasswordRow } from '@/ui/password-row';
import { RowGroup } from '@/ui/row-group';

import { ImportFrame } from './import-frame';
import type { ImportFlow } from './use-import-flow';

// iOS reports some damaged archives as a wrong password.
const WRONG_PASSWORD_MESSAGE = 'Wrong password. If you’re sure of it, the file is damaged.';

interface PasswordStepProps {
  flow: ImportFlow;
  document: PickedDocument;
  rejectedPassword?: string;
}

export function PasswordStep({
  flow,
  document,
  rejectedPassword,
}: PasswordStepProps): ReactElement {
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') {
      Keyboard.dismiss();
      flow.submitPassword(document, password);
    }
  }

  return (
    <ImportFrame
      flow={flow}
      footer={<Button title="Continue" disabled={password === ''} onPress={submitPassword} />}
    >
      <FileCard name={document.name} description="Protected with a password" />
      <RowGroup>
        <PasswordRow
          label="Password"
          autoFocus
          returnKeyType="done"
          value={password}
          error={password === rejectedPassword ? WRONG_PASSWORD_MESSAGE : undefined}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </RowGroup>
      <Footnote>Enter the password that was chosen for this export.</Footnote>
    </ImportFrame>
  );
}
