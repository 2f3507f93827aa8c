import type { ReactElement } from 'react';

import type { ImportPreview } from '@/domain/import-preview';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

import { describeDoseNotice } from './import-text';
import { PlanNoticeCard } from './plan-notice-card';

export function MergeNotices({ preview }: { preview: ImportPreview }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { doseNotices, planNotices } = preview;

  return (
    <>
      {doseNotices.length > 0 && <SectionHeader title="Doses logged differently" />}
      <RowGroup>
        {doseNotices.map((notice, index) => (
          <ListRow key={index} {...describeDoseNotice(notice, formatter, today)} />
        ))}
      </RowGroup>
      {planNotices.length > 0 && <SectionHeader title="Your plans after Merge" />}
      {planNotices.map((notice) => (
        <PlanNoticeCard key={notice.itemKey} notice={notice} />
      ))}
    </>
  );
}
