import { NO_BREAK_SPACE } from './no-break-space';

/** Keeps a short `phrase` on one line of the text that contains it. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE);
}
