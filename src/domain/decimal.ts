export type ParsedDecimal = { value: number } | { error: string };

/** A double holds this many decimal digits exactly. */
const MAX_SIGNIFICANT_DIGITS = 15;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const EXPONENT_PATTERN = /^[\d.,]+e[+-]?\d+$/i;
const COMMA_GROUPING_PATTERN = /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d+)?$/;
const POINT_GROUPING_PATTERN = /^[1-9]\d{0,2}([. '’]\d{3})+(,\d+)?$/;

// Arabic, Persian and full-width keypads type their own digits, whose code points end in the
// digit's value. Unicode normalization is too broad: it would turn "10³" into "103".
function convertToAscii(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/\s/g, ' ');
}

function getGroupingError(text: string, decimalSeparator: string): string {
  const ungroupedText = text.replace(decimalSeparator === ',' ? /[^\d,]/g : /[^\d.]/g, '');
  if (!DECIMAL_PATTERN.test(text)) {
    return `Type ${ungroupedText}`;
  }
  const fractionalValue = Number(text.replace(',', '.'));
  return `Type ${ungroupedText} or ${formatDecimal(fractionalValue, decimalSeparator)}`;
}

/**
 * Accepts either decimal mark. Text that is digit grouping where `decimalSeparator` is the decimal
 * mark is refused, because its two readings differ by a factor of 1,000.
 */
export function parseDecimal(text: string, decimalSeparator: string): ParsedDecimal {
  const trimmedText = convertToAscii(text).trim();
  const groupingPattern =
    decimalSeparator === ',' ? POINT_GROUPING_PATTERN : COMMA_GROUPING_PATTERN;

  if (trimmedText === '') {
    return { error: 'Enter a number' };
  }
  if (groupingPattern.test(trimmedText)) {
    return { error: getGroupingError(trimmedText, decimalSeparator) };
  }
  if (EXPONENT_PATTERN.test(trimmedText)) {
    return { error: 'Type the number in full, without “e”' };
  }
  if (/[.,].*[.,]/.test(trimmedText)) {
    return { error: 'Use only one decimal mark' };
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { error: 'Use only digits and a decimal mark' };
  }

  const significantDigits = trimmedText.replace(/[.,]/, '').replace(/^0+/, '');
  if (significantDigits.length > MAX_SIGNIFICANT_DIGITS) {
    return { error: `Use at most ${MAX_SIGNIFICANT_DIGITS} digits` };
  }
  return { value: Number(trimmedText.replace(',', '.')) };
}

/** Writes every digit of `value`, with no grouping and no exponent. */
export function formatDecimal(value: number, decimalSeparator: string): string {
  const shortestText = String(value);
  const text = shortestText.includes('e')
    ? value.toLocaleString('en-US', {
        useGrouping: false,
        maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS,
      })
    : shortestText;
  return text.replace('.', decimalSeparator);
}

/** Turns a computed 0.30000000000000004 back into 0.3. */
export function removeFloatingPointError(value: number): number {
  return Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS - 3));
}
