import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountFee, formatIn, order, percentFee } from '../../../dev/records';
import { anyDecimals, anyOrder } from '../../../test/support/arbitraries';
import { rowsOf, shown } from '../../../test/support/figures';
import { readForm } from '../numbers/formReader';
import { deepestDiscount } from '../sale/advice';
import { settleSale } from '../sale/sale';
import { calculatorFor } from '.';

const won = formatIn('KRW');
const wonOrder = order(20000, 9000, {
  fees: [
    amountFee('packaging', 500),
    amountFee('delivery', 3400),
    percentFee('platform', 7.8),
    percentFee('payment', 3),
  ],
  vatRate: 10,
  priceIncludesVat: true,
});
const off = (value) => ({ discount: { mode: 'rate', value } });
const withFees = (price, cost, ...fees) => order(price, cost, { fees });

describe('Margin', () => {
  test.each([
    [
      withFees(100, 40, percentFee('platform', 10), amountFee('shipping', 5)),
      { 'net-profit': '45.00', margin: '45.0%', markup: '81.8%', status: 'profit' },
    ],
    [
      order(120, 50, { vatRate: 20, priceIncludesVat: true }),
      { vat: '20.00', 'net-revenue': '100.00', 'net-profit': '50.00' },
    ],
    [order(120, 50, { vatRate: 20 }), { vat: '24.00', 'net-revenue': '120.00', 'buyer-pays': '144.00' }],
    [withFees(4.5, 2, percentFee('platform', 15), percentFee('payment', 3)), { 'net-profit': '1.69' }],
    [order(999999999999, 0, { quantity: 361 }), { 'net-revenue': '360,999,999,999,639.00', markup: '—' }],
    [
      order(999999999999, 0, { quantity: 999999999999 }),
      { 'net-profit': '999,999,999,998,000,000,000,001.00' },
    ],
    [
      withFees(10.05, 9.04, percentFee('platform', 10)),
      { 'net-profit': '0.01', status: 'even', notes: expect.arrayContaining(['0.005 before rounding']) },
    ],
    [
      withFees(33.33, 30, percentFee('platform', 10)),
      { 'net-profit': '0.00', margin: '0.0%', status: 'even', notes: [] },
    ],
    [
      order(10, 4, { discount: { mode: 'amount', value: 25 } }),
      { 'net-revenue': '0.00', 'net-profit': '−4.00', margin: '—' },
    ],
    [
      order(10, 4, { quantity: 3, fees: [amountFee('shipping', 5)], discount: { mode: 'amount', value: 2 } }),
      { 'net-profit': '11.00' },
    ],
  ])('case %#', (inputs, figures) => {
    expect(shown('margin', inputs)).toMatchObject(figures);
  });

  test('an order in won', () => {
    expect(shown('margin', wonOrder, won)).toMatchObject({ 'net-profit': '3,122', margin: '17.2%' });
  });

  test.each(['margin', 'delivery', 'discount'])('the same order at 25%% off loses 884 on %s', (type) => {
    expect(shown(type, { ...wonOrder, ...off(25) }, won)).toMatchObject({
      'net-profit': '−884',
      status: 'loss',
    });
  });

  test('a loss that rounds to nothing shows its finer value', () => {
    expect(shown('margin', order(100, 100.03), won)).toMatchObject({
      'net-profit': '0',
      status: 'loss',
      notes: ['−0.03 before rounding'],
    });
  });
});

describe('marketplace fees', () => {
  const listing = percentFee('platform', 6.5, { fixed: 0.2 });
  test.each([
    [
      order(25, 10, {
        buyerShipping: 8,
        vatRate: 8,
        fees: [listing, percentFee('payment', 3, { fixed: 0.25, base: 'withTax' }), amountFee('shipping', 8)],
      }),
      { 'net-profit': '11.34' },
    ],
    [
      order(100, 0, { vatRate: 8, fees: [percentFee('platform', 13.6, { fixed: 0.4, base: 'withTax' })] }),
      { 'net-profit': '84.91' },
    ],
    [
      order(7800, 0, { buyerShipping: 30, fees: [percentFee('platform', 10, { cap: 750 })] }),
      { 'total-cost': '750.00' },
    ],
    [withFees(1.5, 0, percentFee('platform', 15, { min: 0.3 })), { 'total-cost': '0.30' }],
    [withFees(20, 4, percentFee('platform', 30, { taxRate: 20 })), { 'net-profit': '8.80' }],
    [
      order(120, 0, {
        vatRate: 20,
        priceIncludesVat: true,
        fees: [percentFee('platform', 10, { base: 'beforeTax' })],
      }),
      { 'total-cost': '10.00' },
    ],
    [
      order(10, 0, { quantity: 3, fees: [percentFee('platform', 10, { fixed: 0.2, per: 'item', cap: 2 })] }),
      { 'total-cost': '2.60' },
    ],
    [order(10, 0, { buyerShipping: 5, ...off(100) }), { 'net-revenue': '5.00' }],
  ])('case %#', (inputs, figures) => {
    expect(shown('margin', inputs)).toMatchObject(figures);
  });
});

