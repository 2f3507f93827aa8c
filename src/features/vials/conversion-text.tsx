import type { ReactElement } from 'react';

import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { Text } from '@/ui/text';

import type { DoseConversion } from './dose-vial-text';

/** Goes inside a line of secondary text. A line break never separates a number from its words. */
export function ConversionText({ text, isSyringeMark }: DoseConversion): ReactElement {
  return (
    <Text
      variant={isSyringeMark ? 'secondaryStrong' : 'secondary'}
      color={isSyringeMark ? 'text' : 'textSecondary'}
    >
      {text.replace(/ ?[\d.,]+ /, preventLineBreaks)}
    </Text>
  );
}
