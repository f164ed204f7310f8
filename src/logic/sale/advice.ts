import { exact, type Exact, larger, minorUnit, percentOf, smaller, ZERO } from '../numbers/exact';
import { roundDownTo, roundUpTo } from '../numbers/round';
import type { SaleInputs } from '../records/inputs';
import { NO_DISCOUNT, settleSale } from './sale';
import { BREAK_EVEN, solvePrice } from './solve';

const TENTH = minorUnit(1);
const MOST_STOPS = 200n;

/** The deepest discount that leaves no loss, rounded down. Null when the full price already loses. */
export function deepestDiscount(inputs: SaleInputs, decimals: number) {
  const fullPrice = { ...inputs, discount: NO_DISCOUNT };
  const { profit, listed } = settleSale(fullPrice);
  const floor = solvePrice(fullPrice, BREAK_EVEN, decimals);
  if (profit.lt(0n) || (floor.kind !== 'found' && floor.kind !== 'anyPrice')) return null;
  const room =
    floor.kind === 'found' ? larger(ZERO, listed.sub(floor.threshold.mul(inputs.quantity))) : listed;
  return {
    rate: roundDownTo(percentOf(room, listed) ?? ZERO, TENTH),
    amount: roundDownTo(room, minorUnit(decimals)),
  };
}

/** How many percent more sales earn the old profit, rounded up. Null when no volume can. */
export function extraSalesNeeded(oldProfit: Exact, newProfit: Exact): Exact | null {
  return newProfit.gt(0n) ? roundUpTo(oldProfit.sub(newProfit).mul(100n).div(newProfit), TENTH) : null;
}

export interface PriceScale {
  low: Exact;
  high: Exact;
  step: Exact;
}

/** A slider's range in round steps, with room on both sides of the prices that it marks. */
export function priceScale(marked: Exact[], decimals: number): PriceScale {
  const unit = minorUnit(decimals);
  const low = marked.reduce(smaller).mul(exact(0.75));
  const high = larger(marked.reduce(larger).mul(exact(1.25)), unit.mul(100n));
  let step = unit;
  // Steps of 1, 5, 10, 50, 100 and so on, in minor units.
  for (let factor = 5n; high.sub(low).div(step).gt(MOST_STOPS); factor = 7n - factor) step = step.mul(factor);
  return { low: roundDownTo(low, step), high: roundUpTo(high, step), step };
}

export const placeOnScale = ({ low, high }: PriceScale, price: Exact): number =>
  Math.min(1, Math.max(0, price.sub(low).div(high.sub(low)).valueOf()));

export function priceAtPlace({ low, high, step }: PriceScale, place: number): Exact {
  const stops = high.sub(low).div(step).valueOf();
  return low.add(step.mul(Math.round(Math.min(1, Math.max(0, place)) * stops)));
}

export function nudgePrice({ low, high, step }: PriceScale, price: Exact, direction: 1 | -1): Exact {
  const next = direction === 1 ? roundDownTo(price, step).add(step) : roundUpTo(price, step).sub(step);
  return smaller(high, larger(low, next));
}
