import { memo, type ReactElement } from 'react';

import type { NamedComponent } from '@/domain/component';
import type { CyclePlan } from '@/domain/cycle';
import { useComponentEditor } from '@/features/component-editor/use-component-editor';
import { ItemPicker } from '@/features/item-picker/item-picker';
import type { ItemSelection } from '@/features/item-picker/use-item-picker';
import { useServices } from '@/services/services-context';

import { createComponentDraft, PICKER_OPTIONS } from './cycle-form';

interface FirstItemPickerProps {
  plan: CyclePlan;
  onSubmit: (component: NamedComponent) => void;
}

/** Takes the editor's place until a new cycle has its first component. */
export const FirstItemPicker = memo(function FirstItemPicker({
  plan,
  onSubmit,
}: FirstItemPickerProps): ReactElement {
  const { generateId } = useServices();
  const openComponentEditor = useComponentEditor();
  const { startDate } = plan;

  function editComponent(selection: ItemSelection): void {
    const draft = createComponentDraft({ id: generateId(), plan, selection, firstDate: startDate });
    openComponentEditor({ draft, startDate, onSubmit });
  }

  return <ItemPicker {...PICKER_OPTIONS} leading="close" onSelect={editComponent} />;
});
