import type { ReactElement } from 'react';
import { View } from 'react-native';

import { rowStyles } from './row-styles';
import { Text } from './text';
import type { ColorName } from './tokens';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

export function RowText({ title, subtitle, titleColor }: RowTextProps): ReactElement {
  return (
    <View style={rowStyles.body}>
      <Text variant={subtitle === undefined ? 'body' : 'bodyStrong'} color={titleColor}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
