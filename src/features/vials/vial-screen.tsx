import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { listPlannedDoses, listVialDoses } from '@/db/vial-doses';
import { getDatePart, getTimePart, getWallClockTime, type LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/plural';
import { isPastDiscardDate, type VialDetail } from '@/domain/vial';
import { forecastSupply } from '@/domain/vial-supply';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';

import { LevelBar } from './level-bar';
import { NextDraws } from './next-draws';
import { listSupplySentences, listSupplyStats, type Supply } from './supply-text';
import { UnusedVialNotice } from './unused-vial-notice';
import { useNewVial } from './use-new-vial';
import { useRouteVial } from './use-route-vial';
import { formatAge, formatContent, formatSyringeSize } from './vial-text';

const LISTED_DOSE_COUNT = 30;

interface SectionProps {
  vial: VialDetail;
  today: LocalDate;
}

function SupplyCard(supply: Supply): ReactElement {
  const sentences = listSupplySentences(supply);

  return (
    <Card>
      <StatRow stats={listSupplyStats(supply, useFormatter())} />
      <LevelBar vial={supply.vial} />
      {sentences.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {sentences.join(' ')}
        </Text>
      )}
    </Card>
  );
}

function OpenVialSummary({ vial, today }: SectionProps): ReactElement {
  const plannedDoses = useDatabaseQuery(listPlannedDoses, vial, today);

  return (
    <>
      {isPastDiscardDate(vial, today) && (
        <Banner icon={TriangleAlert} tone="warning" message="This vial is past its discard date." />
      )}
      {plannedDoses.length === 0 && <UnusedVialNotice vial={vial} today={today} />}
      <NextDraws vial={vial} plannedDoses={plannedDoses} today={today} />
      <SupplyCard vial={vial} forecast={forecastSupply(vial, plannedDoses)} today={today} />
    </>
  );
}

function VialFacts({ vial, today }: SectionProps): ReactElement {
  const formatter = useFormatter();
  const { id, ingredients, volumeMl, syringeCapacity, discardDate } = vial;
  const facts = [
    { title: 'In the vial when full', value: formatContent(ingredients, formatter) },
    { title: 'Liquid', value: formatter.formatAmount(volumeMl, 'mL') },
    { title: 'Syringe', value: `U-100, ${formatSyringeSize(syringeCapacity, formatter)}` },
    {
      title: 'Discard by',
      value: discardDate === null ? 'Not set' : formatter.formatRelativeDate(discardDate, today),
    },
  ];

  return (
    <RowGroup>
      {facts.map((fact) => (
        <ListRow
          key={fact.title}
          {...fact}
          onPress={() => router.navigate(`/editor/vial?vialId=${id}`)}
        />
      ))}
    </RowGroup>
  );
}

function VialDoses({ vial, today }: SectionProps): ReactElement | null {
  const formatter = useFormatter();
  const doses = useDatabaseQuery(listVialDoses, vial.id);
  const latestDoses = doses.slice(-LISTED_DOSE_COUNT).reverse();
  const countText = formatCount(doses.length, 'dose');

  if (doses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Taken from this vial"
        detail={
          doses.length > LISTED_DOSE_COUNT ? `Last ${LISTED_DOSE_COUNT} of ${countText}` : countText
        }
      />
      <RowGroup>
        {latestDoses.map(({ id, actualAt, amount, unit }) => (
          <ListRow
            key={id}
            title={formatter.formatRelativeDate(getDatePart(actualAt), today)}
            subtitle={formatter.formatTime(getTimePart(getWallClockTime(actualAt)))}
            value={formatter.formatAmount(amount, unit)}
            onPress={() => router.navigate(`/dose/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function VialScreen(): ReactElement {
  const vial = useRouteVial();
  const today = useToday();
  const formatter = useFormatter();
  const openNewVial = useNewVial();

  if (!vial) {
    return <MissingScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          trailing={
            <IconButton
              icon={Ellipsis}
              label="More"
              onPress={() => router.navigate(`/vial-menu/${vial.id}`)}
            />
          }
        />
      }
      footer={
        <Button
          title="Open a new vial"
          variant="tonal"
          onPress={() =>
            openNewVial({ item: vial, onSaved: (vialId) => router.replace(`/vial/${vialId}`) })
          }
        />
      }
    >
      <PageTitle
        title={vial.itemName}
        subtitle={`${formatContent(vial.ingredients, formatter)} vial · ${formatAge(vial, formatter, today)}`}
      />
      {vial.closedAt === null ? (
        <OpenVialSummary vial={vial} today={today} />
      ) : (
        <>
          <Banner
            icon={Info}
            tone="neutral"
            message={`Closed ${formatter.formatInlineDate(getDatePart(vial.closedAt), today)}. Your doses no longer use it.`}
          />
          <SupplyCard vial={vial} forecast={null} today={today} />
        </>
      )}
      <VialFacts vial={vial} today={today} />
      <VialDoses vial={vial} today={today} />
    </Screen>
  );
}
