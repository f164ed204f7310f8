import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitsField } from './exact';
import { pressKey, workOut } from './keypad';

const afterKeys = (keys) => workOut([...keys].reduce(pressKey, { carried: null, keys: '' }));

// prettier-ignore
test.each([
  ['.1+.2', 0.3], ['2+3*4', 14], ['10-4-3', 3], ['18/12', 1.5], ['10/3*3', 10], ['10/3=*3', 10], ['2+3=*4', 20],
  ['5+', 5], ['5+*2', 10], ['1.2.5', 1.25], ['5.+1', 6], ['2+2=7', 7], ['007+1', 8], ['1-2+3', 2],
])('%s gives exactly %d', (keys, stored) => {
  expect(afterKeys(keys)).toMatchObject({ stored, rounded: false });
});

test('a result with no exact decimal is rounded to fit, and says so', () => {
  expect(afterKeys('10/3')).toMatchObject({ stored: 3.33333333333, rounded: true });
});

test.each([
  ['1/0', 'divideByZero'],
  ['1+1/0.0=', 'divideByZero'],
  ['2-5', 'negative'],
  ['9999999*9999999', 'tooLarge'],
  ['1+'.repeat(40), 'tooLong'],
])('%s is refused as %s', (keys, cause) => {
  expect(afterKeys(keys)).toEqual({ kind: 'refused', cause });
});

test('no run of keys breaks it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'0159.+-*/=', 'back'), { maxLength: 40, size: 'max' }),
      (keys) => {
        const result = afterKeys(keys);
        return result.kind !== 'number' || fitsField(result.stored);
      },
    ),
  );
});
