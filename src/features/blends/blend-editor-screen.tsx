import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { findBlend, saveBlend } from '@/db/blends';
import { MAX_INGREDIENT_COUNT } from '@/domain/blend';
import { getLabelUnit } from '@/domain/vial';
import {
  newBlendRequestAtom,
  useItemPicker,
  type ItemSelection,
} from '@/features/item-picker/use-item-picker';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useScreenRequest } from '@/state/screen-request';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useSchemaForm } from '@/state/use-schema-form';
import { AddRow } from '@/ui/add-row';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { Footnote } from '@/ui/footnote';
import { FormScreen } from '@/ui/form-screen';
import { RowGroup } from '@/ui/row-group';
import { StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { TextFieldRow } from '@/ui/text-field-row';
import { spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import {
  blendFormSchema,
  getBlendFormValues,
  type BlendFormControl,
  type BlendFormOutput,
  type BlendFormValues,
} from './blend-form';
import { DeleteBlendButton } from './delete-blend-button';
import { IngredientFields } from './ingredient-fields';
import { RecipeNotice } from './recipe-notice';

const NameField = memo(function NameField({
  control,
}: {
  control: BlendFormControl;
}): ReactElement {
  const field = useTextField(control, 'name');

  return (
    <RowGroup>
      <TextFieldRow label="Name" placeholder="Name your blend" autoCorrect={false} {...field} />
    </RowGroup>
  );
});

export function BlendEditorScreen(): ReactElement {
  const { generateId } = useServices();
  const [newBlendId] = useState(generateId);
  const { blendId = newBlendId } = useLocalSearchParams<{ blendId?: string }>();
  const pickerRequest = useScreenRequest(newBlendRequestAtom);
  const blend = useDatabaseQuery(findBlend, blendId);
  const openItemPicker = useItemPicker();
  const writeBlend = useDatabaseMutation(saveBlend, {
    successMessage: 'Blend saved',
    isSingleUse: true,
  });

  const { control, formState, handleSubmit } = useSchemaForm<BlendFormValues, BlendFormOutput>(
    blendFormSchema,
    getBlendFormValues(blend, useFormatter()),
  );
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const { fields: ingredients, append, remove } = useFieldArray({ control, name: 'ingredients' });
  const listError = formState.errors.ingredients?.root ?? formState.errors.ingredients;

  function addIngredient({ item, defaultUnit }: ItemSelection): void {
    const unit = getLabelUnit(defaultUnit);
    append(
      { catalogId: item.catalogId, customName: item.customName, amount: '', unit },
      { shouldFocus: false },
    );
    router.back();
  }

  function submitBlend(values: BlendFormOutput): void {
    const result = writeBlend({ id: blendId, ...values });
    if (result.isSuccess) {
      closeWithoutPrompt();
      pickerRequest?.onSaved({
        catalogId: null,
        customName: null,
        blendId: result.output,
        itemName: values.name,
      });
    }
  }

  return (
    <FormScreen
      header={
        <StackHeader
          leading={pickerRequest ? 'back' : 'close'}
          title={blend ? 'Edit blend' : 'New blend'}
        />
      }
      footer={<Button title="Save blend" onPress={() => void handleSubmit(submitBlend)()} />}
    >
      <NameField control={control} />
      <RecipeNotice blendId={blendId} />
      <SectionHeader title="What one vial holds" />
      <RowGroup>
        {ingredients.map((ingredient, index) => (
          <IngredientFields
            key={ingredient.id}
            control={control}
            ingredient={ingredient}
            index={index}
            onRemove={remove}
          />
        ))}
        {ingredients.length < MAX_INGREDIENT_COUNT && (
          <AddRow
            title="Add ingredient"
            onPress={() =>
              openItemPicker({
                title: 'Add to blend',
                includesBlends: false,
                onSelect: addIngredient,
              })
            }
          />
        )}
      </RowGroup>
      {listError?.message !== undefined && (
        <FieldError message={listError.message} style={styles.listError} />
      )}
      <Footnote>You set the amount per dose when you add the blend to a cycle.</Footnote>
      {blend && <DeleteBlendButton blend={blend} onDeleted={closeWithoutPrompt} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  listError: { paddingHorizontal: spacing.xs },
});
