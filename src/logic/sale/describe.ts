import { feeLabels, labels } from '@/wording/fields';
import { resultLabels, resultNotes } from '@/wording/results';
import { type Exact, isZero } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { roundHalfUp } from '../numbers/round';
import {
  addUp,
  barParts,
  type ColouredEntry,
  type LedgerEntry,
  nonZero,
  subtracted,
} from '../outcome/ledger';
import type { StackedBar, Table } from '../outcome/outcome';
import type { SaleInputs } from '../records/inputs';
import { hasTerms, summariseFee } from './feeForm';
import { EVEN_WITHIN, type Sale, statusOf } from './sale';

export function costEntries(sale: Sale, format: Formatter): ColouredEntry[] {
  return nonZero<ColouredEntry>([
    { label: labels.cost, amount: sale.goodsCost, swatch: 'cost' },
    ...sale.fees.map(({ fee, amount }) => ({
      label: feeLabels[fee.kind],
      detail: fee.mode === 'percent' || hasTerms(fee) ? summariseFee(fee, format) : undefined,
      amount,
      swatch: fee.kind,
    })),
  ]);
}

export const vatEntry = (sale: Sale): ColouredEntry => ({
  label: resultLabels.vat,
  amount: sale.vat,
  swatch: 'tax',
});

export const profitEntry = (sale: Sale): ColouredEntry => ({
  label: resultLabels.netProfit,
  amount: sale.profit,
  swatch: sale.status === 'loss' ? 'shortfall' : 'profit',
  tone: sale.status,
});

/** What the buyer pays, split into costs, tax and profit. A loss runs on past the end of it. */
export function saleBar(sale: Sale, format: Formatter, costs = costEntries(sale, format)): StackedBar {
  const parts = (entries: ColouredEntry[]) => barParts(entries, sale.buyerPays, format);
  const [shortfall] = parts([
    { label: resultLabels.shortfall, amount: sale.profit.neg(), swatch: 'shortfall' },
  ]);
  return {
    basis: resultLabels.ofBuyerPays,
    parts: parts([...costs, vatEntry(sale), ...(sale.status === 'profit' ? [profitEntry(sale)] : [])]),
    shortfall: sale.status === 'loss' ? shortfall : undefined,
  };
}

export function saleReceipt(
  inputs: SaleInputs,
  sale: Sale,
  format: Formatter,
  title = resultLabels.breakdown,
): Table {
  const revenue: LedgerEntry = { label: resultLabels.netRevenue, amount: sale.netRevenue };
  const adjustments = nonZero([
    { label: labels.discount, amount: sale.discount.neg() },
    { label: labels.buyerShipping, amount: sale.buyerShipping },
    ...subtracted(inputs.priceIncludesVat ? [vatEntry(sale)] : []),
  ]);
  const toProfit = addUp([revenue, ...subtracted(costEntries(sale, format))], profitEntry(sale), format);
  if (adjustments.length === 0) return { title, rows: toProfit };
  const toRevenue = addUp(
    [{ label: resultLabels.sales, amount: sale.listed }, ...adjustments],
    revenue,
    format,
  );
  return { title, rows: [...toRevenue, ...toProfit.slice(1)] };
}

/** Explains a status chip that seems to contradict the rounded profit. */
export function roundingNotes(profit: Exact, format: Formatter): string[] {
  const isEven = statusOf(profit) === 'even';
  if (isEven === isZero(roundHalfUp(profit, format.decimals))) return [];
  const finer = resultNotes.beforeRounding(format.fine(profit));
  return isEven ? [finer, resultNotes.evenWithin(format.plain(EVEN_WITHIN))] : [finer];
}
