import { exact, type Exact, fromPercent, isZero, larger, minorUnit, ZERO } from '../numbers/exact';
import { roundUpTo, toStored } from '../numbers/round';
import type { GoalKind, SaleInputs } from '../records/inputs';
import { type Sale, settleSale } from './sale';

export interface Goal {
  kind: GoalKind;
  value: Exact;
}

export type Unsolved = 'anyPrice' | 'unreachable' | 'tooLong';

export interface FoundPrice {
  kind: 'found';
  /** Where the goal is met exactly. */
  threshold: Exact;
  /** The lowest price in whole minor units that meets it. */
  price: Exact;
}

export type Solution = FoundPrice | { kind: Unsolved };

export const BREAK_EVEN: Goal = { kind: 'profit', value: ZERO };

/** Not below zero exactly when the sale meets the goal. */
export function surplus(sale: Sale, { kind, value }: Goal): Exact {
  const rate = value.div(100n);
  switch (kind) {
    case 'margin':
      return sale.profit.sub(sale.netRevenue.mul(rate));
    case 'markup':
      return sale.profit.sub(sale.totalCost.mul(rate));
    case 'foodCost':
      return sale.netRevenue.mul(rate).sub(sale.goodsCost);
    case 'profit':
      return sale.profit.sub(value);
  }
}

/** The prices at which the sale stops being a straight line: a discount, a minimum or a cap gives way. */
function bends(inputs: SaleInputs): Exact[] {
  const paying = inputs.discount.mode === 'amount' ? exact(inputs.discount.value).div(inputs.quantity) : ZERO;
  const prices = [ZERO, paying];
  for (const fee of inputs.fees) {
    if (fee.mode !== 'percent' || !(fee.min || fee.cap)) continue;
    const shareAt = (price: Exact) =>
      settleSale(inputs, price).feeBases[fee.base ?? 'sale'].mul(fromPercent(fee.value));
    const start = shareAt(paying);
    const slope = shareAt(paying.add(1n)).sub(start);
    for (const limit of [exact(fee.min ?? 0), exact(fee.cap ?? 0)]) {
      if (!isZero(slope) && limit.gt(start)) prices.push(paying.add(limit.sub(start).div(slope)));
    }
  }
  return prices.sort((a, b) => a.compare(b)).filter((price, at) => !prices[at - 1]?.equals(price));
}

export const fitsPriceField = (price: Exact) => exact(toStored(price) ?? 0).equals(price);

/**
 * Solves the sale formula for the lowest price that meets a goal; `inputs.price` is ignored.
 * Minimums and caps can make the surplus fall and rise again, so each straight stretch is tried in turn.
 */
export function solvePrice(inputs: SaleInputs, goal: Goal, decimals: number): Solution {
  const step = minorUnit(decimals);
  const surplusAt = (price: Exact) => surplus(settleSale(inputs, price), goal);
  const starts = bends(inputs);
  let metSince: Exact | null = null;

  for (const [at, start] of starts.entries()) {
    const end = starts[at + 1];
    const probe = end ?? start.add(1n);
    const opening = surplusAt(start);
    const slope = surplusAt(probe).sub(opening).div(probe.sub(start));
    if (opening.gte(0n)) metSince ??= start;
    else metSince = slope.gt(0n) ? start.sub(opening.div(slope)) : null;
    if (!metSince) continue;

    const price = larger(roundUpTo(larger(metSince, start), step), step);
    if ((end && price.gt(end)) || opening.add(slope.mul(price.sub(start))).lt(0n)) continue;
    if (isZero(metSince)) return { kind: 'anyPrice' };
    return fitsPriceField(price) ? { kind: 'found', threshold: metSince, price } : { kind: 'tooLong' };
  }
  return { kind: 'unreachable' };
}

/** The price to show: 0 when every price will do, null when none will. */
export function solvedPrice(solution: Solution): Exact | null {
  if (solution.kind === 'found') return solution.price;
  return solution.kind === 'anyPrice' ? ZERO : null;
}
