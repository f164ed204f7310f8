import { expect, test } from 'vitest';
import { amountFee, formatIn, order, percentFee, target } from '../../../dev/records';
import { figuresOf, shown } from '../../../test/support/figures';
import { describePlan } from '../pro/simulation';
import { settleSale } from '../sale/sale';

// Worked figures that others have published, each named for its source.

const packLine = (unitPrice, size, unit, qty, waste) => ({
  id: '1',
  name: '',
  qty,
  unitPrice,
  pack: { size, unit, usedUnit: unit, waste },
});
const recipe = (line) => ({ lines: [line], yield: 1 });
const craftMarket = {
  buyerShipping: 5,
  fees: [
    percentFee('platform', 6.5, { fixed: 0.2 }),
    percentFee('payment', 3, { fixed: 0.25 }),
    amountFee('packaging', 4),
  ],
};

test.each([
  ['OCA margin-analysis', 'margin', order(200, 50), { 'net-profit': '150.00', margin: '75.0%' }],
  [
    'OpenStax Contemporary Mathematics, markup',
    'margin',
    order(9.9, 5.2),
    { 'net-profit': '4.70', markup: '90.4%' },
  ],
  [
    'OpenStax Contemporary Mathematics, tax',
    'vat',
    { amount: 34.88, vatRate: 8.25, amountIs: 'net' },
    { tax: '2.88', gross: '37.76' },
  ],
  ['HMRC', 'vat', { amount: 100, vatRate: 5, amountIs: 'net' }, { tax: '5.00', gross: '105.00' }],
  [
    'etsy-fee-calculator, profit',
    'margin',
    order(35, 7, craftMarket),
    { 'net-profit': '24.75', 'total-cost': '15.25' },
  ],
  [
    'etsy-fee-calculator, price',
    'target',
    target(7, 0, { ...craftMarket, goal: { kind: 'profit', value: 25 } }),
    { 'recommended-price': '35.28' },
  ],
  [
    'vadimkononov.ca',
    'target',
    target(100, 0, { fees: [percentFee('platform', 2.9, { fixed: 0.3 })] }),
    { 'break-even': '103.30' },
  ],
  [
    'eBaymag, uncapped',
    'margin',
    order(7800, 0, { buyerShipping: 30, fees: [percentFee('platform', 10)] }),
    { 'total-cost': '783.00' },
  ],
  [
    'eBaymag, capped',
    'margin',
    order(7800, 0, { buyerShipping: 30, fees: [percentFee('platform', 10, { cap: 750 })] }),
    { 'total-cost': '750.00' },
  ],
  [
    'store-calcs',
    'discount',
    order(50, 20, { discount: { mode: 'rate', value: 20 } }),
    {
      'new-price': '40.00',
      'new-profit': '20.00',
      notes: expect.arrayContaining([expect.stringContaining('50% more')]),
    },
  ],
  ['independentcoffee.co.uk, beans', 'cost', recipe(packLine(14, 1000, 'g', 18)), { 'unit-cost': '0.25' }],
  ['independentcoffee.co.uk, milk', 'cost', recipe(packLine(0.5, 1000, 'ml', 341)), { 'unit-cost': '0.17' }],
  [
    'restaurantsprofitsystems.com, a pound',
    'cost',
    recipe(packLine(3.99, 1, 'lb', 1, 42.5)),
    { 'unit-cost': '6.94' },
  ],
  [
    'restaurantsprofitsystems.com, a portion',
    'cost',
    recipe(packLine(3.99, 1, 'lb', 0.5, 42.5)),
    { 'unit-cost': '3.47' },
  ],
  [
    'restaurantsprofitsystems.com, price',
    'target',
    target(3.47, 0, { goal: { kind: 'foodCost', value: 30 } }),
    { 'recommended-price': '11.57' },
  ],
])('%s', (_source, type, inputs, figures) => {
  expect(shown(type, inputs)).toMatchObject(figures);
});

test('OpenStax Contemporary Mathematics, markup to two decimals', () => {
  expect(formatIn().money(settleSale(order(9.9, 5.2)).markup)).toBe('90.38');
});

test.each([
  [225, '22,500.00', '0.00'],
  [425, '42,500.00', '16,000.00'],
])('OpenStax Principles of Accounting, %d units', (units, revenue, profit) => {
  const plan = {
    items: [{ name: 'Birdbath', order: order(100, 20), units }],
    fixedCosts: 18000,
    growthPct: 0,
  };
  expect(figuresOf(describePlan(plan, formatIn()))).toMatchObject({
    'break-even-units': '225',
    'monthly-revenue': revenue,
    'monthly-profit': profit,
  });
});
