import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CycleSummary } from '@/db/cycle-summary';
import { getDayNumber } from '@/domain/cycle';
import { PhotoImage } from '@/features/photos/photo-image';
import { useFormatter } from '@/state/formatter-context';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { formatPhotosTitle } from './summary-text';

export function PhotosSection({ summary }: { summary: CycleSummary }): ReactElement {
  const { cycle, photos } = summary;
  const styles = useStyles();
  const formatter = useFormatter();

  return (
    <>
      <SectionHeader title={formatPhotosTitle(photos.length)} />
      <View style={styles.row}>
        {photos.map((photo) => {
          const dateText = formatter.formatDate(photo.date, 'monthDayYear');
          return (
            <Touchable
              key={photo.id}
              label={`Photo, ${dateText}`}
              style={styles.card}
              onPress={() => router.navigate(`/photo/${photo.id}`)}
            >
              <View style={styles.frame}>
                <PhotoImage photo={photo} fit="cover" />
              </View>
              <View style={styles.caption}>
                <Text variant="bodyStrong">Day {getDayNumber(cycle.startDate, photo.date)}</Text>
                <Text variant="secondary" color="textSecondary">
                  {dateText}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  card: {
    flex: 1,
    maxWidth: '50%',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  frame: { aspectRatio: 4 / 5, backgroundColor: colors.surfaceMuted },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
