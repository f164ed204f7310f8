import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountFee, formatIn, order, percentFee, target } from '../../../dev/records';
import { anyDecimals, anyGoal, anyOrder, anyTarget } from '../../../test/support/arbitraries';
import { shown } from '../../../test/support/figures';
import { exact, minorUnit } from '../numbers/exact';
import { raiseToEnding } from '../sale/endings';
import { recommendPrice } from '../sale/recommend';
import { settleSale } from '../sale/sale';
import { solvePrice } from '../sale/solve';

const fee = (percent, terms) => ({ fees: [percentFee('platform', percent, terms)] });
const included = { vatRate: 20, priceIncludesVat: true };
const goal = (kind, value) => ({ goal: { kind, value } });

/** Judged by the figures that Margin shows, apart from the solver's own arithmetic. */
function meets(sale, { kind, value }) {
  if (kind === 'foodCost')
    return sale.netRevenue.gt(0) && sale.goodsCost.div(sale.netRevenue).mul(100).lte(exact(value));
  return Boolean(sale[kind]?.gte(exact(value)));
}

test.each([
  [target(30, 40, fee(10)), { 'net-price': '60.00', 'break-even': '33.33', 'lowest-price': '33.34' }],
  [
    target(30, 40, { ...fee(10), vatRate: 20 }),
    { 'net-price': '60.00', 'gross-price': '72.00', 'inclusive-price': '75.00' },
  ],
  [
    target(30, 40, { ...fee(10), ...included }),
    { 'net-price': '62.50', 'gross-price': '75.00', 'recommended-price': '75.00' },
  ],
  [target(10, 70), { 'net-price': '33.33', 'recommended-price': '33.34' }],
  [
    target(30, 40, { fees: [percentFee('platform', 10), amountFee('shipping', 5)] }),
    { 'net-price': '70.00' },
  ],
  [target(10, 0, goal('markup', 250)), { 'recommended-price': '35.00' }],
  [target(10, 0, { ...goal('profit', 8), ...fee(10) }), { 'recommended-price': '20.00' }],
  [target(3, 0, { ...goal('foodCost', 30), ...included }), { 'recommended-price': '12.00' }],
])('case %#', (inputs, figures) => {
  expect(shown('target', inputs)).toMatchObject(figures);
});

test('72.00 with VAT included earns only 38.0%', () => {
  expect(shown('margin', order(72, 30, { ...fee(10), ...included })).margin).toBe('38.0%');
});

test.each([
  [target(30, 70, fee(30)), 'Target margin plus fees must be below 100%'],
  [target(0, 70, { ...fee(30, { cap: 1 }), ...included }), 'Target margin plus fees must be below 100%'],
  [target(30, 60, { ...fee(35), ...included }), 'No price reaches this target'],
  [target(30, 0, goal('foodCost', 0)), 'No price reaches this target'],
  [target(0, 40, fee(10)), 'Any price meets this goal'],
  [target(999999999999, 50), 'longer than 12 digits'],
])('refusal %# shows no price', (inputs, refusal) => {
  expect(shown('target', inputs)).toMatchObject({
    refusal: expect.stringContaining(refusal),
    'recommended-price': '—',
    'net-price': '—',
    'gross-price': '—',
  });
});

test('the won order needs 20,831, or 20,900 rounded to 100', () => {
  const fees = [
    amountFee('packaging', 500),
    amountFee('delivery', 3400),
    percentFee('platform', 7.8),
    percentFee('payment', 3),
  ];
  const inputs = target(9000, 20, { fees, vatRate: 10, priceIncludesVat: true });
  expect(shown('target', inputs, formatIn('KRW'))['recommended-price']).toBe('20,831');
  expect(shown('target', { ...inputs, ending: '100' }, formatIn('KRW'))).toMatchObject({
    'recommended-price': '20,900',
    sentence: expect.stringContaining('20.2%'),
  });
});

// prettier-ignore
test.each([
  [4.2, '.99', 4.99], [4.99, '.99', 4.99], [5, '.99', 5.99], [0.1, '.99', 0.99], [4.96, '.95', 5.95],
  [4.01, '0.5', 4.5], [4, '1', 4], [41, '10', 50],
])('%d with the ending %s is %d', (price, ending, raised) => {
  expect(raiseToEnding(exact(price), ending).valueOf()).toBe(raised);
});

test('the recommended price meets the goal in Margin, and one minor unit less does not', () => {
  fc.assert(
    fc.property(anyTarget, anyDecimals, (inputs, decimals) => {
      const found = recommendPrice(inputs, decimals);
      fc.pre(found.kind === 'found');
      expect(meets(settleSale(found.order), inputs.goal)).toBe(true);
      expect(meets(settleSale(found.order, found.price.sub(minorUnit(decimals))), inputs.goal)).toBe(false);
    }),
    { numRuns: 1500 },
  );
});

test('the solver finds the price that trying every price finds', () => {
  const prices = Array.from({ length: 150 }, (_, at) => at + 1);
  fc.assert(
    fc.property(anyOrder, anyGoal, (large, wanted) => {
      const inputs = { ...large, cost: 1 + Math.floor(large.cost / 50) };
      const lowest = prices.find((price) => meets(settleSale({ ...inputs, price }), wanted));
      const solution = solvePrice(inputs, { kind: wanted.kind, value: exact(wanted.value) }, 0);
      const solved = solution.kind === 'anyPrice' ? 1 : solution.price?.valueOf();
      expect(solved > prices.length ? undefined : solved).toBe(lowest);
    }),
  );
});
