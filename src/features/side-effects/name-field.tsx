import { memo, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { listRecentSideEffectNames } from '@/db/side-effects';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Chip } from '@/ui/chip';
import { RowGroup } from '@/ui/row-group';
import { TextFieldRow } from '@/ui/text-field-row';
import { spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import type { SideEffectFormControl } from './side-effect-form';

const MAX_CHIP_COUNT = 12;
const MAX_CHIP_WIDTH = 220;

interface NameChipsProps {
  names: string[];
  onSelect: (name: string) => void;
}

const NameChips = memo(function NameChips({ names, onSelect }: NameChipsProps): ReactElement {
  function selectName(name: string): void {
    onSelect(name);
    Keyboard.dismiss();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    >
      {names.slice(0, MAX_CHIP_COUNT).map((name) => (
        <View key={name} style={styles.chip}>
          <Chip title={name} onPress={() => selectName(name)} />
        </View>
      ))}
    </ScrollView>
  );
});

interface NameFieldProps {
  control: SideEffectFormControl;
  isNew: boolean;
}

/** A new side effect is offered the names used before. Without any, the keyboard opens. */
export const NameField = memo(function NameField({ control, isNew }: NameFieldProps): ReactElement {
  const field = useTextField(control, 'name');
  const recentNames = useDatabaseQuery(listRecentSideEffectNames);

  return (
    <RowGroup>
      <TextFieldRow
        label="Name"
        placeholder="What you noticed"
        autoFocus={recentNames.length === 0}
        {...field}
      />
      {isNew && recentNames.length > 0 && (
        <NameChips names={recentNames} onSelect={field.onChangeText} />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
