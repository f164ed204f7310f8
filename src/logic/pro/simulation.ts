import { simulationText as text } from '@/wording/pro';
import { resultLabels } from '@/wording/results';
import { orderOf } from '../history/saved';
import { exact, type Exact, fromPercent, isZero, ONE, sum } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { addUp, moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, plainRow, type Table } from '../outcome/outcome';
import { type Calculation, SIMULATED_MONTHS, type Simulation } from '../records/data';
import type { SaleInputs } from '../records/inputs';
import { roundingNotes } from '../sale/describe';
import { settleSale, statusOf } from '../sale/sale';

export interface Plan {
  items: { name: string; order: SaleInputs; units: number }[];
  fixedCosts: number;
  growthPct: number;
}

type Forecast = ReturnType<typeof forecast>;

/** Until it holds an item or an amount, a simulation follows the currency setting. */
export const isStarted = ({ items, fixedCosts }: Simulation) => items.length > 0 || fixedCosts > 0;

export const withUnits = ({ items }: Simulation, id: string, unitsPerMonth: number) => ({
  items: items.map((item) => (item.calculationId === id ? { ...item, unitsPerMonth } : item)),
});

export function simulatedProducts({ items }: Simulation, calculations: Calculation[], decimals: number) {
  return items.flatMap(({ calculationId, unitsPerMonth: units }) => {
    const item = calculations.find(({ id }) => id === calculationId);
    return item ? [{ id: item.id, name: item.name, order: orderOf(item, decimals), units }] : [];
  });
}

export const listPlan = ({ items, fixedCosts, growthPct }: Plan, format: Formatter) => [
  ...items.map(({ name, units }) => plainRow(text.unitsOf(name), format.plain(exact(units)))),
  plainRow(text.fixedCosts, format.given(fixedCosts)),
  plainRow(text.growth, format.rate(growthPct)),
];

export function forecast({ items, fixedCosts, growthPct }: Plan) {
  const fixed = exact(fixedCosts);
  const products = items.map(({ name, order, units }) => {
    const { profit, netRevenue } = settleSale(order);
    return {
      name,
      units: exact(units),
      profit: profit.div(order.quantity),
      revenue: netRevenue.div(order.quantity),
    };
  });
  const monthly = (figure: 'profit' | 'revenue') =>
    sum(products.map((product) => product[figure].mul(product.units)));
  const [revenue, contribution] = [monthly('revenue'), monthly('profit')];

  const months: { revenue: Exact; profit: Exact }[] = [];
  for (let scale = ONE; months.length < SIMULATED_MONTHS; scale = scale.mul(fromPercent(growthPct).add(1n))) {
    months.push({ revenue: revenue.mul(scale), profit: contribution.mul(scale).sub(fixed) });
  }

  // Until units are entered, the items are taken to sell in equal numbers.
  const units = sum(products.map((product) => product.units));
  const perUnit = isZero(units)
    ? sum(products.map(({ profit }) => profit)).div(products.length || 1)
    : contribution.div(units);
  return {
    products,
    fixed,
    months,
    first: { revenue, profit: contribution.sub(fixed) },
    year: {
      revenue: sum(months.map((month) => month.revenue)),
      profit: sum(months.map((month) => month.profit)),
    },
    unitsToCover: perUnit.gt(0n) ? fixed.div(perUnit).ceil() : null,
  };
}

function monthByMonth({ months, year }: Forecast, format: Formatter): Table {
  const column = (figure: 'revenue' | 'profit') =>
    addUp(
      months.map((month, at) => ({ label: text.month(at + 1), amount: month[figure] })),
      { label: text.year, amount: year[figure] },
      format,
    );
  const [revenue, profit] = [column('revenue'), column('profit')];
  return {
    title: text.byMonth,
    columns: [text.revenue, text.profit],
    // Either column may have a Rounding row that the other lacks.
    rows: (revenue.length > profit.length ? revenue : profit).map((row) => ({
      ...row,
      cells: [revenue, profit].map(
        (rows) => rows.find(({ label }) => label === row.label)?.cells[0] ?? { text: '' },
      ),
    })),
  };
}

function firstMonth({ products, fixed, first }: Forecast, format: Formatter): Table {
  const contributions = products.map(({ name, units, profit }) => ({
    label: name,
    detail: `${format.plain(units)} × ${format.fine(profit)}`,
    amount: profit.mul(units),
  }));
  const total = { label: resultLabels.netProfit, amount: first.profit, tone: statusOf(first.profit) };
  return {
    title: text.firstMonth,
    rows: addUp([...contributions, { label: text.fixedCosts, amount: fixed.neg() }], total, format),
  };
}

function coverSentence({ fixed, unitsToCover, products }: Forecast, format: Formatter) {
  if (isZero(fixed)) return undefined;
  return unitsToCover ? text.covers(format.plain(unitsToCover), products.length > 1) : text.neverCovers;
}

export function describePlan(plan: Plan | null, format: Formatter): Outcome {
  const result = plan && forecast(plan);
  const status = result && statusOf(result.first.profit);
  const outcome: Outcome = {
    ...NO_DETAILS,
    headline: moneyHeadline(
      { id: 'monthly-profit', label: text.headline, tone: status ?? undefined },
      result?.first.profit,
      format,
    ),
    status,
    figures: [
      { id: 'monthly-revenue', label: text.monthlyRevenue, text: format.money(result?.first.revenue) },
      { id: 'year-profit', label: text.yearProfit, text: format.money(result?.year.profit) },
      { id: 'break-even-units', label: text.breakEvenUnits, text: format.plain(result?.unitsToCover) },
    ],
  };
  if (!result) return outcome;

  const months = result.months.map(({ revenue, profit }) => ({
    revenue: { size: revenue.valueOf(), text: format.money(revenue) },
    profit: { size: profit.valueOf(), text: format.money(profit) },
  }));
  return {
    ...outcome,
    sentence: coverSentence(result, format),
    graph: {
      months,
      description: text.graph(outcome.headline.text, format.money(result.months.at(-1)?.profit)),
    },
    notes: roundingNotes(result.first.profit, format),
    breakdown: [firstMonth(result, format), monthByMonth(result, format)],
  };
}
