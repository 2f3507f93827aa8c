import Joi from 'joi';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/domain/archive-password';
import { Banner } from '@/ui/banner';
import { PasswordRow } from '@/ui/password-row';
import { RowGroup } from '@/ui/row-group';
import { SwitchRow } from '@/ui/switch-row';
import { useTextField } from '@/ui/use-text-field';

export interface ProtectionValues {
  isProtected: boolean;
  password: string;
  repeatedPassword: string;
}

export const protectionSchema = Joi.object({
  isProtected: Joi.boolean(),
  password: Joi.when('isProtected', { is: true, then: newPasswordSchema }),
  repeatedPassword: Joi.when('isProtected', {
    is: true,
    then: Joi.valid(Joi.ref('password')).messages({ 'any.only': 'The passwords don’t match' }),
  }),
});

interface ProtectionFieldsProps {
  form: UseFormReturn<ProtectionValues, unknown, ProtectionValues>;
  onSubmit: () => void;
}

export function ProtectionFields({ form, onSubmit }: ProtectionFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const { value: isProtected, onChange: setIsProtected } = useController({
    control,
    name: 'isProtected',
  }).field;
  const passwordField = useTextField(control, 'password');
  const repeatedPasswordField = useTextField(control, 'repeatedPassword');

  return (
    <>
      <RowGroup>
        <SwitchRow title="Protect with a password" value={isProtected} onChange={setIsProtected} />
      </RowGroup>
      {isProtected ? (
        <>
          <Banner
            icon={KeyRound}
            tone="warning"
            message="The password can’t be recovered. Without it, nobody can open the file."
          />
          <RowGroup>
            <PasswordRow
              label="Password"
              placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('repeatedPassword')}
              {...passwordField}
            />
            <PasswordRow
              label="Repeat password"
              placeholder="The same again"
              returnKeyType="done"
              onSubmitEditing={onSubmit}
              {...repeatedPasswordField}
            />
          </RowGroup>
        </>
      ) : (
        <Banner
          icon={LockOpen}
          tone="warning"
          message="Without a password, anyone who has the file can read it."
        />
      )}
    </>
  );
}