describe('Discount', () => {
  test('compares before and after', () => {
    expect(shown('discount', order(50, 20, off(10)))).toMatchObject({
      'new-price': '45.00',
      'new-profit': '25.00',
      'old-margin': '60.0%',
      'new-margin': '55.6%',
      'margin-change': '−4.4 pts',
      sentence: 'Before fees and VAT',
    });
  });

  test('counts fees and VAT once they are given', () => {
    const fees = [percentFee('platform', 15), amountFee('shipping', 5)];
    expect(
      shown('discount', order(50, 20, { ...off(10), fees, vatRate: 20, priceIncludesVat: true })),
    ).toMatchObject({ 'new-profit': '5.75', sentence: undefined });
  });

  test.each([
    [order(50, 20, off(20)), formatIn(), 'You need 50% more sales to earn the same profit.'],
    [wonOrder, won, 'Deepest discount without a loss: 19.4% (3,896).'],
    [{ ...wonOrder, ...off(25) }, won, 'No volume of sales can earn the same profit at this price.'],
    [
      order(10, 12, off(5)),
      formatIn(),
      'The full price does not cover your costs, so there is no room for a discount.',
    ],
  ])('advice %#', (inputs, format, advice) => {
    expect(shown('discount', inputs, format).notes).toContain(advice);
  });

  test('the deepest discount makes no loss, and a tenth of a point more does', () => {
    fc.assert(
      fc.property(anyOrder, (inputs) => {
        const rate = deepestDiscount(inputs, 2)?.rate;
        fc.pre(Boolean(rate?.lt(100)));
        const profitAt = (value) => settleSale({ ...inputs, ...off(value.valueOf()) }).profit;
        return profitAt(rate).gte(0) && profitAt(rate.add('0.1')).lt(0);
      }),
    );
  });
});

test('VAT shows a Rounding row where net and tax miss the gross', () => {
  expect(rowsOf(shown('vat', { amount: 9.99, vatRate: 20, amountIs: 'gross' }).summary)).toEqual([
    ['Net amount', '8.33'],
    ['Tax', '1.67'],
    ['Rounding', '−0.01'],
    ['Gross amount', '9.99'],
  ]);
});

describe('for any order', () => {
  const forAnyOrder = (check) =>
    fc.assert(
      fc.property(anyOrder, anyDecimals, (inputs, decimals) => check(inputs, formatIn('USD', decimals))),
    );

  test('Delivery and Discount agree with Margin, through their own forms', () =>
    forAnyOrder((inputs, format) => {
      const margin = shown('margin', inputs, format);
      const retyped = (type) => {
        const { read, toForm } = calculatorFor(type);
        return shown(type, readForm(format, (reader) => read(toForm(inputs, format), reader)).inputs, format);
      };
      expect(retyped('delivery')).toMatchObject({ headline: margin.headline, figures: margin.figures });
      expect(retyped('discount')).toMatchObject({
        'new-profit': margin['net-profit'],
        'new-margin': margin.margin,
        status: margin.status,
      });
    }));

  test('the displayed rows add up to each displayed total', () =>
    forAnyOrder((inputs, format) => {
      let running = 0n;
      for (const { cells, role } of shown('margin', inputs, format).breakdown[0].rows) {
        const units = BigInt(cells[0].text.replace('−', '-').replace(/[,.+]/g, ''));
        if (role === 'total') expect(units).toBe(running);
        else running += units;
      }
    }));
});
