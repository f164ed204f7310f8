import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatIn } from '../../../dev/records';
import { exact, exactFromDigits, sum } from './exact';
import { withPlus } from './format';
import { meanOf } from './mean';
import { toStored } from './round';

const format = formatIn();

// prettier-ignore
test.each([
  ['0.174', '0.17'], ['0.175', '0.18'], ['0.176', '0.18'], ['1.005', '1.01'], ['999.995', '1,000.00'],
  ['-0.174', '−0.17'], ['-0.175', '−0.18'], ['-0.176', '−0.18'], ['-0.004', '0.00'],
])('%s shows as %s', (digits, text) => {
  expect(format.money(exactFromDigits(digits))).toBe(text);
});

test('a zero never gets a sign, and a tiny entry no exponent', () => {
  expect(['0.00', '−1.00', '0.01', '—'].map(withPlus)).toEqual(['0.00', '−1.00', '+0.01', '—']);
  expect(format.points(exactFromDigits('-0.04'))).toBe('0.0 pts');
  expect(format.entry(1.5e-9)).toBe('0.0000000015');
  expect(format.fine(exact(0.00002))).toBe('0.00002');
});

test.each([
  ['10/3', 4, 3.3333],
  ['2/3', undefined, 0.666666666667],
  ['99999999999.96', undefined, 100000000000],
  ['999999999999.5', undefined, null],
  ['-1', undefined, null],
])('%s with at most %s decimals goes into a field as %s', (digits, decimals, stored) => {
  expect(toStored(exactFromDigits(digits), decimals)).toBe(stored);
});

test('the quick mean displays as the exact mean does', () => {
  const ratio = fc
    .tuple(fc.integer({ min: -2000, max: 2000 }), fc.constantFrom(3, 7, 20, 40))
    .map(([n, d]) => exact(n).div(d));
  fc.assert(
    fc.property(fc.array(ratio, { minLength: 1 }), (values) => {
      expect(format.percent(meanOf(values))).toBe(format.percent(sum(values).div(values.length)));
    }),
  );
});
