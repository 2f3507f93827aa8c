import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPrinterAdapter } from './printer-adapter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/a.pdf' })),
}));

const JOB = { html: '<p>Summary</p>', pageWidth: 595, pageHeight: 842, pageMargin: 36 };

function getPrintOptions() {
  return jest.mocked(printToFileAsync).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  Platform.OS = 'ios';
});

afterEach(() => {
  jest.useRealTimers();
});

it('passes the page size and margins', async () => {
  await createPrinterAdapter().printToPdf(JOB);

  expect(getPrintOptions()).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('sets the margin in CSS on Android', async () => {
  Platform.OS = 'android';

  await createPrinterAdapter().printToPdf(JOB);

  expect(getPrintOptions().html).toContain('@page { margin: 36pt; }');
});

it('allows only inline styles and data images', async () => {
  await createPrinterAdapter().printToPdf(JOB);

  expect(getPrintOptions().html).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`,
  );
});

it('starts no job while another is running', async () => {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
  const printer = createPrinterAdapter();

  printer.printToPdf(JOB);
  printer.printToPdf(JOB);
  await jest.advanceTimersByTimeAsync(59_000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

it('continues with the next job after one times out', async () => {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
  const printer = createPrinterAdapter();

  const results = Promise.allSettled([printer.printToPdf(JOB), printer.printToPdf(JOB)]);
  await jest.advanceTimersByTimeAsync(60_000);

  await expect(results).resolves.toEqual([
    { status: 'rejected', reason: new Error('Operation timed out after 60000 ms.') },
    { status: 'fulfilled', value: '/cache/Print/a.pdf' },
  ]);
});
