import { unparse } from 'papaparse';

import { formatDecimal } from '@/domain/decimal';

/** A string stays text, a number stays a number, and null is an empty cell. */
export type CsvCell = string | number | null;

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's own `escapeFormulae` pattern does not match text that has a second line.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
/** Matches any common delimiter, other than the comma of a decimal number. */
const DELIMITER_PATTERN = /[;\t]|,(?!\d+$)/;

function formatCell(cell: CsvCell, decimalMark: string): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'number') {
    return formatDecimal(cell, decimalMark);
  }
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

/** Where `decimalSeparator` is a comma, Excel expects decimal commas and semicolons between cells. */
export function formatCsv(rows: CsvCell[][], decimalSeparator: string): string {
  const usesDecimalComma = decimalSeparator === ',';
  const decimalMark = usesDecimalComma ? ',' : '.';
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  const csv = unparse(textRows, {
    delimiter: usesDecimalComma ? ';' : ',',
    // An importer can split on several delimiters at once, which could expose a formula.
    quotes: (text: string) => DELIMITER_PATTERN.test(text),
  });
  return BYTE_ORDER_MARK + csv;
}
