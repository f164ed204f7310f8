import { expect, test } from 'vitest';
import { order, saved } from '../../../dev/records';
import { filterHistory, orderHistory } from './listing';
import { searchByName } from './search';

const items = [
  saved('margin', 'Crème brûlée 10', order(10, 12), { savedAt: '2027-01-01T00:00:00.000Z', favorite: true }),
  saved(
    'vat',
    'Weißbier',
    { amount: 1, vatRate: 5, amountIs: 'net' },
    { savedAt: '2027-01-03T00:00:00.000Z' },
  ),
  saved('delivery', 'crème brûlée 9', order(10, 2), { savedAt: '2027-01-02T00:00:00.000Z' }),
  saved('margin', '아메리카노', order(10, 5), { savedAt: '2026-01-02T00:00:00.000Z' }),
];
const positions = (listed) => listed.map((item) => items.indexOf(item));

// prettier-ignore
test.each([
  ['CREME', [0, 2]], ['brulee  creme 9', [2]], ['weiss', [1]], ['아메', [3]], ['.*', []], [' ', [0, 1, 2, 3]],
])('searching for %j', (query, found) => {
  expect(positions(searchByName(items, query))).toEqual(found);
});

test.each([
  ['recent', [1, 2, 0, 3]],
  ['name', [2, 0, 1, 3]],
  ['margin', [2, 3, 0, 1]],
])('sorting by %s', (by, sorted) => {
  expect(positions(orderHistory(items, by))).toEqual(sorted);
});

test('filters combine', () => {
  expect(positions(filterHistory(items, 'margin', false))).toEqual([0, 3]);
  expect(positions(filterHistory(items, 'margin', true))).toEqual([0]);
});
