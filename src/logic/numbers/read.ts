import { findCurrency } from './currencies';
import { MAX_DIGITS } from './exact';
import type { Notation } from './notation';

export type Misreading = 'negative' | 'notNumber' | 'separators' | 'tooLong';

export type TypedNumber =
  | { kind: 'blank' }
  | { kind: 'refused'; cause: Misreading }
  | {
      kind: 'number';
      value: number;
      /** Two readings were valid and the mark is not the device's decimal one. */
      ambiguous: boolean;
      sign?: 'percent' | 'amount';
    };

const LONGEST_TEXT = 64;
const SCRIPT_ZEROS = [0x0660, 0x06f0, 0x0966];
const CURRENCY_SIGN = /^[a-z]{0,3}[$¢-¥֏؋৳฿៛\u20a0-\u20c1﷼￠￡￥￦][a-z]{0,3}$/i;
const CURRENCY_WORD = /^(kr|zł|kč|ft|lei|лв|руб|грн|rs|rp|rm|r|s?fr|tl|ksh|s\/|đ|원|円|元|د\.[إك]|ر\.س)\.?$/i;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

function toLatin(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) =>
      String(SCRIPT_ZEROS.map((zero) => digit.charCodeAt(0) - zero).find((value) => value <= 9)),
    )
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
    .replace(/[’‘ʼ\u066c]/g, "'")
    .replace(/。/g, '.')
    .replace(/\s/g, ' ')
    .trim();
}

function signOf(affix: string) {
  if (affix === '%' || affix === '٪') return 'percent';
  const isCurrency =
    CURRENCY_SIGN.test(affix) || CURRENCY_WORD.test(affix) || findCurrency(affix.toUpperCase());
  return isCurrency ? 'amount' : undefined;
}

function splitAtDecimal(figure: string, notation: Notation) {
  const doubtfulMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(figure)?.[1];
  const ambiguous = doubtfulMark !== undefined && doubtfulMark !== notation.decimal;
  const allGroups = doubtfulMark ? doubtfulMark === notation.group : GROUPED.test(figure);
  if (allGroups || /^\d+$/.test(figure)) return { whole: figure, fraction: '', ambiguous };

  const [, whole = '', mark, fraction = ''] = /^(.*)([.,\u066b])(\d*)$/.exec(figure) ?? [];
  const valid = mark && !whole.includes(mark) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  return valid ? { whole, fraction, ambiguous } : null;
}

const refuse = (cause: Misreading): TypedNumber => ({ kind: 'refused', cause });

/** The one reader of typed and pasted numbers. */
export function readNumber(typed: string, notation: Notation): TypedNumber {
  const trimmed = typed.trim();
  if (trimmed.length > LONGEST_TEXT) return refuse('tooLong');
  const text = trimmed && toLatin(trimmed);
  // A lone mark is the first key of ".5", not yet a mistake.
  if (/^[.,\u066b]?$/.test(text)) return { kind: 'blank' };
  if (/^\D*[-−–]\D*\d|\d[-−–]$|^\(.*\d.*\)$/.test(text)) return refuse('negative');

  // The dot of "Rs. 50" ends the abbreviation; the dot of "$.50" is a decimal mark.
  const parts = /^((?:rs|s?fr|kr|rp)\.|[^\d.,\u066b]*) *([.,\u066b]?\d[\d.,\u066b' ]*)(\D*)$/i.exec(text);
  if (!parts) return refuse('notNumber');
  const [before = '', figure = '', after = ''] = parts.slice(1).map((part) => part.trim());
  const signs = [before, after].filter(Boolean).map(signOf);
  if (signs.some((sign) => !sign || sign !== signs[0])) return refuse('notNumber');

  const split = splitAtDecimal(figure, notation);
  if (!split) return refuse('separators');
  const whole = split.whole.replace(/\D/g, '').replace(/^0+/, '');
  const fraction = split.fraction.replace(/0+$/, '');
  if (whole.length + fraction.length > MAX_DIGITS) return refuse('tooLong');
  return {
    kind: 'number',
    value: Number(`0${whole}.${fraction}`),
    ambiguous: split.ambiguous,
    sign: signs[0],
  };
}
