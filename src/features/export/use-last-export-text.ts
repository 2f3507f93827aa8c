import { getDatePart } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { useSettings } from '@/state/use-settings';

export function useLastExportText(): string {
  const formatter = useFormatter();
  const today = useToday();
  const { lastExportedAt } = useSettings();

  return lastExportedAt === null
    ? 'No export yet'
    : `Last export ${formatter.formatUnambiguousDate(getDatePart(lastExportedAt), today, 'monthDay')}`;
}
