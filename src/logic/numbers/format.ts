import { decimalText, exact, type Exact, isZero, MAX_DIGITS } from './exact';
import type { Notation } from './notation';
import { roundedDigits } from './round';

export const NO_FIGURE = '—';
/** A unit cost is shown and copied with this many decimals more than money has. */
export const EXTRA_DECIMALS = 2;

type Maybe = Exact | null | undefined;

export type Formatter = ReturnType<typeof createFormatter>;

export const withPlus = (text: string) => (/^[^−]*[1-9]/.test(text) ? `+${text}` : text);

/** The one formatter. Hermes cannot pass a BigInt to Intl, so the digits are grouped here. */
export function createFormatter(notation: Notation, currency: string, decimals: number) {
  const groupStarts = notation.indian ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;

  function digits(value: Maybe, least: number, most = least, unit = ''): string {
    if (!value) return NO_FIGURE;
    const { negative, whole, fraction } = roundedDigits(value, most);
    const shown = fraction.replace(/0+$/, '').padEnd(least, '0');
    return `${negative ? '−' : ''}${whole.replace(groupStarts, notation.group)}${shown && notation.decimal}${shown}${unit}`;
  }

  const entry = (stored: number) => decimalText(stored).replace('.', notation.decimal);

  return {
    notation,
    currency,
    decimals,
    money: (value: Maybe) => digits(value, decimals),
    percent: (value: Maybe) => digits(value, 1, 1, '%'),
    points: (value: Maybe) => withPlus(digits(value, 1, 1, ' pts')),
    /** A count or factor, without trailing zeros. */
    plain: (value: Maybe, most = MAX_DIGITS) => digits(value, 0, most),
    /** Money with the decimals that show what rounding hides. Never shows a small cost as free. */
    fine(value: Exact) {
      const text = digits(value, decimals, decimals + EXTRA_DECIMALS);
      return isZero(value) || /[1-9]/.test(text) ? text : digits(value, decimals, 8);
    },
    /** An amount that the user gave, with every digit of it. */
    given: (stored: number) => digits(exact(stored), decimals, MAX_DIGITS),
    rate: (stored: number) => `${entry(stored)}%`,
    /** Text for a field: no grouping, so it reads back the same. */
    entry,
    optionalEntry: (stored: number | undefined) => (stored ? entry(stored) : ''),
  };
}
