import { resultLabels } from '@/wording/results';
import { type Exact, isZero, percentOf, sum } from '../numbers/exact';
import { type Formatter, withPlus } from '../numbers/format';
import { roundHalfUp } from '../numbers/round';
import type { BarPart, Figure, Swatch, TableRow, Tone } from './outcome';

export interface LedgerEntry {
  label: string;
  amount: Exact;
  detail?: string;
  swatch?: Swatch;
  id?: string;
  tone?: Tone;
}

export type ColouredEntry = LedgerEntry & { swatch: Swatch };

export const nonZero = <Entry extends LedgerEntry>(entries: Entry[]) =>
  entries.filter(({ amount }) => !isZero(amount));

export const subtracted = (entries: LedgerEntry[]) =>
  entries.map((entry) => ({ ...entry, amount: entry.amount.neg() }));

/** A column and its total, each rounded by itself, with a Rounding row wherever they would not add up. */
export function addUp(entries: LedgerEntry[], total: LedgerEntry, format: Formatter): TableRow[] {
  const row = ({ label, detail, swatch, amount, id, tone }: LedgerEntry): TableRow => ({
    label,
    detail,
    swatch,
    cells: [{ text: format.money(amount), id, tone }],
  });
  const shown = ({ amount }: LedgerEntry) => roundHalfUp(amount, format.decimals);
  const gap = shown(total).sub(sum(entries.map(shown)));
  const rounding: TableRow[] = isZero(gap)
    ? []
    : [{ label: resultLabels.rounding, role: 'rounding', cells: [{ text: withPlus(format.money(gap)) }] }];
  return [...entries.map(row), ...rounding, { ...row(total), role: 'total' }];
}

/** As `addUp`, with each entry's share of the total in front of its amount. */
export function addUpWithShares(entries: LedgerEntry[], total: LedgerEntry, format: Formatter): TableRow[] {
  return addUp(entries, total, format).map((row, at) => {
    const entry = entries[at];
    const share = entry ? format.percent(percentOf(entry.amount, total.amount)) : '';
    return { ...row, cells: [{ text: share }, ...row.cells] };
  });
}

export function barParts(entries: ColouredEntry[], whole: Exact, format: Formatter): BarPart[] {
  return entries
    .filter(({ amount }) => amount.gt(0n))
    .map(({ label, swatch, amount }) => ({
      label,
      swatch,
      size: amount.valueOf(),
      share: format.percent(percentOf(amount, whole)),
    }));
}

export function moneyHeadline(
  figure: Pick<Figure, 'id' | 'label' | 'tone'>,
  amount: Exact | null | undefined,
  format: Formatter,
): Figure {
  const text = format.money(amount);
  return amount ? { ...figure, text, unit: format.currency } : { ...figure, text, tone: 'even' };
}
