import { typeNames } from '@/wording/calculators';
import { summaryText as text } from '@/wording/pro';
import { exact, sum } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { barParts } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, plainRow, type Table } from '../outcome/outcome';
import { type Calculation, CALCULATOR_TYPES } from '../records/data';
import { settleSale, statusOf } from '../sale/sale';
import { meanOf } from '../numbers/mean';
import { describesSale } from './eligible';

const MOST_LISTED = 3;

export function summariseHistory(items: Calculation[], format: Formatter) {
  const sales = items.filter(
    (item) => item.type === 'margin' || item.type === 'delivery' || item.type === 'discount',
  );
  const usable = sales.filter((item) => describesSale(item, format.currency));
  const ranked = usable
    .flatMap((item) => {
      const sale = 'price' in item.inputs ? settleSale(item.inputs) : null;
      return sale?.margin ? [{ item, margin: sale.margin, tone: sale.status }] : [];
    })
    .sort((a, b) => a.margin.compare(b.margin));
  const listed = Math.min(MOST_LISTED, Math.max(1, Math.floor(ranked.length / 2)));
  return {
    total: items.length,
    counts: CALCULATOR_TYPES.map((type) => ({
      type,
      count: items.filter((item) => item.type === type).length,
    })),
    average: meanOf(ranked.map(({ margin }) => margin)),
    averaged: ranked.length,
    losing: ranked.filter(({ tone }) => tone === 'loss').length,
    otherCurrency: sales.length - usable.length,
    extremes: [
      { title: text.lowest, entries: ranked.slice(0, listed) },
      { title: text.highest, entries: ranked.slice(-listed).reverse() },
    ].filter(({ entries }) => entries.length > 0),
  };
}

type Summary = ReturnType<typeof summariseHistory>;

export const extremeTables = ({ extremes }: Summary, format: Formatter): Table[] =>
  extremes.map(({ title, entries }) => ({
    title,
    rows: entries.map(({ item, margin, tone }) => ({
      label: item.name,
      cells: [{ text: format.percent(margin), tone }],
    })),
  }));

export function describeSummary(summary: Summary, format: Formatter): Outcome {
  const { average, counts, total } = summary;
  const entries = counts.map(({ type, count }) => ({
    id: `count-${type}`,
    label: typeNames[type],
    amount: exact(count),
    swatch: `${type}Type` as const,
  }));
  return {
    ...NO_DETAILS,
    headline: {
      id: 'average-margin',
      label: text.headline,
      text: format.percent(average),
      tone: average ? statusOf(average) : 'even',
    },
    sentence: text.averagedOver(summary.averaged, summary.losing),
    bars: [{ parts: barParts(entries, sum(entries.map(({ amount }) => amount)), format) }],
    summary: {
      title: text.byType,
      rows: [
        ...entries.map(({ id, label, amount, swatch }) => ({
          ...plainRow(label, format.plain(amount), id),
          swatch,
        })),
        { ...plainRow(text.all, format.plain(exact(total)), 'count'), role: 'total' },
      ],
    },
    notes: summary.otherCurrency ? [text.otherCurrency(summary.otherCurrency, format.currency)] : [],
  };
}
