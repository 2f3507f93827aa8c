import Copy from 'lucide-react-native/icons/copy';
import { memo, useCallback, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findBlend } from '@/db/blends';
import type { Database } from '@/db/database';
import { listPlannedDoses } from '@/db/vial-doses';
import { findCurrentVial } from '@/db/vial-queries';
import { saveVial, type VialInput } from '@/db/vial-writes';
import type { BlendWithIngredients } from '@/domain/blend';
import type { LocalDate } from '@/domain/dates';
import type { Item } from '@/domain/item';
import { listVialIngredients, type VialDetail } from '@/domain/vial';
import type { PlannedDose } from '@/domain/vial-supply';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import type { DrawSource } from '@/features/vials/draw-card';
import { NextDraws } from '@/features/vials/next-draws';
import { useCountOffer } from '@/features/vials/use-count-offer';
import { formatMixture } from '@/features/vials/vial-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';

import { ContentField, NameField, RecipeRows } from './content-fields';
import { DateFields, SyringeField, VolumeField } from './mixing-fields';
import { preventNumberBreaks } from './prevent-number-breaks';
import { useVialReview } from './use-vial-review';
import {
  getMixtureValues,
  parseVialForm,
  vialFormSchema,
  type VialFormControl,
  type VialFormValues,
} from './vial-form';
import { buildVialReview, selectPreviousVial } from './vial-review';

function findItemBlend(database: Database, { blendId }: Item): BlendWithIngredients | undefined {
  return blendId === null ? undefined : findBlend(database, blendId);
}

interface DrawPreviewProps {
  control: VialFormControl;
  plannedDoses: PlannedDose[];
  today: LocalDate;
  createDraft: (input: VialInput) => DrawSource;
}

/** Subscribes to every field, and renders nothing while one of them is invalid. */
const DrawPreview = memo(function DrawPreview({
  control,
  plannedDoses,
  today,
  createDraft,
}: DrawPreviewProps): ReactElement | null {
  const formatter = useFormatter();
  const input = parseVialForm(useWatch({ control }), formatter);

  return input && <NextDraws vial={createDraft(input)} plannedDoses={plannedDoses} today={today} />;
});

interface VialEditorProps {
  itemName: string;
  initialValues: VialFormValues;
  /** Absent for a new vial. */
  savedVial?: VialDetail;
  /** Runs after the editor has closed. */
  onSaved?: (vialId: string) => void;
}

export function VialEditor({
  itemName,
  initialValues,
  savedVial,
  onSaved,
}: VialEditorProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const openReview = useVialReview();
  const offerCount = useCountOffer();
  const writeVial = useDatabaseMutation(saveVial, {
    successMessage: 'Vial saved',
    isSingleUse: true,
  });

  const { control, formState, getValues, handleSubmit, reset } = useSchemaForm<
    VialFormValues,
    VialInput
  >(vialFormSchema, initialValues);
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);

  const { catalogId, blendId } = initialValues;
  const item = { catalogId, blendId, customName: useWatch({ control, name: 'customName' }) };
  const blend = useDatabaseQuery(findItemBlend, item);
  const currentVial = useDatabaseQuery(findCurrentVial, item);
  const plannedDoses = useDatabaseQuery(listPlannedDoses, item, today);
  const isOpen = savedVial === undefined || savedVial.closedAt === null;

  const createDraft = useCallback(
    (input: VialInput): VialInput & DrawSource => {
      const ingredients = listVialIngredients(input, blend?.ingredients);
      return { ...input, ingredients, takenQuantities: savedVial?.takenQuantities ?? [] };
    },
    [blend, savedVial],
  );

  function copyMixture(vial: VialDetail): void {
    reset({ ...getValues(), ...getMixtureValues(vial, formatter) }, { keepDefaultValues: true });
  }

  function commitVial(input: VialInput): void {
    if (!writeVial(input).isSuccess) {
      return;
    }
    closeWithoutPrompt();
    onSaved?.(input.id);
    if (!savedVial || input.mixedDate < savedVial.mixedDate) {
      offerCount(input.id);
    }
  }

  function submitVial(input: VialInput): void {
    const previous = selectPreviousVial(savedVial, currentVial);
    const draft = createDraft(input);
    const review = previous && buildVialReview({ previous, draft, plannedDoses, today }, formatter);
    if (review) {
      openReview({ ...review, onConfirm: () => commitVial(input) });
    } else {
      commitVial(input);
    }
  }

  return (
    <FormScreen
      header={<StackHeader leading="close" title={savedVial ? 'Edit vial' : 'New vial'} />}
      footer={<Button title="Save vial" onPress={() => void handleSubmit(submitVial)()} />}
    >
      {item.customName === null ? <PageTitle title={itemName} /> : <NameField control={control} />}
      {!savedVial && currentVial && (
        <Button
          title={preventNumberBreaks(`Same as last: ${formatMixture(currentVial, formatter)}`)}
          icon={Copy}
          size="medium"
          variant="tonal"
          onPress={() => copyMixture(currentVial)}
        />
      )}
      {blend ? <RecipeRows blend={blend} /> : <ContentField control={control} />}
      <VolumeField control={control} />
      <SyringeField control={control} />
      <DateFields control={control} vialId={initialValues.id} today={today} />
      {isOpen && (
        <DrawPreview
          control={control}
          plannedDoses={plannedDoses}
          today={today}
          createDraft={createDraft}
        />
      )}
    </FormScreen>
  );
}
