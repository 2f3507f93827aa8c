import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { FileCard } from '@/features/transfer/file-card';
import { EmptyState } from '@/ui/empty-state';

import { FailureStep } from './failure-step';
import { ImportFrame } from './import-frame';
import { PasswordStep } from './password-step';
import { PreviewStep } from './preview-step';
import { ResultStep } from './result-step';
import { StartStep } from './start-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { state } = flow;

  switch (state.step) {
    case 'start':
      return <StartStep flow={flow} />;
    case 'checking':
      return (
        <ImportFrame flow={flow}>
          <FileCard name={state.document.name} description="Nothing changes until you confirm" />
          <EmptyState
            icon={ListChecks}
            title="Opening your file"
            message="Next you’ll see what it holds."
          />
        </ImportFrame>
      );
    case 'password':
      return (
        <PasswordStep
          flow={flow}
          document={state.document}
          rejectedPassword={state.rejectedPassword}
        />
      );
    case 'preview':
      return <PreviewStep flow={flow} staged={state.staged} />;
    case 'done':
      return <ResultStep flow={flow} summary={state.summary} hasReminders={state.hasReminders} />;
    case 'failed':
      return <FailureStep flow={flow} failure={state.failure} />;
  }
}
