import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { rowStyles } from '@/ui/row-styles';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const NOTE_LINE_COUNT = 3;

interface EntryRowProps {
  leading?: ReactNode;
  title: string;
  summary?: string;
  note: string | null;
  /** Replaces the plain `note` on screen. */
  styledNote?: ReactNode;
  onPress: () => void;
}

/** A list row that also shows the first lines of what the user wrote. */
export function EntryRow(props: EntryRowProps): ReactElement {
  const { leading, title, summary = '', note, styledNote, onPress } = props;

  return (
    <Touchable
      label={[title, summary, note].filter(Boolean).join(', ')}
      style={rowStyles.row}
      onPress={onPress}
    >
      {leading}
      <View style={rowStyles.body}>
        <Text variant="bodyStrong">{title}</Text>
        {summary !== '' && (
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
        )}
        {note !== null && (
          <Text variant="secondary" numberOfLines={NOTE_LINE_COUNT} style={styles.note}>
            {styledNote ?? note}
          </Text>
        )}
      </View>
      <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: spacing.xxs },
});
