import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CycleSummary } from '@/db/cycle-summary';
import { SeverityBars } from '@/features/side-effects/severity-bars';
import { SEVERITY_TITLES } from '@/features/side-effects/side-effect-text';
import { ListRow } from '@/ui/list-row';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

import { EmptyCard } from './empty-card';
import {
  formatGroupDuration,
  groupSideEffects,
  SIDE_EFFECT_TITLES,
  type SideEffectGroup,
  type SideEffectPeriod,
} from './side-effect-groups';

/** Returns "Mild", or "Up to strong" if the entries differ. */
function formatSeverity({ strongestEntry, entries }: SideEffectGroup): string {
  const title = SEVERITY_TITLES[strongestEntry.severity];
  const isUniform = entries.every(({ severity }) => severity === strongestEntry.severity);
  return isUniform ? title : `Up to ${title.toLowerCase()}`;
}

/** Returns "Mild · 14 days". */
function formatSubtitle(group: SideEffectGroup): string {
  const durationText = formatGroupDuration(group.entries);
  return durationText === null
    ? formatSeverity(group)
    : `${formatSeverity(group)} · ${preventLineBreaks(durationText)}`;
}

interface SideEffectsSectionProps {
  summary: CycleSummary;
  period: SideEffectPeriod;
}

export function SideEffectsSection({ summary, period }: SideEffectsSectionProps): ReactElement {
  const groups = groupSideEffects(summary.sideEffects[period]);

  function openEntries({ strongestEntry }: SideEffectGroup): void {
    const query = `period=${period}&entryId=${strongestEntry.id}`;
    router.navigate(`/summary-side-effect/${summary.cycle.id}?${query}`);
  }

  return (
    <>
      <SectionHeader title={SIDE_EFFECT_TITLES[period]} />
      {groups.length === 0 && <EmptyCard message="None logged" />}
      <RowGroup>
        {groups.map((group) => (
          <ListRow
            key={group.strongestEntry.id}
            leading={<SeverityBars severity={group.strongestEntry.severity} />}
            title={group.strongestEntry.name}
            subtitle={formatSubtitle(group)}
            value={group.entries.length === 1 ? 'Once' : `${group.entries.length} times`}
            onPress={() => openEntries(group)}
          />
        ))}
      </RowGroup>
    </>
  );
}
