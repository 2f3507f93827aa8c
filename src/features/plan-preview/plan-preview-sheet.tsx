import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { useScreenRequest } from '@/state/screen-request';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { ComponentEditCard } from './component-edit-card';
import { getPlanPreviewWithGaps } from './plan-preview-query';
import { planPreviewRequestAtom, type PlanPreviewRequest } from './use-plan-preview';
import { useSaveCycle } from './use-save-cycle';

/** Counts the items, because the sheet's height can hide a whole card. */
function formatSubtitle(itemCount: number, correctsUnit: boolean): string {
  const historyText = correctsUnit
    ? 'The unit of past doses changes too.'
    : 'Logged doses stay as they are.';
  return itemCount > 1 ? `${itemCount} items to review.\n${historyText}` : historyText;
}

function PlanPreviewContent({
  plan,
  title = 'Save these changes?',
  confirmTitle = 'Save changes',
  cancelTitle = 'Keep editing',
  onSaved,
  onDeclined,
}: PlanPreviewRequest): ReactElement {
  const now = useNow();
  const closeScreen = useCloseScreen();
  const { edits, shortGaps, recentTakenTimesByComponentId, closingVialNames, refusalMessage } =
    useDatabaseQuery(getPlanPreviewWithGaps, plan, now);
  const { isSaving, commitCycle } = useSaveCycle();
  const [unitCorrectionIds, setUnitCorrectionIds] = useState<string[]>([]);

  function setCorrectsUnit(componentId: string, correctsUnit: boolean): void {
    const otherIds = unitCorrectionIds.filter((id) => id !== componentId);
    setUnitCorrectionIds(correctsUnit ? [...otherIds, componentId] : otherIds);
  }

  async function saveChanges(): Promise<void> {
    if (await commitCycle({ plan, unitCorrectionIds })) {
      closeScreen();
      onSaved?.();
    }
  }

  function declineChanges(): void {
    closeScreen();
    onDeclined?.();
  }

  return (
    <Sheet
      title={title}
      subtitle={formatSubtitle(edits.length, unitCorrectionIds.length > 0)}
      footer={
        <>
          <Button
            title={isSaving ? 'Saving…' : confirmTitle}
            disabled={isSaving || refusalMessage !== undefined}
            onPress={() => void saveChanges()}
          />
          <Button title={cancelTitle} variant="plain" onPress={declineChanges} />
        </>
      }
    >
      {refusalMessage !== undefined && (
        <Banner icon={TriangleAlert} tone="danger" message={refusalMessage} />
      )}
      {closingVialNames.map((itemName) => (
        <Banner
          key={itemName}
          icon={TriangleAlert}
          tone="warning"
          message={`The new name closes your open vial of ${itemName}`}
        />
      ))}
      {edits.map((edit) => (
        <ComponentEditCard
          key={edit.component.id}
          edit={edit}
          shortGap={shortGaps.find(({ componentId }) => componentId === edit.component.id)}
          recentTakenTime={recentTakenTimesByComponentId.get(edit.component.id)}
          startDate={plan.startDate}
          now={now}
          correctsUnit={unitCorrectionIds.includes(edit.component.id)}
          onChangeCorrectsUnit={(correctsUnit) => setCorrectsUnit(edit.component.id, correctsUnit)}
        />
      ))}
    </Sheet>
  );
}

export function PlanPreviewSheet(): ReactElement {
  const request = useScreenRequest(planPreviewRequestAtom);
  return request ? <PlanPreviewContent {...request} /> : <MissingScreen />;
}
