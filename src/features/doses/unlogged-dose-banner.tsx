import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { CATCH_UP_DAY_COUNT } from '@/db/dose-queries';
import { getDosesByItemKey } from '@/db/recent-item-doses';
import { addDays, type LocalDate } from '@/domain/dates';
import { getItemKey, type Item } from '@/domain/item';
import { findUnloggedDose } from '@/domain/item-doses';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

import { preventTimeBreak } from './dose-text';

interface UnloggedDoseBannerProps {
  item: Item;
  /** The date of the extra dose. */
  date: LocalDate;
  now: Now;
  onOpenDose: (doseId: string) => void;
}

/** Names the due or missed dose that an extra dose of `item` could duplicate, and opens it. */
export function UnloggedDoseBanner({
  item,
  date,
  now,
  onOpenDose,
}: UnloggedDoseBannerProps): ReactElement | null {
  const formatter = useFormatter();
  const range = { startDate: addDays(date, -CATCH_UP_DAY_COUNT), endDate: date };
  const dosesByItemKey = useDatabaseQuery(getDosesByItemKey, range);
  const dose = findUnloggedDose(dosesByItemKey.get(getItemKey(item)) ?? [], now);

  if (!dose) {
    return null;
  }
  const plannedText = preventTimeBreak(formatter.formatInlineDateTime(dose.scheduledAt, now.date));
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`The dose for ${plannedText} is not logged`}
      action={{ title: 'Log it', onPress: () => onOpenDose(dose.id) }}
    />
  );
}
