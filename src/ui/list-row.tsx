import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { IconTile } from './icon-tile';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { Text } from './text';
import { sizes } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** The accessibility label; defaults to the row's text. */
  label?: string;
  icon?: IconSource;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Without it the row is static and has no chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      {leading}
      <RowText title={title} subtitle={subtitle} titleColor={isDestructive ? 'danger' : 'text'} />
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyles.row}>{content}</View>;
  }
  return (
    <Touchable label={label} style={rowStyles.row} onPress={onPress}>
      {content}
      <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '60%' },
});
