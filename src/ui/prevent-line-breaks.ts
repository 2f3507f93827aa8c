import { NO_BREAK_SPACE } from './no-break-space';

const WORD_JOINER = '\u2060';
/** The dash of a numeric range such as "8–42", after which a line can break. */
const RANGE_DASH = /–(?=\d)/g;

/** Keeps a short `phrase` on one line of the text that contains it. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE).replace(RANGE_DASH, `–${WORD_JOINER}`);
}
