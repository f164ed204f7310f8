import { Fraction } from 'fraction.js';

/** A BigInt ratio. Every figure is computed in these and rounded only for display. */
export type Exact = Fraction;

export const MAX_DIGITS = 12;
export const ZERO = new Fraction(0n);
export const ONE = new Fraction(1n);

/** The decimal digits that a stored number was typed with, never in exponent form. */
export function decimalText(stored: number): string {
  const text = String(stored);
  return text.includes('e-') ? stored.toFixed(MAX_DIGITS).replace(/\.?0+$/, '') : text;
}

/** Twelve digits survive as a JSON number, so a stored number is a carrier of digits and never an operand. */
export function fitsField(stored: number): boolean {
  if (!(stored >= 0 && stored < 10 ** MAX_DIGITS)) return false;
  if (Number.isInteger(stored)) return true;
  const text = decimalText(stored);
  return Number(text) === stored && text.replace(/^0?\.|\./, '').length <= MAX_DIGITS;
}

export const exact = (stored: number): Exact =>
  new Fraction(Number.isInteger(stored) ? BigInt(stored) : decimalText(stored));

export const exactFromDigits = (digits: string): Exact => new Fraction(digits);

export const fromPercent = (stored: number): Exact => exact(stored).div(100n);

export const isZero = (value: Exact) => value.n === 0n;

export const sum = (values: Exact[]): Exact => values.reduce((total, value) => total.add(value), ZERO);

export const smaller = (a: Exact, b: Exact) => (a.lte(b) ? a : b);

export const larger = (a: Exact, b: Exact) => (a.gte(b) ? a : b);

export const percentOf = (part: Exact, whole: Exact): Exact | null =>
  isZero(whole) ? null : part.mul(100n).div(whole);

const minorUnitsByDecimals: Exact[] = [];

/** Cached, because every displayed figure is rounded to a minor unit. */
export function minorUnit(decimals: number): Exact {
  minorUnitsByDecimals[decimals] ??= new Fraction(1n, BigInt(`1${'0'.repeat(decimals)}`));
  return minorUnitsByDecimals[decimals];
}
