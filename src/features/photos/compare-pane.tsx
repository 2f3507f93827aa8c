import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricUnit } from '@/domain/metric-units';
import type { Photo } from '@/domain/photo';
import type { TrendPoint } from '@/domain/trend';
import { formatMetricValue } from '@/features/metrics/metric-text';
import { useFormatter } from '@/state/formatter-context';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { PhotoImage } from './photo-image';

const NOTE_LINE_COUNT = 3;

interface ComparePaneProps {
  photo: Photo;
  /** The nearest weight entry, in kilograms. */
  weight?: TrendPoint;
  unit: MetricUnit;
  onChange: () => void;
}

export function ComparePane({ photo, weight, unit, onChange }: ComparePaneProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const dateText = formatter.formatDate(photo.date, 'monthDayYear');

  return (
    <View style={styles.pane}>
      <View accessible role="img" aria-label={`Photo of ${dateText}`} style={styles.frame}>
        <PhotoImage photo={photo} fit={photo.height > photo.width ? 'cover' : 'contain'} />
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong">{dateText}</Text>
        {weight && (
          <Text variant="secondary" color="textSecondary">
            {formatMetricValue(weight.value, unit, formatter)}
            {weight.date !== photo.date && ` on ${formatter.formatDate(weight.date, 'monthDay')}`}
          </Text>
        )}
        {photo.note !== null && (
          <Text variant="secondary" numberOfLines={NOTE_LINE_COUNT}>
            {photo.note}
          </Text>
        )}
      </View>
      <Button
        title="Change"
        label={`Change the photo of ${dateText}`}
        size="medium"
        variant="tonal"
        style={styles.button}
        onPress={onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  frame: { aspectRatio: 3 / 5, backgroundColor: colors.surfaceMuted },
  caption: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  button: { margin: spacing.md, marginTop: 0 },
}));
