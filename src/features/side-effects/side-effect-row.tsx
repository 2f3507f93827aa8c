import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { RATINGS, type Rating } from '@/domain/rating';
import type { SideEffect } from '@/domain/side-effect';
import { useFormatter } from '@/state/formatter-context';
import type { IconSource } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { formatSideEffectSummary } from './side-effect-text';

const BAR_BASE_HEIGHT = 5;
const BAR_HEIGHT_STEP = 3;

function SeverityBars({ severity }: { severity: Rating }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bars}>
      {RATINGS.map((rating) => (
        <View
          key={rating}
          style={[
            styles.bar,
            rating <= severity && styles.filledBar,
            { height: BAR_BASE_HEIGHT + rating * BAR_HEIGHT_STEP },
          ]}
        />
      ))}
    </View>
  );
}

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

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.warning },
}));
