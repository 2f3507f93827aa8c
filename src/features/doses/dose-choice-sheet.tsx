import { atom } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { LocalDateTime } from '@/domain/dates';
import type { DoseWithVial } from '@/domain/dose';
import { formatDuration } from '@/domain/duration';
import { groupByKey } from '@/domain/group-by';
import { countMinutesUntil, type Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useScreenRequest } from '@/state/screen-request';
import { useNow } from '@/state/use-now';
import { Banner } from '@/ui/banner';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseWithAction } from '@/ui/use-close-with-action';

import { formatItemAndAmount } from './dose-text';

interface DoseChoiceRequest {
  /** In time order. The doses at one time form one choice. */
  doses: DoseWithVial[];
  warnings: string[];
  /** Runs after the sheet has closed. */
  onSelect: (doses: DoseWithVial[]) => void;
}

export const doseChoiceRequestAtom = atom<DoseChoiceRequest | null>(null);

function formatTimeUntil(minuteCount: number): string {
  if (minuteCount === 0) {
    return 'Due now';
  }
  const durationText = formatDuration(Math.abs(minuteCount));
  return minuteCount > 0 ? `Due in ${durationText}` : `Due ${durationText} ago`;
}

interface ChoiceRowProps {
  scheduledAt: LocalDateTime;
  doses: DoseWithVial[];
  now: Now;
  onPress: () => void;
}

function ChoiceRow({ scheduledAt, doses, now, onPress }: ChoiceRowProps): ReactElement {
  const formatter = useFormatter();
  const minuteCount = countMinutesUntil(scheduledAt, now);
  const doseLines = doses.map((dose) => formatItemAndAmount(dose, formatter));

  return (
    <ListRow
      icon={minuteCount > 0 ? Clock : ClockAlert}
      title={formatter.formatRelativeDateTime(scheduledAt, now.date)}
      subtitle={[...doseLines, formatTimeUntil(minuteCount)].join('\n')}
      onPress={onPress}
    />
  );
}

export function DoseChoiceSheet(): ReactElement {
  const request = useScreenRequest(doseChoiceRequestAtom);
  const now = useNow();
  const closeWithAction = useCloseWithAction();

  if (request === null) {
    return <MissingScreen />;
  }
  const { doses, warnings, onSelect } = request;

  return (
    <Sheet title="Which did you take?" subtitle="An earlier dose is not logged.">
      {warnings.map((warning) => (
        <Banner key={warning} icon={TriangleAlert} tone="warning" message={warning} />
      ))}
      <RowGroup>
        {[...groupByKey(doses, (dose) => dose.scheduledAt)].map(([scheduledAt, group]) => (
          <ChoiceRow
            key={scheduledAt}
            scheduledAt={scheduledAt}
            doses={group}
            now={now}
            onPress={() => closeWithAction(() => onSelect(group))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
