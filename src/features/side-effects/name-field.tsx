import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { listRecentSideEffectNames } from '@/db/side-effects';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Chip } from '@/ui/chip';
import { RowGroup } from '@/ui/row-group';
import { TextFieldRow } from '@/ui/text-field-row';
import { spacing } from '@/ui/tokens';
import type { TextFieldBinding } from '@/ui/use-text-field';

const MAX_CHIP_COUNT = 12;
const MAX_CHIP_WIDTH = 220;

/** A new side effect is offered the names used before. Without any, the keyboard opens. */
export function NameField({
  isNew,
  ...field
}: TextFieldBinding & { isNew: boolean }): ReactElement {
  const recentNames = useDatabaseQuery(listRecentSideEffectNames).slice(0, MAX_CHIP_COUNT);

  function selectName(name: string): void {
    field.onChangeText(name);
    Keyboard.dismiss();
  }

  return (
    <RowGroup>
      <TextFieldRow
        label="Name"
        placeholder="What you noticed"
        autoFocus={recentNames.length === 0}
        {...field}
      />
      {isNew && recentNames.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.chips}
        >
          {recentNames.map((name) => (
            <View key={name} style={styles.chip}>
              <Chip title={name} onPress={() => selectName(name)} />
            </View>
          ))}
        </ScrollView>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
