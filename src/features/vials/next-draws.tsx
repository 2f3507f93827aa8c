import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import { getRemainingMl, listNextDoses, type PlannedDose } from '@/domain/vial-supply';
import { useFormatter } from '@/state/formatter-context';

import { DrawCard, type DrawSource } from './draw-card';

interface NextDrawsProps {
  vial: DrawSource;
  plannedDoses: PlannedDose[];
  today: LocalDate;
}

/** Converts the next dose of each component that has the vial's item. */
export function NextDraws({ vial, plannedDoses, today }: NextDrawsProps): ReactElement {
  const formatter = useFormatter();
  const nextDoses = listNextDoses(plannedDoses);
  const remainingMl = getRemainingMl(vial);
  // An empty vial, or one of unknown level, has the same message for every dose.
  const shownDoses = remainingMl === null || remainingMl === 0 ? nextDoses.slice(0, 1) : nextDoses;

  return (
    <>
      {shownDoses.map((dose) => (
        <DrawCard
          key={dose.componentId}
          vial={vial}
          dose={dose}
          dateText={formatter.formatRelativeDateTime(dose.scheduledAt, today)}
        />
      ))}
    </>
  );
}
