import { type Exact, minorUnit } from './exact';

const KEPT = minorUnit(6);

function addUnreduced(values: Exact[]): [numerator: bigint, denominator: bigint] {
  const [only] = values;
  if (only && values.length === 1) return [only.s * only.n, only.d];
  const half = values.length >> 1;
  const [[a, b], [c, d]] = [addUnreduced(values.slice(0, half)), addUnreduced(values.slice(half))];
  return [a * d + c * b, b * d];
}

/**
 * The mean, cut toward zero at six decimals, which rounds half-up to fewer just as the exact mean does.
 * Reducing after each addition would take minutes: thousands of margins share few factors.
 */
export function meanOf(values: Exact[]): Exact | null {
  if (values.length === 0) return null;
  const [numerator, denominator] = addUnreduced(values);
  return KEPT.mul((numerator * KEPT.d) / (denominator * BigInt(values.length)));
}
