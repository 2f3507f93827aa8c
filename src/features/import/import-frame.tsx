import type { ReactElement, ReactNode } from 'react';

import { ProgressFooter } from '@/features/transfer/progress-footer';
import { FormScreen } from '@/ui/form-screen';
import { StackHeader } from '@/ui/screen-header';

import type { ImportFlow } from './use-import-flow';

interface ImportFrameProps {
  flow: ImportFlow;
  /** The progress of a running task replaces it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportFrame({ flow, footer, children }: ImportFrameProps): ReactElement {
  const { progress, cancelTask } = flow;

  return (
    <FormScreen
      header={<StackHeader title="Import" />}
      footer={progress ? <ProgressFooter progress={progress} onCancel={cancelTask} /> : footer}
    >
      {children}
    </FormScreen>
  );
}
