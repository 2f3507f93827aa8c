import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { countStoredTables } from '@/db/all-tables';
import { getArchiveFileName } from '@/domain/archive-layout';
import { FailureBanner } from '@/features/transfer/failure-banner';
import { FileCard } from '@/features/transfer/file-card';
import { ProgressFooter } from '@/features/transfer/progress-footer';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { FormScreen } from '@/ui/form-screen';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { StackHeader } from '@/ui/screen-header';
import type { TransferFailure } from '@/workflows/transfer-task';

import { ExportResult } from './export-result';
import { ProtectionFields, protectionSchema, type ProtectionValues } from './protection-fields';
import { useExportFlow } from './use-export-flow';

function describeFailure(failure: TransferFailure): string {
  switch (failure) {
    case 'diskFull':
      return 'Not enough space for the export. Free up some storage and try again.';
    case 'tooLarge':
      return `Too large to export. A file holds ${preventLineBreaks('4 GB')}, of which ${preventLineBreaks('100 MB')} can be records. Delete some photos or old cycles and try again.`;
    default:
      return 'The export didn’t finish. Your log is unchanged. Try again.';
  }
}

const ContentsCard = memo(function ContentsCard({
  control,
}: {
  control: Control<ProtectionValues, unknown, ProtectionValues>;
}): ReactElement {
  const today = useToday();
  const counts = useDatabaseQuery(countStoredTables);
  // On a small phone, the password fields need the room that the counts take.
  const showsCounts = !useWatch({ control, name: 'isProtected' });

  return (
    <FileCard
      name={getArchiveFileName(today)}
      description="Everything, in one file"
      counts={showsCounts ? counts : undefined}
    />
  );
});

export function ExportScreen(): ReactElement {
  const { progress, file, failure, startExport, shareAgain, cancelExport } = useExportFlow();
  const form = useSchemaForm<ProtectionValues, ProtectionValues>(protectionSchema, {
    isProtected: false,
    password: '',
    repeatedPassword: '',
  });

  function submitForm(): void {
    void form.handleSubmit(({ isProtected, password }) => {
      Keyboard.dismiss();
      startExport(isProtected ? password : undefined);
    })();
  }

  if (file !== null) {
    return <ExportResult file={file} onShare={() => shareAgain(file)} />;
  }
  return (
    <FormScreen
      header={<StackHeader title="Export" />}
      footer={
        progress ? (
          <ProgressFooter progress={progress} onCancel={cancelExport} />
        ) : (
          <>
            {failure && <FailureBanner message={describeFailure(failure)} />}
            <Button title="Export" icon={Share} onPress={submitForm} />
          </>
        )
      }
    >
      <ContentsCard control={form.control} />
      {progress === null && <ProtectionFields form={form} onSubmit={submitForm} />}
      <Footnote>
        Your log isn’t in your phone’s own backups. An export is your only backup, and the way to
        move to a new phone.
      </Footnote>
    </FormScreen>
  );
}
