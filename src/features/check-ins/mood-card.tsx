import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { findCheckInOnDate, saveCheckIn } from '@/db/check-ins';
import type { CheckIn } from '@/domain/check-in';
import type { LocalDate } from '@/domain/dates';
import { isJsonEqual } from '@/domain/equality';
import { RATINGS, type Rating } from '@/domain/rating';
import { useServices } from '@/services/services-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { MOOD_ICONS, MOOD_TITLES } from './check-in-text';

const MOOD_ICON_SIZE = 28;

const MoodOptions = memo(function MoodOptions({
  date,
  checkIn,
}: {
  date: LocalDate;
  checkIn: CheckIn | undefined;
}): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const writeCheckIn = useDatabaseMutation(saveCheckIn, { successMessage: 'Mood saved' });

  function selectMood(mood: Rating): void {
    if (checkIn?.mood === mood) {
      router.navigate(`/check-in?entryId=${checkIn.id}`);
    } else if (writeCheckIn({ date, mood }).isSuccess) {
      haptics.playSelection();
    }
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">Mood</Text>
        {checkIn?.mood && (
          <Text variant="secondary" color="textSecondary">
            {MOOD_TITLES[checkIn.mood]}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label="Mood today" style={styles.options}>
        {RATINGS.map((mood) => {
          const isSelected = mood === checkIn?.mood;
          return (
            <Touchable
              key={mood}
              role="radio"
              label={`Mood today: ${MOOD_TITLES[mood]}`}
              accessibilityHint={isSelected ? 'Opens the check-in' : undefined}
              aria-checked={isSelected}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => selectMood(mood)}
            >
              <Icon
                source={MOOD_ICONS[mood]}
                color={isSelected ? 'onAccent' : 'textSecondary'}
                size={MOOD_ICON_SIZE}
                strokeWidth={1.75}
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}, isJsonEqual);

/** Logs the mood of `date` in one tap. The selected mood opens the whole check-in. */
export function MoodCard({ date }: { date: LocalDate }): ReactElement {
  const checkIn = useDatabaseQuery(findCheckInOnDate, date);
  return <MoodOptions date={date} checkIn={checkIn} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  options: { flexDirection: 'row' },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
