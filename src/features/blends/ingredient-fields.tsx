import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getItemName } from '@/domain/item';
import { UnitControl } from '@/features/item-picker/unit-control';
import { FieldError } from '@/ui/field-error';
import { IconButton } from '@/ui/icon-button';
import { NumberInput } from '@/ui/number-input';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import type { BlendFormControl, IngredientValues } from './blend-form';

interface IngredientFieldsProps {
  control: BlendFormControl;
  ingredient: IngredientValues;
  index: number;
  onRemove: (index: number) => void;
}

export const IngredientFields = memo(function IngredientFields({
  control,
  ingredient,
  index,
  onRemove,
}: IngredientFieldsProps): ReactElement {
  const { error: nameError, ...nameField } = useTextField(
    control,
    `ingredients.${index}.customName`,
  );
  const { error: amountError, ...amountField } = useTextField(
    control,
    `ingredients.${index}.amount`,
  );
  const { value: unit, onChange: setUnit } = useController({
    control,
    name: `ingredients.${index}.unit`,
  }).field;
  const isCustom = ingredient.catalogId === null;
  const name = isCustom ? `ingredient ${index + 1}` : getItemName(ingredient);

  return (
    <View style={styles.ingredient}>
      <View style={styles.header}>
        {isCustom ? (
          <TextInput
            label={`Name of ${name}`}
            placeholder="Ingredient name"
            variant="bodyStrong"
            autoCorrect={false}
            style={styles.name}
            {...nameField}
          />
        ) : (
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
        )}
        <NumberInput label={`Amount of ${name}`} suffix={unit} {...amountField} />
        <IconButton
          icon={X}
          label={`Remove ${name}`}
          variant="plainMuted"
          onPress={() => onRemove(index)}
        />
      </View>
      <FieldError message={nameError ?? amountError} style={styles.error} />
      <UnitControl label={`Unit of ${name}`} value={unit} onChange={setUnit} />
    </View>
  );
});

const styles = StyleSheet.create({
  ingredient: { padding: spacing.lg, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.md,
    marginBottom: spacing.xs,
  },
  name: { flex: 1 },
  error: { marginBottom: spacing.sm },
});
