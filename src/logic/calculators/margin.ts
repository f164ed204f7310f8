import { labels } from '@/wording/fields';
import { resultLabels } from '@/wording/results';
import type { Formatter } from '../numbers/format';
import { moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome } from '../outcome/outcome';
import type { SaleForm } from '../records/forms';
import type { SaleInputs } from '../records/inputs';
import { roundingNotes, saleBar, saleReceipt } from '../sale/describe';
import { settleSale } from '../sale/sale';
import { saleForm } from '../sale/saleForm';
import type { Calculator } from './calculator';

function describeOrder(inputs: SaleInputs | null, format: Formatter): Outcome {
  const sale = inputs && settleSale(inputs);
  const vatOnTop = inputs && inputs.vatRate > 0 && !inputs.priceIncludesVat;
  return {
    ...NO_DETAILS,
    headline: moneyHeadline(
      { id: 'net-profit', label: resultLabels.netProfit, tone: sale?.status },
      sale?.profit,
      format,
    ),
    status: sale?.status ?? null,
    figures: [
      { id: 'margin', label: resultLabels.margin, text: format.percent(sale?.margin) },
      { id: 'markup', label: resultLabels.markup, text: format.percent(sale?.markup) },
      { id: 'net-revenue', label: resultLabels.netRevenue, text: format.money(sale?.netRevenue) },
      { id: 'total-cost', label: resultLabels.totalCost, text: format.money(sale?.totalCost) },
      {
        id: 'vat',
        label: vatOnTop ? resultLabels.vatOnTop : resultLabels.vat,
        text: format.money(sale?.vat),
      },
      { id: 'buyer-pays', label: resultLabels.buyerPays, text: format.money(sale?.buyerPays) },
    ],
    ...(sale && {
      bars: [saleBar(sale, format)],
      notes: roundingNotes(sale.profit, format),
      breakdown: [saleReceipt(inputs, sale, format)],
    }),
  };
}

export const marginCalculator: Calculator<SaleForm, SaleInputs> = {
  ...saleForm(labels.price),
  describe: describeOrder,
};

export const deliveryCalculator: Calculator<SaleForm, SaleInputs> = {
  ...saleForm(labels.menuPrice),
  describe: describeOrder,
};
