import { router } from 'expo-router';
import { atom, useAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';

import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import { isSameYear } from '@/domain/formatter';
import { MoodCard } from '@/features/check-ins/mood-card';
import { useInterruptedPickRecovery } from '@/features/photos/use-interrupted-pick-recovery';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';

import { CalendarBanner } from './calendar-banner';
import { CalendarGrid } from './calendar-grid';
import { TodayDoses } from './today-doses';

/** A date in the middle week. Null follows today, across midnight too. */
export const swipedDateAtom = atom<LocalDate | null>(null);

export function CalendarScreen(): ReactElement {
  const now = useNow();
  const today = now.date;
  const formatter = useFormatter();
  const { haptics } = useServices();
  const [swipedDate, setSwipedDate] = useAtom(swipedDateAtom);
  const centerDate = swipedDate ?? today;
  const titleStyle = isSameYear(centerDate, today) ? 'month' : 'shortMonthYear';
  useInterruptedPickRecovery();

  const moveWeeks = useCallback(
    (weekCount: number) => {
      haptics.playSelection();
      setSwipedDate((previousDate) => {
        const date = addDays(previousDate ?? today, weekCount * DAYS_PER_WEEK);
        return date === today ? null : date;
      });
    },
    [haptics, setSwipedDate, today],
  );

  function showToday(): void {
    if (swipedDate === null) {
      router.navigate(`/day/${today}`);
    } else {
      setSwipedDate(null);
    }
  }

  return (
    <Screen
      header={
        <TabHeader title={formatter.formatDate(centerDate, titleStyle)}>
          <Button title="Today" size="medium" variant="surface" onPress={showToday} />
          <IconButton
            icon={Plus}
            label="Add"
            variant="primary"
            onPress={() => router.navigate('/add')}
          />
        </TabHeader>
      }
    >
      <CalendarBanner now={now} />
      <CalendarGrid centerDate={centerDate} now={now} onMoveWeeks={moveWeeks} />
      <TodayDoses now={now} />
      <MoodCard date={today} />
    </Screen>
  );
}
