import Joi from 'joi';

import { amountSchema } from './amount';
import {
  assertValid,
  createIntegerSchema,
  createNumberTextSchema,
  idSchema,
  localDateSchema,
  localDateTimeSchema,
  nameSchema,
  noteTextSchema,
  timestampSchema,
} from './field-schemas';

describe('dates', () => {
  it('accepts February 29 of a leap year', () => {
    expect(localDateSchema.validate('2028-02-29').error).toBeUndefined();
  });

  it.each(['2027-02-29', '2027-02-30', '2027-04-31', '2027-13-01', '2027-2-1'])(
    'refuses the date %s',
    (date) => {
      expect(localDateSchema.validate(date).error).toBeDefined();
    },
  );

  it.each(['2027-02-30T08:00', '2027-02-10T24:00', '2027-02-10T08:00Z'])(
    'refuses the local date-time %s',
    (dateTime) => {
      expect(localDateTimeSchema.validate(dateTime).error).toBeDefined();
    },
  );

  it('refuses a timestamp without an offset', () => {
    expect(timestampSchema.validate('2027-02-10T08:00:00').error).toBeDefined();
  });
});

describe('form text', () => {
  const options = { context: { decimalSeparator: ',' } };

  it('parses an amount', () => {
    expect(createNumberTextSchema(amountSchema).validate('0,5', options)).toEqual({ value: 0.5 });
  });

  it.each([
    ['', 'Enter a number'],
    ['0', 'Enter an amount above 0'],
    ['100001', 'Enter an amount up to 100000'],
    ['1.000', 'Type 1000 or 1'],
  ])('refuses the amount "%s" with "%s"', (text, expectedMessage) => {
    const { error } = createNumberTextSchema(amountSchema).validate(text, options);

    expect(error?.message).toBe(expectedMessage);
  });

  it.each(['0', '366', '1,5'])('states the limits for the integer "%s"', (text) => {
    const { error } = createNumberTextSchema(createIntegerSchema(1, 365)).validate(text, options);

    expect(error?.message).toBe('Enter a whole number from 1 to 365');
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses the name "%s"', (text, expectedMessage) => {
    expect(nameSchema.validate(text).error?.message).toBe(expectedMessage);
  });

  it.each(['', '  \n'])('parses the blank note %j as null', (text) => {
    expect(noteTextSchema.validate(text)).toEqual({ value: null });
  });
});

describe('assertValid', () => {
  it('names the path and the rule, but not the value', () => {
    expect(() => assertValid(Joi.object({ id: idSchema }), { id: 'private text' })).toThrow(
      new Error('Value at path "id" violates rule "string.pattern.base".'),
    );
  });
});
