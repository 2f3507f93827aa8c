import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import type { CheckIn } from '@/domain/check-in';
import type { Formatter } from '@/domain/formatter';
import { EntryRow } from '@/features/log-entries/entry-row';
import { useFormatter } from '@/state/formatter-context';
import { IconTile } from '@/ui/icon-tile';

import { formatHours, MOOD_ICONS, MOOD_TITLES, SLEEP_QUALITY_TITLES } from './check-in-text';

/** Returns "Good mood · Sleep 7.5 h, okay". */
function formatSummary({ mood, sleepHours, sleepQuality }: CheckIn, formatter: Formatter): string {
  const sleepParts = [
    sleepHours !== null && formatHours(sleepHours, formatter),
    sleepQuality !== null && SLEEP_QUALITY_TITLES[sleepQuality].toLowerCase(),
  ].filter(Boolean);
  const parts = [
    mood !== null && `${MOOD_TITLES[mood]} mood`,
    sleepParts.length > 0 && `Sleep ${sleepParts.join(', ')}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function CheckInRow({ checkIn, title }: { checkIn: CheckIn; title: string }): ReactElement {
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
