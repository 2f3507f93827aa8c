import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { SideEffect } from '@/domain/side-effect';
import { useFormatter } from '@/state/formatter-context';
import type { IconSource } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

import { SeverityBars } from './severity-bars';
import { formatSideEffectSummary } from './side-effect-text';

interface SideEffectRowProps {
  sideEffect: SideEffect;
  today: LocalDate;
  value?: string;
  /** Replaces the severity bars. */
  icon?: IconSource;
}

export function SideEffectRow({
  sideEffect,
  today,
  value,
  icon,
}: SideEffectRowProps): ReactElement {
  const formatter = useFormatter();

  return (
    <ListRow
      icon={icon}
      leading={!icon && <SeverityBars severity={sideEffect.severity} />}
      title={sideEffect.name}
      subtitle={formatSideEffectSummary(sideEffect, formatter, today)}
      value={value}
      onPress={() => router.navigate(`/side-effect?entryId=${sideEffect.id}`)}
    />
  );
}
