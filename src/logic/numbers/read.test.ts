import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exact, fitsField } from './exact';
import { createFormatter } from './format';
import { readForm } from './formReader';
import { notationOf } from './notation';
import { readNumber } from './read';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ko-KR'];

function device(languageTag) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(123456.7);
  const mark = (type) => parts.find((part) => part.type === type).value;
  return notationOf({
    languageTag,
    decimalSeparator: mark('decimal'),
    digitGroupingSeparator: mark('group'),
  });
}

describe.each([...LOCALES, 'ar-EG'])('on a %s device', (locale) => {
  const notation = device(locale);

  // prettier-ignore
  test.each([
    ['12,50', 12.5], ['12.50', 12.5], ['1.234,56', 1234.56], ['1 234,56', 1234.56], ['1\u202f234,56', 1234.56],
    ['1\u00a0234', 1234], ["1'234.50", 1234.5], ['1’234.50', 1234.5], ['1,23,456', 123456], ['1.234.567', 1234567],
    ['$1,200.00', 1200], ['.5', 0.5], [',5', 0.5], ['$.50', 0.5], ['12.', 12], ['0.125', 0.125], ['0,125', 0.125],
    ['  7  ', 7], ['12,50 €', 12.5], ['R$ 9,90', 9.9], ['usd 4', 4], ['4 CHF', 4], ['₩20000', 20000], ['20000원', 20000],
    ['Rs. 50', 50], ['Rs.50', 50], ['15%', 15], ['15 %', 15], ['１２．５', 12.5], ['١٢٫٥', 12.5], ['۱۲', 12], ['١٬٢٣٤', 1234],
    ['\u200e12\n', 12], ['007', 7], ['1234.567', 1234.567], ['999999999999', 999999999999], ['1.50000000000000', 1.5],
    ['0.000000000001', 1e-12],
  ])('%j is %d', (text, value) => {
    expect(readNumber(text, notation)).toMatchObject({ kind: 'number', value, ambiguous: false });
  });

  // prettier-ignore
  test.each([
    ['-5', 'negative'], ['−5', 'negative'], ['$-5', 'negative'], ['(5.00)', 'negative'],
    ['1e3', 'notNumber'], ['abc', 'notNumber'], ['12k', 'notNumber'], ['0x10', 'notNumber'], ['5²', 'notNumber'],
    ['1/2', 'notNumber'], ['3+4', 'notNumber'], ['Infinity', 'notNumber'], ['$5%', 'notNumber'], ['12 abc', 'notNumber'],
    ['1.2.3', 'separators'], ['1,2,3', 'separators'], ['12 34', 'separators'], ['1,234,56', 'separators'], ['1..5', 'separators'],
    ['1234567890123', 'tooLong'], ['1234567.890123', 'tooLong'], ['9'.repeat(1e6), 'tooLong'],
  ].map(([text, cause]) => ({ name: text.slice(0, 16), text, cause })))('$name is refused as $cause', ({ text, cause }) => {
    expect(readNumber(text, notation)).toEqual({ kind: 'refused', cause });
  });
});

test.each([
  ['en-US', '1,234', 1234, 'Read as 1234'],
  ['en-US', '1.250', 1.25, undefined],
  ['de-DE', '1.250', 1250, 'Read as 1250'],
  ['de-DE', '1,234', 1.234, undefined],
  ['fr-FR', '1.250', 1.25, 'Read as 1,25'],
])('a %s device decides that %s is %d', (locale, text, value, note) => {
  const reading = readForm(createFormatter(device(locale), 'USD', 2), (reader) =>
    reader.required('price', 'Price', text),
  );
  expect(reading.inputs).toBe(value);
  expect(reading.marks.price?.text).toBe(note);
});

test.each([
  ['percent', '100.01', 'A percentage must be between 0 and 100'],
  ['count', '0', 'Enter a whole number, 1 or more'],
  ['count', '1.5', 'Enter a whole number, 1 or more'],
  ['waste', '100', 'Waste must be below 100%'],
  ['positive', '0', 'Must be more than 0'],
])('a %s field refuses %s', (rule, text, problem) => {
  const reading = readForm(createFormatter(device('en-US'), 'USD', 2), (reader) =>
    reader.optional('field', 'Field', text, rule),
  );
  expect(reading).toMatchObject({ inputs: null, marks: { field: { text: problem, invalid: true } } });
});

test('a blank field is 0 if optional, and gives no result and no mark if required', () => {
  const format = createFormatter(device('en-US'), 'USD', 2);
  expect(readForm(format, (reader) => reader.optional('cost', 'Cost', ' ')).inputs).toBe(0);
  expect(readForm(format, (reader) => reader.required('cost', 'Cost', ''))).toEqual({
    inputs: null,
    marks: {},
    invalid: [],
    missing: ['Cost'],
  });
});

test.each(LOCALES)('an amount written for %s reads back the same there', (locale) => {
  const notation = device(locale);
  const units = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 999_999_999_999 }));
  fc.assert(
    fc.property(units, fc.integer({ min: 0, max: 3 }), (minorUnits, decimals) => {
      const amount = minorUnits / 10 ** decimals;
      const format = createFormatter(notation, 'USD', decimals);
      const byDevice = amount.toLocaleString(locale, { minimumFractionDigits: decimals });
      for (const text of [format.money(exact(amount)), format.entry(amount), byDevice]) {
        expect(readNumber(text, notation).value).toBe(amount);
      }
    }),
  );
});

test('whatever is typed is blank, refused, or a number that can be stored', () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,' $%-e"), maxLength: 16 });
  fc.assert(
    fc.property(text, (typed) => {
      const read = readNumber(typed, device('de-DE'));
      return read.kind !== 'number' || fitsField(read.value);
    }),
  );
});
