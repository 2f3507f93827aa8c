import type { ReactElement } from 'react';

import { NO_BREAK_SPACE } from '@/ui/no-break-space';
import { Text } from '@/ui/text';

import type { DoseConversion } from './dose-vial-text';

/** Goes inside a line of secondary text. A line break never separates a number from its words. */
export function ConversionText({ text, isSyringeMark }: DoseConversion): ReactElement {
  return (
    <Text
      variant={isSyringeMark ? 'secondaryStrong' : 'secondary'}
      color={isSyringeMark ? 'text' : 'textSecondary'}
    >
      {text.replace(/ ?[\d.,]+ /, (number) => number.replaceAll(' ', NO_BREAK_SPACE))}
    </Text>
  );
}
