import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/ui/text';

/** One line of text at a computed position, which therefore does not grow with the text size. */
export function ChartLabel(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}
