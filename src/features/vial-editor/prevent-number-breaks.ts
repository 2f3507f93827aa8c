import { preventLineBreaks } from '@/ui/prevent-line-breaks';

/** Joins each number to its unit, and a final number to the word before it. */
export function preventNumberBreaks(text: string): string {
  return text.replace(/\d | [\d.,]+$/g, preventLineBreaks);
}
