import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';

import { listUnfinishedComponents } from '@/db/components';
import { findEndingCycle } from '@/db/cycle-queries';
import { findResumablePause } from '@/domain/pause';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { BannerProps } from '@/ui/banner';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

export function useEndingBanner(now: Now): BannerProps | null {
  const formatter = useFormatter();
  const cycle = useDatabaseQuery(findEndingCycle, now.date);

  if (!cycle?.lastDoseDate) {
    return null;
  }
  const dateText = formatter.formatInlineDate(cycle.lastDoseDate, now.date);
  return {
    icon: Flag,
    message: `Last dose of ${cycle.name}: ${preventLineBreaks(dateText)}`,
    action: {
      title: 'Extend',
      onPress: () => router.navigate(`/extend/${cycle.id}`),
    },
  };
}

export function usePauseBanner(now: Now): BannerProps | null {
  const formatter = useFormatter();
  const pausedComponents = useDatabaseQuery(listUnfinishedComponents, now.date).flatMap(
    ({ component }) => {
      const pause = findResumablePause(component, now);
      return pause && pause.startDate <= now.date ? { ...component, endDate: pause.endDate } : [];
    },
  );

  const [first] = pausedComponents;
  if (!first) {
    return null;
  }
  const itemCount = pausedComponents.filter(
    ({ cycleId, endDate }) => cycleId === first.cycleId && endDate === first.endDate,
  ).length;
  const subject = itemCount === 1 ? first.itemName : `${itemCount} items`;
  return {
    icon: Pause,
    message: `${subject} paused through ${formatter.formatDate(first.endDate, 'monthDay')}`,
    action: { title: 'Resume', onPress: () => router.navigate(`/resume/${first.cycleId}`) },
  };
}
