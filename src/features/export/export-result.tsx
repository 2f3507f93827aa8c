import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/plural';
import { formatByteCount } from '@/features/transfer/count-text';
import { FileCard } from '@/features/transfer/file-card';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { useCloseScreen } from '@/ui/use-close-screen';
import type { ExportFile } from '@/workflows/create-export';

interface ExportResultProps {
  file: ExportFile;
  onShare: () => void;
}

export function ExportResult({ file, onShare }: ExportResultProps): ReactElement {
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const protectionText = file.isProtected ? 'With password' : 'No password';

  return (
    <Screen
      header={<StackHeader title="Export" />}
      footer={
        <>
          <Button title="Done" onPress={closeScreen} />
          <Button title="Share again" variant="plain" onPress={onShare} />
        </>
      }
    >
      {file.missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          tone="warning"
          message={`The export leaves out ${formatCount(file.missingPhotoCount, 'photo')} that this phone no longer has.`}
        />
      )}
      <EmptyState
        icon={CircleCheck}
        title="Your export is ready"
        message="Keep it somewhere other than this phone. If you haven’t saved or sent it yet, share it again."
      />
      <FileCard
        name={file.name}
        description={`${protectionText} · ${formatByteCount(file.byteCount, formatter)}`}
        counts={file.counts}
        isChecked
      />
    </Screen>
  );
}
