import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrinterService, PrintJob } from '@/services/printer-service';
import { createTaskQueue } from '@/services/task-queue';
import { waitWithTimeout } from '@/services/timeout';

import { convertToPath } from './file-uri';

const PRINT_TIMEOUT_MS = 60_000;
// The iOS web view runs scripts and loads remote resources unless a policy forbids them.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

// The HTML parser moves these leading elements into the head of the document that follows them.
function buildPreamble(pageMargin: number): string {
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`;
  // Android ignores the `margins` option.
  const style =
    Platform.OS === 'android' ? `<style>@page { margin: ${pageMargin}pt; }</style>` : '';
  return `<!DOCTYPE html>${policy}${style}`;
}

async function printToPdf({ html, pageWidth, pageHeight, pageMargin }: PrintJob): Promise<string> {
  const printResult = printToFileAsync({
    html: buildPreamble(pageMargin) + html,
    width: pageWidth,
    height: pageHeight,
    margins: { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin },
  });
  const { uri } = await waitWithTimeout(printResult, PRINT_TIMEOUT_MS);
  return convertToPath(uri);
}

export function createPrinterAdapter(): PrinterService {
  // Concurrent jobs can hang on Android.
  const enqueueTask = createTaskQueue();
  return { printToPdf: (job) => enqueueTask(() => printToPdf(job)) };
}
