import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';

import { FailureBanner } from '@/features/transfer/failure-banner';
import { DiskFullError } from '@/services/file-system-service';
import { useServices } from '@/services/services-context';
import { waitForPaint } from '@/state/wait-for-paint';
import { BusyButton } from '@/ui/busy-button';
import { Button } from '@/ui/button';
import { useFocusCheck } from '@/ui/use-focus-check';
import { logError } from '@/workflows/log-error';
import { discardReportFile, shareReportFile, type ReportFile } from '@/workflows/report-files';

const DISK_FULL_MESSAGE = 'Not enough space for the file. Free up some storage and try again.';
const FAILURE_MESSAGE = 'The file couldn’t be made or shared. Try again.';

interface ShareReportButtonProps {
  title: string;
  busyTitle: string;
  disabled?: boolean;
  createFile: () => Promise<ReportFile>;
}

/** Creates a file and opens the share sheet, unless the user has left the screen by then. */
export function ShareReportButton(props: ShareReportButtonProps): ReactElement {
  const { title, busyTitle, disabled, createFile } = props;
  const services = useServices();
  const hasFocus = useFocusCheck();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // The second tap of a double tap arrives before `isBusy` is rendered.
  const isRunningRef = useRef(false);

  async function createAndShareFile(): Promise<void> {
    await waitForPaint();
    const file = await createFile();
    if (hasFocus()) {
      await shareReportFile(services, file);
    } else {
      await discardReportFile(services, file);
    }
  }

  function showFailure(error: unknown): void {
    if (error instanceof DiskFullError) {
      setErrorMessage(DISK_FULL_MESSAGE);
    } else {
      logError('Sharing a report failed.', error);
      setErrorMessage(FAILURE_MESSAGE);
    }
  }

  async function shareReport(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    await createAndShareFile().catch(showFailure);
    isRunningRef.current = false;
    setIsBusy(false);
  }

  if (isBusy) {
    return <BusyButton title={busyTitle} />;
  }
  return (
    <>
      {errorMessage !== undefined && <FailureBanner message={errorMessage} />}
      <Button icon={Share} title={title} disabled={disabled} onPress={() => void shareReport()} />
    </>
  );
}
