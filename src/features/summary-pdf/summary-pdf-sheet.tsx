import { useState, type ReactElement } from 'react';

import { listFirstAndLastPhotos } from '@/db/cycle-summary';
import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { useRouteCycle } from '@/features/cycles/use-route-cycle';
import { ShareReportButton } from '@/features/report-sharing/share-report-button';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Footnote } from '@/ui/footnote';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { createPdfFile, type ReportFile } from '@/workflows/report-files';

import { buildPrintJob } from './print-job';

function PdfOptionsSheet({ cycle }: { cycle: CycleWithDates }): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const formatter = useFormatter();
  const photos = useDatabaseQuery(listFirstAndLastPhotos, getCycleRange(cycle));
  const photoDateTexts = photos.map(({ date }) => formatter.formatDate(date, 'monthDay'));
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(false);

  async function createFile(): Promise<ReportFile> {
    const now = services.clock.getNow();
    const context = { database, fileSystem: services.fileSystem, formatter, now };
    const job = await buildPrintJob(context, cycle, { includesPhotos, includesNotes });
    return createPdfFile(services, `planner-summary-${now.date}.pdf`, job);
  }

  return (
    <Sheet
      title="Make a PDF"
      subtitle="Summary, plan and dose list"
      footer={
        <ShareReportButton title="Share PDF" busyTitle="Making the PDF…" createFile={createFile} />
      }
    >
      <RowGroup>
        {photos.length > 0 && (
          <SwitchRow
            title="Include photos"
            subtitle={`From ${photoDateTexts.join(' and ')}`}
            value={includesPhotos}
            onChange={setIncludesPhotos}
          />
        )}
        <SwitchRow
          title="Include notes"
          subtitle="On this cycle, its doses and side effects. Never your journal."
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      </RowGroup>
      <Footnote>The PDF is made on this phone. Anyone who gets the file can read it.</Footnote>
    </Sheet>
  );
}

export function SummaryPdfSheet(): ReactElement {
  const cycle = useRouteCycle();
  return cycle ? <PdfOptionsSheet cycle={cycle} /> : <MissingScreen />;
}
