import { describe, expect, test } from 'vitest';
import { amountFee, formatIn, order, percentFee, saved, target } from '../../../dev/records';
import { figuresOf, rowsOf } from '../../../test/support/figures';
import { orderOf } from '../history/saved';
import { rankPlatforms } from './comparison';
import { whyUnusable } from './eligible';
import { describePlan } from './simulation';
import { describeStructure } from './structure';
import { describeSummary, summariseHistory } from './summary';

const format = formatIn();

describe('simulation', () => {
  const simulate = (items, fixedCosts, growthPct = 0) =>
    figuresOf(
      describePlan(
        {
          items: items.map(([sale, units]) => ({ name: 'Item', order: sale, units })),
          fixedCosts,
          growthPct,
        },
        format,
      ),
    );

  test('growth scales the contribution and not the fixed costs', () => {
    const figures = simulate([[order(100, 50), 100]], 4000, 5);
    expect(figures).toMatchObject({
      'monthly-profit': '1,000.00',
      'monthly-revenue': '10,000.00',
      'year-profit': '31,585.63',
    });
    expect(figures.graph.months[11].profit.text).toBe('4,551.70');
  });

  test('both columns of the months add up to the year', () => {
    const rows = rowsOf(simulate([[order(3.33, 1.01), 777]], 1234.56, 7.7).breakdown[1]);
    const cents = (text) => Number(text.replace('−', '-').replace(/[,.]/g, ''));
    const year = rows.pop();
    for (const column of [1, 2])
      expect(rows.reduce((total, row) => total + cents(row[column]), 0)).toBe(cents(year[column]));
  });

  test('an order of several is counted by the unit', () => {
    expect(
      simulate([[order(10, 4, { quantity: 4, fees: [amountFee('shipping', 4)] }), 10]], 0)['monthly-profit'],
    ).toBe('50.00');
  });

  test.each([
    [[[order(100, 20), 0]], '225'],
    [
      [
        [order(100, 20), 30],
        [order(10, 3), 10],
      ],
      '292',
    ],
    [[[order(10, 12), 50]], '—'],
  ])('the volume that covers 18,000, case %#', (items, units) => {
    expect(simulate(items, 18000)['break-even-units']).toBe(units);
  });
});

describe('comparison', () => {
  const product = order(100, 40, {
    fees: [percentFee('platform', 10), percentFee('payment', 9), amountFee('shipping', 5)],
  });
  const profile = (name, percentFee, fixedFee, paymentPercent = 0, rest) => ({
    id: name,
    name,
    percentFee,
    fixedFee,
    paymentPercent,
    ...rest,
  });
  const ranking = (...profiles) =>
    rankPlatforms(product, profiles, 2).map((run) => [
      run.rank,
      run.profile.name,
      ...[run.sale.profit, run.gap, run.matchingPrice].map(format.money),
    ]);

  test('a profile replaces the platform and payment fees', () => {
    expect(ranking(profile('C', 15, 0), profile('A', 0, 0.3, 2.9), profile('B', 13, 0.25))).toEqual([
      [1, 'A', '51.80', '0.00', '100.00'],
      [2, 'B', '41.75', '10.05', '111.56'],
      [3, 'C', '40.00', '11.80', '113.89'],
    ]);
  });

  test('equal displayed profits share a rank', () => {
    expect(
      ranking(profile('A', 10, 0), profile('B', 10.004, 0), profile('C', 11, 0)).map(([rank]) => rank),
    ).toEqual([1, 1, 3]);
  });

  test("a profile's cap counts", () => {
    expect(
      ranking(profile('A', 10, 0), profile('B', 30, 0, 0, { platformTerms: { cap: 4 } }))[0].slice(0, 3),
    ).toEqual([1, 'B', '51.00']);
  });
});

describe('structure', () => {
  test('the stack totals what the buyer pays', () => {
    const figures = figuresOf(
      describeStructure(order(100, 40, { vatRate: 20, fees: [percentFee('platform', 10)] }), format),
    );
    expect(figures).toMatchObject({
      cost: '40.00',
      fees: '10.00',
      tax: '20.00',
      profit: '50.00',
      'buyer-pays': '120.00',
    });
  });

  test('a loss is a shortfall past the price', () => {
    expect(describeStructure(order(100, 125), format).bars[0].shortfall).toMatchObject({
      size: 25,
      share: '25.0%',
    });
  });
});

describe('saved items', () => {
  const items = [
    saved('margin', 'High', order(100, 40)),
    saved('delivery', 'Low', order(100, 110)),
    saved('discount', 'Offer', order(100, 40, { discount: { mode: 'rate', value: 50 } })),
    saved('margin', 'Free', order(0, 1)),
    saved('margin', 'Won', order(1000, 10), { currency: 'KRW' }),
    saved('target', 'Goal', target(10, 70)),
    saved('target', 'Impossible', target(10, 100)),
    saved('vat', 'Tax', { amount: 1, vatRate: 5, amountIs: 'net' }),
  ];

  test('each unusable one has its reason', () => {
    expect(items.slice(3).map((item) => whyUnusable(item, format))).toEqual([
      undefined,
      'In KRW, not USD',
      undefined,
      'It has no recommended price',
      'A VAT item is not a sale',
    ]);
    expect(orderOf(items[5], 2).price).toBe(33.34);
  });

  test('the summary averages the sales that have a margin, and says how many', () => {
    const summary = summariseHistory(items, format);
    expect(figuresOf(describeSummary(summary, format))).toMatchObject({
      'average-margin': '23.3%',
      sentence: expect.stringContaining('3 items'),
      'count-margin': '3',
      'count-cost': '0',
      count: '8',
      notes: ['1 item is not in USD, and so left out of the margins.'],
    });
    expect(summary.extremes.map(({ entries }) => entries[0].item.name)).toEqual(['Low', 'High']);
  });
});
