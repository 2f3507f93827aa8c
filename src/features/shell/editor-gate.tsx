import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';

import { isPurchaseRequired } from '@/domain/entitlement';
import { Paywall } from '@/features/purchase/paywall';
import { useServices } from '@/services/services-context';
import { entitlementAtom } from '@/state/runtime-atoms';

interface EditorRoute {
  /** The route's file, relative to its nearest `_layout.tsx` and without the extension. */
  name: string;
  /** With this parameter the route shows an existing record, so it opens without a purchase. */
  idParameter?: string;
}

/** The routes that only create or edit. `runGuardedWrite` refuses the writes of all others. */
const EDITOR_ROUTES: EditorRoute[] = [
  { name: '(modals)/journal', idParameter: 'entryId' },
  { name: '(sheets)/add' },
  { name: '(sheets)/add-photo' },
  { name: '(sheets)/check-in', idParameter: 'entryId' },
  { name: '(sheets)/custom-metric', idParameter: 'entryId' },
  { name: '(sheets)/extend/[cycleId]' },
  { name: '(sheets)/extra-dose' },
  { name: '(sheets)/metric', idParameter: 'entryId' },
  { name: '(sheets)/pause/[cycleId]' },
  { name: '(sheets)/plan-preview' },
  { name: '(sheets)/reschedule/[doseId]' },
  { name: '(sheets)/resume/[cycleId]' },
  { name: '(sheets)/side-effect', idParameter: 'entryId' },
  { name: '(sheets)/site' },
  { name: '(sheets)/taken-time/[doseId]' },
  // In `(modals)/editor`:
  { name: 'blend', idParameter: 'blendId' },
  { name: 'cycle' },
  { name: 'item' },
  { name: 'vial' },
];

interface EditorGateProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

function isEditorRoute({ name, params = {} }: EditorGateProps['route']): boolean {
  const editorRoute = EDITOR_ROUTES.find((candidate) => candidate.name === name);
  if (editorRoute === undefined) {
    return false;
  }
  return editorRoute.idParameter === undefined || !(editorRoute.idParameter in params);
}

/**
 * Shows the paywall instead of an editor that opens after the trial, and the editor after a
 * purchase. It decides once, so a form that is open when the trial ends keeps its input.
 */
export function EditorGate({ route, children }: EditorGateProps): ReactElement {
  const store = useStore();
  const { clock } = useServices();
  const [isBlocked, setIsBlocked] = useState(
    () => isEditorRoute(route) && isPurchaseRequired(store.get(entitlementAtom), clock.getNow()),
  );

  return isBlocked ? <Paywall onContinue={() => setIsBlocked(false)} /> : children;
}
