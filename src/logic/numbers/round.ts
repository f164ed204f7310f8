import { type Exact, fitsField, MAX_DIGITS, minorUnit } from './exact';

// Fraction's own round() sends negative ties toward zero.
function nearestMinorUnits(value: Exact, decimals: number): bigint {
  return value.s * ((2n * value.n * minorUnit(decimals).d + value.d) / (2n * value.d));
}

export const roundHalfUp = (value: Exact, decimals: number): Exact =>
  minorUnit(decimals).mul(nearestMinorUnits(value, decimals));

export const roundUpTo = (value: Exact, step: Exact): Exact => value.div(step).ceil().mul(step);

export const roundDownTo = (value: Exact, step: Exact): Exact => value.div(step).floor().mul(step);

export function roundedDigits(value: Exact, decimals: number) {
  const units = nearestMinorUnits(value, decimals);
  const digits = String(units < 0n ? -units : units).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return { negative: units < 0n, whole: digits.slice(0, point), fraction: digits.slice(point) };
}

/** The nearest number that a field can hold, or null when it is negative or its whole part is too long. */
export function toStored(value: Exact, mostDecimals = MAX_DIGITS): number | null {
  const wholeDigits = value.lt(1n) ? 0 : String(value.n / value.d).length;
  const decimals = Math.max(0, Math.min(mostDecimals, MAX_DIGITS - wholeDigits));
  const { negative, whole, fraction } = roundedDigits(value, decimals);
  const stored = Number(`${whole}.${fraction}`);
  return !negative && fitsField(stored) ? stored : null;
}
