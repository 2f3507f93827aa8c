import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useController, useWatch, type UseFormSetValue } from 'react-hook-form';

import { UnitControl } from '@/features/item-picker/unit-control';
import { useItemPicker, type ItemSelection } from '@/features/item-picker/use-item-picker';
import { HeroNumberField } from '@/ui/hero-number-field';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { TextFieldRow } from '@/ui/text-field-row';
import { useTextField } from '@/ui/use-text-field';

import { BlendSplit } from './blend-split';
import type { ComponentFormControl, ComponentFormValues } from './component-form';

export const CustomNameField = memo(function CustomNameField({
  control,
}: {
  control: ComponentFormControl;
}): ReactElement {
  const nameField = useTextField(control, 'item.customName');

  return (
    <RowGroup>
      <TextFieldRow
        label="Name"
        placeholder="What you take"
        autoCorrect={false}
        autoFocus={nameField.value === ''}
        {...nameField}
      />
    </RowGroup>
  );
});

export const AmountField = memo(function AmountField({
  control,
}: {
  control: ComponentFormControl;
}): ReactElement {
  const amountField = useTextField(control, 'amount');
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const [steps, customName, blendId] = useWatch({
    control,
    name: ['amountSteps', 'item.customName', 'item.blendId'],
  });
  const hasSteps = steps.length > 0;

  return (
    <HeroNumberField
      label={hasSteps ? 'Starting amount per dose' : 'Amount per dose'}
      suffix={unit}
      autoFocus={amountField.value === '' && customName !== ''}
      {...amountField}
    >
      <UnitControl label="Unit" value={unit} disabled={hasSteps} onChange={setUnit} />
      {blendId !== null && (
        <BlendSplit blendId={blendId} amountText={amountField.value} unit={unit} />
      )}
      {hasSteps && (
        <Text variant="secondary" color="textSecondary">
          To change the unit, remove the amount steps below.
        </Text>
      )}
    </HeroNumberField>
  );
});

interface ChangeItemRowProps {
  control: ComponentFormControl;
  setValue: UseFormSetValue<ComponentFormValues>;
}

export const ChangeItemRow = memo(function ChangeItemRow({
  control,
  setValue,
}: ChangeItemRowProps): ReactElement {
  const openItemPicker = useItemPicker();
  const [amount, steps] = useWatch({ control, name: ['amount', 'amountSteps'] });

  function changeItem({ item, defaultUnit }: ItemSelection): void {
    setValue('item', item, { shouldDirty: true });
    // Another unit under a typed number would change the dose.
    if (defaultUnit !== undefined && amount === '' && steps.length === 0) {
      setValue('unit', defaultUnit);
    }
    router.back();
  }

  return (
    <ListRow
      title="Change item"
      onPress={() =>
        openItemPicker({ title: 'Change item', includesBlends: true, onSelect: changeItem })
      }
    />
  );
});
