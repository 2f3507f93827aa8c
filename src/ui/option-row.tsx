import type { ReactElement } from 'react';
import { View } from 'react-native';

import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { createThemedStyles } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

const RADIO_SIZE = 24;

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a `RowGroup` whose role is `radiogroup`. */
export function OptionRow({ title, subtitle, isSelected, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      style={rowStyles.row}
      onPress={onPress}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <RowText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent },
}));
