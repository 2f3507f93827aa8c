import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import { localDateSchema } from '@/domain/field-schemas';
import { useServices } from '@/services/services-context';

/** Returns the route's `date`, or else the day on which the screen opened, even after midnight. */
export function useRouteDate(): LocalDate {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { clock } = useServices();
  const [openingDate] = useState(() => clock.getNow().date);

  return date === undefined || localDateSchema.validate(date).error ? openingDate : date;
}
