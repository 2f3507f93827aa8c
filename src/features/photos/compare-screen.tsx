import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Database } from '@/db/database';
import { findNearestWeight, NEAREST_WEIGHT_DAYS } from '@/db/metric-entries';
import { findOldestPhoto, findPhoto, listPhotos } from '@/db/photos';
import { countDaysBetween } from '@/domain/dates';
import { WEIGHT_TYPE } from '@/domain/metric';
import { getMetricChange } from '@/domain/metric-units';
import type { Photo } from '@/domain/photo';
import { formatCount } from '@/domain/plural';
import { describeChange } from '@/features/metrics/metric-text';
import { useMetricUnit } from '@/features/metrics/use-metric-unit';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { Footnote } from '@/ui/footnote';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { StatRow, type Stat } from '@/ui/stat-row';
import { spacing } from '@/ui/tokens';

import { ComparePane } from './compare-pane';
import { usePhotoChooser } from './photo-chooser-screen';

type PhotoPair = [earlier: Photo, later: Photo];

function sortPair(first: Photo, second: Photo): PhotoPair {
  return first.date <= second.date ? [first, second] : [second, first];
}

/** Pairs the photo with the oldest one, or with the newest if it is itself the oldest. */
function findInitialPair(database: Database, photoId: string): PhotoPair | null {
  const photo = findPhoto(database, photoId);
  const candidates = [findOldestPhoto(database), ...listPhotos(database, 1)];
  const otherPhoto = candidates.find((candidate) => candidate?.id !== photoId);
  return photo && otherPhoto ? sortPair(otherPhoto, photo) : null;
}

interface ComparisonProps {
  pair: PhotoPair;
  onChangePair: (pair: PhotoPair) => void;
}

function Comparison({ pair: [earlier, later], onChangePair }: ComparisonProps): ReactElement {
  const formatter = useFormatter();
  const unit = useMetricUnit(WEIGHT_TYPE);
  const openPhotoChooser = usePhotoChooser();
  const earlierWeight = useDatabaseQuery(findNearestWeight, earlier.date);
  const laterWeight = useDatabaseQuery(findNearestWeight, later.date);

  const dayCount = countDaysBetween(earlier.date, later.date);
  const stats: Stat[] = [{ value: formatCount(dayCount, 'day'), caption: 'apart' }];
  // One entry that is the nearest to both photos says nothing about a change.
  const hasWeightChange = earlierWeight && laterWeight && earlierWeight.date !== laterWeight.date;
  if (hasWeightChange) {
    const change = getMetricChange(earlierWeight.value, laterWeight.value, unit);
    stats.push({ value: describeChange(change, unit, formatter), caption: 'in weight' });
  }

  return (
    <Screen header={<StackHeader leading="close" title="Compare" />}>
      <Card>
        <StatRow stats={stats} />
      </Card>
      <View style={styles.panes}>
        <ComparePane
          photo={earlier}
          weight={earlierWeight}
          unit={unit}
          onChange={() =>
            openPhotoChooser({
              disabledPhotoId: later.id,
              onSelect: (photo) => onChangePair(sortPair(photo, later)),
            })
          }
        />
        <ComparePane
          photo={later}
          weight={laterWeight}
          unit={unit}
          onChange={() =>
            openPhotoChooser({
              disabledPhotoId: earlier.id,
              onSelect: (photo) => onChangePair(sortPair(earlier, photo)),
            })
          }
        />
      </View>
      {!hasWeightChange && dayCount > 0 && (
        <Footnote>
          The weight change shows when each photo has its own weight entry within{' '}
          {NEAREST_WEIGHT_DAYS} days.
        </Footnote>
      )}
    </Screen>
  );
}

export function CompareScreen(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const database = useDatabase();
  const [pair, setPair] = useState(() => findInitialPair(database, photoId));
  return pair ? <Comparison pair={pair} onChangePair={setPair} /> : <MissingScreen />;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.sm },
});
