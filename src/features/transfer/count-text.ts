import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import type { TableCounts } from '@/domain/table-counts';

type CountKey = keyof TableCounts;

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;
const BYTES_PER_GB = 1_000_000_000;

export const COUNT_NOUNS: Record<CountKey, { singular: string; plural: string }> = {
  cycleCount: { singular: 'cycle', plural: 'cycles' },
  doseCount: { singular: 'dose', plural: 'doses' },
  entryCount: { singular: 'log entry', plural: 'log entries' },
  photoCount: { singular: 'photo', plural: 'photos' },
  blendCount: { singular: 'blend', plural: 'blends' },
  vialCount: { singular: 'vial', plural: 'vials' },
  customMetricCount: { singular: 'custom metric', plural: 'custom metrics' },
};

export const COUNT_KEYS = Object.keys(COUNT_NOUNS) as CountKey[];

/** Returns "1 cycle", "10 doses" and so on, without the counts that are 0. */
export function listCountTexts(counts: TableCounts, keys = COUNT_KEYS): string[] {
  return keys
    .filter((key) => counts[key] > 0)
    .map((key) => formatCount(counts[key], COUNT_NOUNS[key].singular, COUNT_NOUNS[key].plural));
}

/** Returns "1 cycle, 10 doses and 2 photos". */
export function formatList(texts: string[]): string {
  const lastText = texts.at(-1) ?? '';
  return texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${lastText}` : lastText;
}

export function formatByteCount(byteCount: number, formatter: Formatter): string {
  if (byteCount >= BYTES_PER_GB) {
    return formatter.formatAmount(Number((byteCount / BYTES_PER_GB).toFixed(1)), 'GB');
  }
  return byteCount >= BYTES_PER_MB
    ? formatter.formatAmount(Math.round(byteCount / BYTES_PER_MB), 'MB')
    : formatter.formatAmount(Math.ceil(byteCount / BYTES_PER_KB), 'KB');
}
