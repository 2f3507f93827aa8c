import fc from 'fast-check';
import { parse } from 'papaparse';

import { formatCsv, type CsvCell } from './csv';

function formatRow(cells: CsvCell[], decimalSeparator = '.') {
  return formatCsv([cells], decimalSeparator).replace('\uFEFF', '');
}

it('starts with the UTF-8 byte order mark', () => {
  const bytes = new TextEncoder().encode(formatCsv([['é']], '.'));

  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

it.each([
  ['.', 'mg,1234.5,,0.0000001'],
  [',', 'mg;1234,5;;0,0000001'],
  ['٫', 'mg,1234.5,,0.0000001'],
])('writes numbers and delimiters for the decimal separator "%s"', (separator, expectedRow) => {
  expect(formatRow(['mg', 1234.5, null, 1e-7], separator)).toBe(expectedRow);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', '\r=1', ' =1', '=1+1\nsecond line'])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    const { data } = parse(formatRow([text]), { delimiter: ',' });

    expect(data).toEqual([[`'${text}`]]);
  },
);

it('does not prefix a negative number', () => {
  expect(formatRow([-0.5], ',')).toBe('-0,5');
});

it.each([
  ['.', 'a;=1'],
  [',', 'a,=1'],
  ['.', 'a\t=1'],
])('quotes text that holds another delimiter (separator "%s", text %j)', (separator, text) => {
  expect(formatRow([text], separator)).toBe(`"${text}"`);
});

it('preserves any text that does not start like a formula', () => {
  const unit = fc.constantFrom(...'aü😀1=",;\t\r\n ');
  const textArbitrary = fc.string({ unit }).map((text) => `a${text}`);

  fc.assert(
    fc.property(fc.array(textArbitrary, { minLength: 1 }), (cells) => {
      const { data } = parse(formatRow(cells, ','), { delimiter: ';', newline: '\r\n' });

      expect(data).toEqual([cells]);
    }),
    { seed: 1 },
  );
});
