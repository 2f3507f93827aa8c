import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactElement } from 'react';

import type { CheckIn } from '@/domain/check-in';
import { isJsonEqual } from '@/domain/equality';
import type { Formatter } from '@/domain/formatter';
import { EntryRow } from '@/features/log-entries/entry-row';
import { useFormatter } from '@/state/formatter-context';
import { IconTile } from '@/ui/icon-tile';

import { formatHours, MOOD_ICONS, MOOD_TITLES, SLEEP_QUALITY_TITLES } from './check-in-text';

/** Returns "Poor sleep, 6.5 h", "Poor sleep" or "6.5 h of sleep". */
function formatSleep({ sleepHours, sleepQuality }: CheckIn, formatter: Formatter): string | null {
  const hoursText = sleepHours === null ? null : formatHours(sleepHours, formatter);
  if (sleepQuality === null) {
    return hoursText && `${hoursText} of sleep`;
  }
  return [`${SLEEP_QUALITY_TITLES[sleepQuality]} sleep`, hoursText].filter(Boolean).join(', ');
}

/** Returns "Good mood · Poor sleep, 6.5 h". */
function formatSummary(checkIn: CheckIn, formatter: Formatter): string {
  const moodText = checkIn.mood === null ? null : `${MOOD_TITLES[checkIn.mood]} mood`;
  return [moodText, formatSleep(checkIn, formatter)].filter(Boolean).join(' · ');
}

function CheckInRowContent({ checkIn, title }: { checkIn: CheckIn; title: string }): ReactElement {
  const formatter = useFormatter();

  return (
    <EntryRow
      leading={<IconTile icon={checkIn.mood === null ? Moon : MOOD_ICONS[checkIn.mood]} />}
      title={title}
      summary={formatSummary(checkIn, formatter)}
      note={checkIn.note}
      onPress={() => router.navigate(`/check-in?entryId=${checkIn.id}`)}
    />
  );
}

export const CheckInRow = memo(CheckInRowContent, isJsonEqual);
