import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { RATINGS, type Rating } from '@/domain/rating';
import { useServices } from '@/services/services-context';
import { FieldError } from '@/ui/field-error';
import { Icon, type IconSource } from '@/ui/icon';
import { Text } from '@/ui/text';
import type { Focusable } from '@/ui/text-input';
import { createThemedStyles } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const RATING_ICON_SIZE = 28;

interface RatingFieldProps {
  label: string;
  titles: Record<Rating, string>;
  /** Without icons, the options show their numbers. */
  icons?: Record<Rating, IconSource>;
  value: Rating | null;
  error?: string;
  errorRef?: Ref<Focusable>;
  /** Receives null when the selected option is pressed again. */
  onChange: (value: Rating | null) => void;
}

/** A row of a `RowGroup` with five options. */
export const RatingField = memo(function RatingField(props: RatingFieldProps): ReactElement {
  const { label, titles, icons, value, error, errorRef, onChange } = props;
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleRating(rating: Rating): void {
    haptics.playSelection();
    onChange(rating === value ? null : rating);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{label}</Text>
        <Text color="textSecondary">
          {value === null ? `${titles[1]} to ${titles[5].toLowerCase()}` : titles[value]}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {RATINGS.map((rating) => {
          const color = rating === value ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={rating}
              role="radio"
              label={`${label}: ${titles[rating]}`}
              aria-checked={rating === value}
              style={[styles.option, rating === value && styles.selectedOption]}
              onPress={() => toggleRating(rating)}
            >
              {icons ? (
                <Icon
                  source={icons[rating]}
                  color={color}
                  size={RATING_ICON_SIZE}
                  strokeWidth={1.75}
                />
              ) : (
                <Text variant="bodyStrong" color={color}>
                  {rating}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <FieldError ref={errorRef} message={error} style={styles.error} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  field: { padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + spacing.xxs,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.accent },
  error: { marginTop: spacing.sm },
}));
