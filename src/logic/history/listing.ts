import { typeNames } from '@/wording/calculators';
import { historyText } from '@/wording/history';
import { dayLabel } from '../dates';
import { type Formatter, withPlus } from '../numbers/format';
import type { Calculation, CalculatorType } from '../records/data';
import { marginOf, outcomeOf } from './saved';
import { sortByName } from './search';

export const HISTORY_ORDERS = ['recent', 'name', 'margin'] as const;

export type HistoryOrder = (typeof HISTORY_ORDERS)[number];

function highestFirst(items: Calculation[], score: (item: Calculation) => number): Calculation[] {
  return items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

export function orderHistory(items: Calculation[], order: HistoryOrder): Calculation[] {
  if (order === 'name') return sortByName(items);
  if (order === 'recent') return highestFirst(items, (item) => Date.parse(item.updatedAt));
  return highestFirst(items, ({ results }) =>
    typeof results.margin === 'number' ? results.margin : -Number.MAX_VALUE,
  );
}

/** What a list row says of an item. It is worked out afresh, so it always matches the calculator. */
export function listEntry(item: Calculation, format: Formatter) {
  const { headline, status } = outcomeOf(item, format);
  const margin = marginOf(item, format.decimals);
  return {
    amount: status ? withPlus(headline.text) : headline.text,
    unit: headline.unit,
    tone: headline.tone,
    caption: margin ? historyText.margin(format.percent(margin)) : headline.label,
    detail: `${typeNames[item.type]} · ${dayLabel(item.updatedAt)}`,
  };
}

export const filterHistory = (items: Calculation[], type: CalculatorType | null, frequentOnly: boolean) =>
  items.filter((item) => (!type || item.type === type) && (!frequentOnly || item.favorite));
