import { labels } from '@/wording/fields';
import { discountText, resultLabels } from '@/wording/results';
import type { Formatter } from '../numbers/format';
import { moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, type TableRow } from '../outcome/outcome';
import type { SaleForm } from '../records/forms';
import type { SaleInputs } from '../records/inputs';
import { deepestDiscount, extraSalesNeeded } from '../sale/advice';
import { roundingNotes, saleBar, saleReceipt } from '../sale/describe';
import { NO_DISCOUNT, type Sale, settleSale } from '../sale/sale';
import { saleForm } from '../sale/saleForm';
import type { Calculator } from './calculator';

function advise(inputs: SaleInputs, before: Sale, after: Sale, format: Formatter): string[] {
  const deepest = deepestDiscount(inputs, format.decimals);
  if (!deepest) return before.profit.lt(0n) ? [discountText.noRoom] : [];
  const room = discountText.deepest(format.percent(deepest.rate), format.money(deepest.amount));
  if (before.status !== 'profit' || after.profit.gte(before.profit)) return [room];
  const extra = extraSalesNeeded(before.profit, after.profit);
  return [extra ? discountText.extraSales(format.plain(extra)) : discountText.noVolume, room];
}

function describeDiscount(inputs: SaleInputs | null, format: Formatter): Outcome {
  const before = inputs && settleSale({ ...inputs, discount: NO_DISCOUNT });
  const after = inputs && settleSale(inputs);
  const compare = (id: string, label: string, show: (sale: Sale | null) => string): TableRow => ({
    label,
    cells: [
      { id: `old-${id}`, text: show(before) },
      { id: `new-${id}`, text: show(after) },
    ],
  });
  const change = format.points(before?.margin && after?.margin?.sub(before.margin));
  const isBare = inputs && !inputs.fees.length && !inputs.vatRate && !inputs.buyerShipping;

  return {
    ...NO_DETAILS,
    headline: moneyHeadline(
      { id: 'net-profit', label: discountText.headline, tone: after?.status },
      after?.profit,
      format,
    ),
    status: after?.status ?? null,
    sentence: isBare ? discountText.beforeFees : undefined,
    summary: {
      title: discountText.comparison,
      columns: [discountText.before, discountText.after],
      rows: [
        compare('price', resultLabels.price, (sale) =>
          format.money(inputs && sale?.listed.sub(sale.discount).div(inputs.quantity)),
        ),
        compare('profit', resultLabels.netProfit, (sale) => format.money(sale?.profit)),
        compare('margin', resultLabels.margin, (sale) => format.percent(sale?.margin)),
        { label: discountText.marginChange, cells: [{ text: '' }, { id: 'margin-change', text: change }] },
      ],
    },
    ...(before &&
      after && {
        bars: [
          { ...saleBar(before, format), title: discountText.before },
          { ...saleBar(after, format), title: discountText.after },
        ],
        notes: [...roundingNotes(after.profit, format), ...advise(inputs, before, after, format)],
        breakdown: [saleReceipt(inputs, after, format, discountText.receipt)],
      }),
  };
}

export const discountCalculator: Calculator<SaleForm, SaleInputs> = {
  ...saleForm(labels.price),
  describe: describeDiscount,
};
