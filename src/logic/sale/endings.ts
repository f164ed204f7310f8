import { exact, type Exact, exactFromDigits, ONE } from '../numbers/exact';
import { roundUpTo } from '../numbers/round';
import type { PriceEnding } from '../records/inputs';

export function endingsFor(decimals: number): PriceEnding[] {
  if (decimals === 0) return ['10', '100', '1000'];
  return decimals === 1 ? ['0.5', '1', '10', '100'] : ['.99', '.95', '0.5', '1', '10', '100'];
}

/** The first price with this ending that is not below `price`. */
export function raiseToEnding(price: Exact, ending: PriceEnding): Exact {
  if (!ending.startsWith('.')) return roundUpTo(price, exactFromDigits(ending));
  const cents = exact(Number(ending));
  return roundUpTo(price.sub(cents), ONE).add(cents);
}
