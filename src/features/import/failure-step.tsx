import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { IconSource } from '@/ui/icon';
import type { TransferFailure } from '@/workflows/transfer-task';

import { ImportFrame } from './import-frame';
import type { ImportFlow } from './use-import-flow';

interface FailureText {
  icon: IconSource;
  title: string;
  message: string;
}

const FAILURE_TEXTS: Partial<Record<TransferFailure, FailureText>> = {
  notAnExport: {
    icon: FileQuestionMark,
    title: 'Not a Planner export',
    message: 'Choose the .zip file that Export made. Its name starts with “planner”.',
  },
  damaged: {
    icon: FileX,
    title: 'This file is damaged',
    message: 'Part of it is missing or was changed. Copy it over again, or make a new export.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Made by a newer version',
    message: 'Update Planner on this phone, then choose the file again.',
  },
  tooLarge: {
    icon: FileX,
    title: 'This file is too large',
    message: 'An export holds up to 4 GB, of which 100 MB can be records. Choose another file.',
  },
  diskFull: {
    icon: HardDrive,
    title: 'Not enough space',
    message:
      'Importing needs about twice the size of the file. Free up some storage and try again.',
  },
};

const UNEXPECTED_FAILURE_TEXT: FailureText = {
  icon: CircleAlert,
  title: 'The import didn’t finish',
  message: 'Check that this phone has free storage, then choose the file again.',
};

interface FailureStepProps {
  flow: ImportFlow;
  failure: TransferFailure;
}

export function FailureStep({ flow, failure }: FailureStepProps): ReactElement {
  return (
    <ImportFrame flow={flow} footer={<Button title="Choose a file" onPress={flow.chooseFile} />}>
      <EmptyState {...(FAILURE_TEXTS[failure] ?? UNEXPECTED_FAILURE_TEXT)} />
      <Banner icon={ShieldCheck} tone="neutral" message="Nothing on this phone was changed." />
    </ImportFrame>
  );
}
