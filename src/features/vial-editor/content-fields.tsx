import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { BlendWithIngredients } from '@/domain/blend';
import { getItemName } from '@/domain/item';
import { CONTENT_UNITS } from '@/domain/vial';
import { sumContent } from '@/domain/vial-conversion';
import { formatQuantity } from '@/features/vials/vial-text';
import { SWITCH_RECIPE_TEXT } from '@/features/blends/recipe-text';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';
import { HeroNumberField } from '@/ui/hero-number-field';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { TextFieldRow } from '@/ui/text-field-row';
import { useTextField } from '@/ui/use-text-field';

import type { VialFormControl } from './vial-form';

const UNIT_OPTIONS = CONTENT_UNITS.map((unit) => ({ value: unit, title: unit }));

export const NameField = memo(function NameField({
  control,
}: {
  control: VialFormControl;
}): ReactElement {
  return (
    <RowGroup>
      <TextFieldRow
        label="Name"
        placeholder="As in your cycle"
        autoCorrect={false}
        {...useTextField(control, 'customName')}
      />
    </RowGroup>
  );
});

export const ContentField = memo(function ContentField({
  control,
}: {
  control: VialFormControl;
}): ReactElement {
  const amountField = useTextField(control, 'amount');
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;

  return (
    <HeroNumberField label="Total in the vial" suffix={unit ?? undefined} {...amountField}>
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
    </HeroNumberField>
  );
});

/** The content of a blend's vial, which is its recipe. */
export const RecipeRows = memo(function RecipeRows({
  blend,
}: {
  blend: BlendWithIngredients;
}): ReactElement {
  const formatter = useFormatter();
  const content = sumContent(blend.ingredients);

  return (
    <>
      {blend.deletedAt !== null && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`This blend has since been changed or deleted. Check that your vial holds this recipe. ${SWITCH_RECIPE_TEXT}`}
        />
      )}
      <SectionHeader
        title="In the vial"
        detail={content ? `${formatQuantity(content, formatter)} in total` : undefined}
      />
      <RowGroup>
        {blend.ingredients.map((ingredient) => (
          <ListRow
            key={ingredient.id}
            title={getItemName(ingredient)}
            value={formatQuantity(ingredient, formatter)}
          />
        ))}
      </RowGroup>
      {content === null && (
        <Banner
          icon={Info}
          message="These units can’t be added up, so only doses in syringe units or mL are converted."
        />
      )}
    </>
  );
});
