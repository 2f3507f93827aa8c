import type { ReactElement } from 'react';

import { Text } from '@/ui/text';

import type { DoseConversion } from './dose-vial-text';

export const NO_BREAK_SPACE = '\u00a0';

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
