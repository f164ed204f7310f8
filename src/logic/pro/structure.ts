import { labels } from '@/wording/fields';
import { structureText } from '@/wording/pro';
import { resultLabels, vatText } from '@/wording/results';
import type { Formatter } from '../numbers/format';
import { addUpWithShares, type ColouredEntry, moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome } from '../outcome/outcome';
import type { SaleInputs } from '../records/inputs';
import { profitEntry, roundingNotes, saleBar, saleReceipt, vatEntry } from '../sale/describe';
import { settleSale } from '../sale/sale';

export function describeStructure(order: SaleInputs, format: Formatter): Outcome {
  const sale = settleSale(order);
  const costs: ColouredEntry[] = [
    { id: 'cost', label: labels.cost, amount: sale.goodsCost, swatch: 'cost' },
    { id: 'fees', label: resultLabels.fees, amount: sale.feeTotal, swatch: 'fees' },
  ];
  const stack = [
    ...costs,
    { ...vatEntry(sale), id: 'tax', label: vatText.tax },
    { ...profitEntry(sale), id: 'profit' },
  ];
  return {
    ...NO_DETAILS,
    headline: moneyHeadline(
      { id: 'net-profit', label: resultLabels.netProfit, tone: sale.status },
      sale.profit,
      format,
    ),
    status: sale.status,
    bars: [saleBar(sale, format, costs)],
    summary: {
      title: structureText.stack,
      columns: [resultLabels.share, labels.amount],
      rows: addUpWithShares(
        stack,
        { id: 'buyer-pays', label: resultLabels.buyerPays, amount: sale.buyerPays },
        format,
      ),
    },
    notes: roundingNotes(sale.profit, format),
    breakdown: [saleReceipt(order, sale, format)],
  };
}
