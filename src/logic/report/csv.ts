import Papa from 'papaparse';
import { typeNames } from '@/wording/calculators';
import { commonText } from '@/wording/common';
import { csvHeadings } from '@/wording/report';
import { statusLabels } from '@/wording/results';
import { settleVat } from '../calculators/vat';
import { sortableDay } from '../dates';
import { orderOf } from '../history/saved';
import { createFormatter, type Formatter } from '../numbers/format';
import { costRecipe } from '../recipes/costing';
import type { Calculation } from '../records/data';
import { settleSale } from '../sale/sale';

type Column = keyof typeof csvHeadings;

const BYTE_ORDER_MARK = '\ufeff';
// A negative amount starts like a formula but must stay a number.
const FORMULA = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function figuresOf(item: Calculation, format: Formatter): Partial<Record<Column, string>> {
  if (item.type === 'cost') {
    const { unitCost, total } = costRecipe(item.inputs);
    return {
      cost: format.money(unitCost),
      quantity: String(item.inputs.yield),
      totalCost: format.money(total),
    };
  }
  if (item.type === 'vat') {
    const { net, vat, gross } = settleVat(item.inputs);
    return { net: format.money(net), vat: format.money(vat), gross: format.money(gross) };
  }
  const order = orderOf(item, format.decimals);
  if (!order) return {};
  const sale = settleSale(order);
  return {
    price: format.given(order.price),
    cost: format.given(order.cost),
    quantity: String(order.quantity),
    discount: format.money(sale.discount),
    net: format.money(sale.netRevenue),
    vat: format.money(sale.vat),
    gross: format.money(sale.buyerPays),
    fees: format.money(sale.feeTotal),
    totalCost: format.money(sale.totalCost),
    profit: format.money(sale.profit).replace('−', '-'),
    margin: sale.margin ? format.plain(sale.margin, 1).replace('−', '-') : '',
    status: statusLabels[sale.status],
  };
}

export function historyCsv(items: Calculation[], formatFor: (currency?: string) => Formatter): string {
  const { notation } = formatFor();
  const columns = Object.keys(csvHeadings) as Column[];
  const rows = items.map((item) => {
    const { currency, decimals } = formatFor(item.currency);
    const cells: Partial<Record<Column, string>> = {
      name: item.name,
      type: typeNames[item.type],
      date: sortableDay(item.updatedAt),
      currency,
      frequent: item.favorite ? commonText.yes : commonText.no,
      ...figuresOf(item, createFormatter({ ...notation, group: '' }, currency, decimals)),
    };
    return columns.map((column) => cells[column] ?? '');
  });
  // Spreadsheets split on semicolons wherever the comma is the decimal mark, and in Switzerland.
  const delimiter = notation.decimal === ',' || /['’]/.test(notation.group) ? ';' : ',';
  // Names are always quoted, so a spreadsheet that splits on another mark cannot start a cell inside one.
  const options = { delimiter, escapeFormulae: FORMULA, quotes: columns.map((column) => column === 'name') };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.values(csvHeadings), data: rows }, options);
}
