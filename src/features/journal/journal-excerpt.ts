import { listSearchWords } from '@/domain/journal';

const EXCERPT_LENGTH = 240;
/** A match further in than this might fall outside the lines that a row shows. */
const MAX_LEADING_LENGTH = 60;
const CONTEXT_LENGTH = 30;

interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function sliceExcerpt(text: string, startIndex: number): string {
  return text
    .slice(startIndex, startIndex + EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the start of `text`, or else the passage at the first match, with the matches marked. */
export function buildExcerpt(text: string, searchText: string): ExcerptPart[] {
  const words = listSearchWords(searchText);
  if (words.length === 0) {
    return [{ text: sliceExcerpt(text, 0), isMatch: false }];
  }

  const pattern = new RegExp(`(${words.map(escapeRegExp).join('|')})`, 'i');
  const matchIndex = text.search(pattern);
  let excerpt = sliceExcerpt(text, 0);
  if (matchIndex > MAX_LEADING_LENGTH) {
    const spaceIndex = text.indexOf(' ', matchIndex - CONTEXT_LENGTH);
    const hasContext = spaceIndex !== -1 && spaceIndex < matchIndex;
    excerpt = `…${sliceExcerpt(text, hasContext ? spaceIndex : matchIndex)}`;
  }
  // Splitting on a capture group puts the matches at the odd indexes.
  return excerpt.split(pattern).map((part, index) => ({ text: part, isMatch: index % 2 === 1 }));
}
