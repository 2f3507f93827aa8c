import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findCheckInOnDate } from '@/db/check-ins';
import { listJournalEntriesOnDate } from '@/db/journal-entries';
import { listMetricEntriesOnDate } from '@/db/metric-entries';
import { listMetricTypes } from '@/db/metric-types';
import { listPhotosOnDate } from '@/db/photos';
import { listSideEffectsIn } from '@/db/side-effects';
import type { LocalDate } from '@/domain/dates';
import type { MetricEntry, MetricType } from '@/domain/metric';
import type { Photo } from '@/domain/photo';
import type { Now } from '@/domain/time';
import { CheckInRow } from '@/features/check-ins/check-in-row';
import { JournalRow } from '@/features/journal/journal-row';
import { EntryRow } from '@/features/log-entries/entry-row';
import { formatMetricValue } from '@/features/metrics/metric-text';
import { UNIT_KIND_ICONS } from '@/features/metrics/unit-kind-style';
import { useMetricUnit } from '@/features/metrics/use-metric-unit';
import { PhotoImage } from '@/features/photos/photo-image';
import { SideEffectRow } from '@/features/side-effects/side-effect-row';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { createThemedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

const THUMBNAIL_SIZE = 36;

function MetricRow({ type, entry }: { type: MetricType; entry: MetricEntry }): ReactElement {
  const formatter = useFormatter();
  const unit = useMetricUnit(type);

  return (
    <ListRow
      icon={UNIT_KIND_ICONS[type.unitKind]}
      title={type.name}
      subtitle={formatMetricValue(entry.valueSI, unit, formatter)}
      onPress={() => router.navigate(`/metric?entryId=${entry.id}`)}
    />
  );
}

function PhotoRow({ photo }: { photo: Photo }): ReactElement {
  const styles = useStyles();

  return (
    <EntryRow
      leading={
        <View style={styles.thumbnail}>
          <PhotoImage photo={photo} fit="cover" />
        </View>
      }
      title="Photo"
      note={photo.note}
      onPress={() => router.navigate(`/photo/${photo.id}`)}
    />
  );
}

/** Everything that was logged on `date` besides doses. */
export function DayEntries({ date, now }: { date: LocalDate; now: Now }): ReactElement | null {
  const metricTypes = useDatabaseQuery(listMetricTypes);
  const metricEntries = useDatabaseQuery(listMetricEntriesOnDate, date);
  const checkIn = useDatabaseQuery(findCheckInOnDate, date);
  const journalEntries = useDatabaseQuery(listJournalEntriesOnDate, date);
  const photos = useDatabaseQuery(listPhotosOnDate, date);
  const sideEffects = useDatabaseQuery(
    listSideEffectsIn,
    { startDate: date, endDate: date },
    { date: now.date, timeZone: now.timeZone },
  );

  const rows = [
    ...(checkIn ? [<CheckInRow key={checkIn.id} checkIn={checkIn} title="Check-in" />] : []),
    ...metricTypes.flatMap((type) =>
      metricEntries
        .filter(({ typeId }) => typeId === type.id)
        .map((entry) => <MetricRow key={entry.id} type={type} entry={entry} />),
    ),
    ...sideEffects.map(({ sideEffect }) => (
      <SideEffectRow key={sideEffect.id} sideEffect={sideEffect} today={now.date} hasIcon />
    )),
    ...journalEntries.map((entry) => (
      <JournalRow key={entry.id} entry={entry} title="Journal" hasIcon />
    )),
    ...photos.map((photo) => <PhotoRow key={photo.id} photo={photo} />),
  ];

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Logged" />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
