import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import { isJsonEqual } from '@/domain/equality';
import type { SideEffect } from '@/domain/side-effect';
import { ENTRY_KINDS } from '@/features/log-entries/entry-kinds';
import { useFormatter } from '@/state/formatter-context';
import { ListRow } from '@/ui/list-row';

import { SeverityBars } from './severity-bars';
import { formatSideEffectSummary } from './side-effect-text';

interface SideEffectRowProps {
  sideEffect: SideEffect;
  today: LocalDate;
  value?: string;
  /** The icon replaces the severity bars. */
  hasIcon?: boolean;
}

function SideEffectRowContent({
  sideEffect,
  today,
  value,
  hasIcon,
}: SideEffectRowProps): ReactElement {
  const formatter = useFormatter();

  return (
    <ListRow
      icon={hasIcon ? ENTRY_KINDS.sideEffect.icon : undefined}
      leading={!hasIcon && <SeverityBars severity={sideEffect.severity} />}
      title={sideEffect.name}
      subtitle={formatSideEffectSummary(sideEffect, formatter, today)}
      value={value}
      onPress={() => router.navigate(`/side-effect?entryId=${sideEffect.id}`)}
    />
  );
}

export const SideEffectRow = memo(SideEffectRowContent, isJsonEqual);
