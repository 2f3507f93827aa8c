import { atom } from 'jotai';

import type { NamedComponent } from '@/domain/component';
import type { LocalDate } from '@/domain/dates';
import { useOpenWithRequest } from '@/state/screen-request';

/** A component in the editor. A new one has no amount, because the app never suggests one. */
export type ComponentDraft = Omit<NamedComponent, 'amount'> & { amount: number | null };

export interface ComponentEditorRequest {
  draft: ComponentDraft;
  /** The start date in the cycle's editor, which may not be saved yet. */
  startDate: LocalDate;
  onSubmit: (component: NamedComponent) => void;
  onRemove?: (componentId: string) => void;
}

export const componentEditorRequestAtom = atom<ComponentEditorRequest | null>(null);

export function useComponentEditor(): (request: ComponentEditorRequest) => void {
  return useOpenWithRequest(componentEditorRequestAtom, '/editor/component');
}
