import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { title: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable label={action.title} style={styles.action} onPress={action.onPress}>
          <Text variant="secondaryStrong" color="accent">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A `SectionHeader` for a virtualized list, which has no gaps between its rows. */
export function ListSectionHeader(props: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.listHeader}>
      <SectionHeader {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins take over the gaps between cards, so the action is a full touch target.
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  listHeader: { paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
