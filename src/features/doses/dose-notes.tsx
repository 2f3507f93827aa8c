import type { ReactElement } from 'react';

import type { DoseWithVial } from '@/domain/dose';
import { SITE_NAMES } from '@/domain/site';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';

import { preventTimeBreak } from './dose-text';
import { listDoseWarnings } from './dose-warnings';

/** The lines under a dose that say what is unusual about it, and its site. */
export function DoseNotes({ dose, now }: { dose: DoseWithVial; now: Now }): ReactElement {
  const formatter = useFormatter();

  return (
    <>
      {listDoseWarnings(dose, formatter, now).map((warning) => (
        <Text key={warning} variant="secondary" color="warning">
          {preventTimeBreak(warning)}
        </Text>
      ))}
      {dose.originalDose && (
        <Text variant="secondary" color="textSecondary">
          Moved from {formatter.formatInlineDateTime(dose.originalDose.scheduledAt, now.date)}
        </Text>
      )}
      {dose.origin === 'unplanned' && (
        <Text variant="secondary" color="textSecondary">
          Extra dose
        </Text>
      )}
      {dose.site !== null && (
        <Text variant="secondary" color="textSecondary">
          {SITE_NAMES[dose.site]}
        </Text>
      )}
      {dose.note !== null && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {dose.note}
        </Text>
      )}
    </>
  );
}
