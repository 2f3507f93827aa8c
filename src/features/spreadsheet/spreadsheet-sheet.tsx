import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';

import {
  countSpreadsheetRows,
  SPREADSHEET_KINDS,
  type SpreadsheetKind,
} from '@/db/spreadsheet-counts';
import { formatCount } from '@/domain/plural';
import { ShareReportButton } from '@/features/report-sharing/share-report-button';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { EmptyState } from '@/ui/empty-state';
import { Footnote } from '@/ui/footnote';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { createCsvFile, type ReportFile } from '@/workflows/report-files';

import { buildSpreadsheet } from './spreadsheet-tables';

const TITLE = 'Export as spreadsheet';

const KIND_TITLES: Record<SpreadsheetKind, string> = {
  doses: 'Doses',
  metrics: 'Metrics',
  checkIns: 'Check-ins',
  sideEffects: 'Side effects',
};

export function SpreadsheetSheet(): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const formatter = useFormatter();
  const rowCounts = useDatabaseQuery(countSpreadsheetRows);
  const [selectedKind, setSelectedKind] = useState(() =>
    SPREADSHEET_KINDS.find((kind) => rowCounts[kind] > 0),
  );

  function createFile(kind: SpreadsheetKind): Promise<ReportFile> {
    const context = { database, formatter, now: services.clock.getNow() };
    const { fileName, content } = buildSpreadsheet(context, kind);
    return createCsvFile(services, fileName, content);
  }

  if (selectedKind === undefined) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon={FileSpreadsheet}
          title="Nothing to export yet"
          message="Plan a cycle or add something to your log, then export it here."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={TITLE}
      subtitle="One CSV file at a time"
      footer={
        <ShareReportButton
          title={`Export ${KIND_TITLES[selectedKind].toLowerCase()}`}
          busyTitle="Making the file…"
          disabled={rowCounts[selectedKind] === 0}
          createFile={() => createFile(selectedKind)}
        />
      }
    >
      <RowGroup role="radiogroup">
        {SPREADSHEET_KINDS.map((kind) => (
          <OptionRow
            key={kind}
            title={KIND_TITLES[kind]}
            subtitle={rowCounts[kind] === 0 ? 'None yet' : formatCount(rowCounts[kind], 'row')}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </RowGroup>
      <Footnote>
        It opens in Excel, Numbers or Sheets, and includes your notes. It isn’t a backup: Planner
        can’t import it.
      </Footnote>
    </Sheet>
  );
}
