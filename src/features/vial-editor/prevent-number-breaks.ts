import { NO_BREAK_SPACE } from '@/ui/no-break-space';

/** Joins each number to its unit, and a final number to the word before it. */
export function preventNumberBreaks(text: string): string {
  return text.replace(/\d | [\d.,]+$/g, (match) => match.replace(' ', NO_BREAK_SPACE));
}
