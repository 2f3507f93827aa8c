import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getCycleSummary } from '@/db/cycle-summary';
import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { useRouteCycle } from '@/features/cycles/use-route-cycle';
import { AfterPaint } from '@/state/after-paint';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { spacing } from '@/ui/tokens';

import { AveragesSection } from './averages-section';
import { DosesCard } from './doses-card';
import { ExtraDosesSection } from './extra-doses-section';
import { PhotosSection } from './photos-section';
import { SideEffectsSection } from './side-effects-section';
import { formatCycleLength } from './summary-text';

function Summary({ cycle }: { cycle: CycleWithDates }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const rangeText = formatter.formatDateRange(getCycleRange(cycle), now.date);
  const summary = useDatabaseQuery(getCycleSummary, cycle, now);
  const pdfButton = (
    <Button
      icon={FileText}
      title="Make a PDF for your clinician"
      variant="tonal"
      style={styles.pdfButton}
      onPress={() => router.navigate(`/summary-pdf/${cycle.id}`)}
    />
  );

  return (
    <Screen header={<StackHeader title="Summary" />} footer={pdfButton}>
      <PageTitle
        title={cycle.name}
        subtitle={`${rangeText} · ${formatCycleLength(cycle, formatter, now.date)}`}
      />
      <DosesCard summary={summary} today={now.date} />
      <ExtraDosesSection components={summary.components} today={now.date} />
      <AveragesSection summary={summary} />
      <AfterPaint>
        {summary.periodRanges.during && <SideEffectsSection summary={summary} period="during" />}
        {summary.sideEffects.after.length > 0 && (
          <SideEffectsSection summary={summary} period="after" />
        )}
        {summary.photos.length > 0 && <PhotosSection summary={summary} />}
      </AfterPaint>
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  const cycle = useRouteCycle();
  return cycle ? <Summary cycle={cycle} /> : <MissingScreen />;
}

const styles = StyleSheet.create({
  // Keeps the title on one line at a width of 320 points.
  pdfButton: { paddingHorizontal: spacing.sm },
});
