import { exact, type Exact, fromPercent, larger, percentOf, smaller, sum } from '../numbers/exact';
import type { Fee, FeeBase, SaleInputs } from '../records/inputs';

export type ProfitStatus = 'profit' | 'even' | 'loss';

export type Sale = ReturnType<typeof settleSale>;

export const EVEN_WITHIN = exact(0.005);
export const NO_DISCOUNT: SaleInputs['discount'] = { mode: 'rate', value: 0 };

export function statusOf(profit: Exact): ProfitStatus {
  if (profit.abs().lte(EVEN_WITHIN)) return 'even';
  return profit.gt(0n) ? 'profit' : 'loss';
}

function chargeFee(fee: Fee, bases: Record<FeeBase, Exact>, quantity: Exact): Exact {
  let charge = exact(fee.mode === 'amount' ? fee.value : (fee.fixed ?? 0));
  if (fee.per === 'item') charge = charge.mul(quantity);
  if (fee.mode === 'percent') {
    let share = bases[fee.base ?? 'sale'].mul(fromPercent(fee.value));
    if (fee.min) share = larger(share, exact(fee.min));
    if (fee.cap) share = smaller(share, exact(fee.cap));
    charge = charge.add(share);
  }
  return fee.taxRate ? charge.mul(fromPercent(fee.taxRate).add(1n)) : charge;
}

export function splitVat(amount: Exact, vatRate: number, amountIncludesVat: boolean) {
  const rate = fromPercent(vatRate);
  const net = amountIncludesVat ? amount.div(rate.add(1n)) : amount;
  const vat = net.mul(rate);
  return { net, vat, gross: net.add(vat) };
}

/** The one formula for a sale. Pass `price` to ask what another price would earn. */
export function settleSale(inputs: SaleInputs, price: Exact = exact(inputs.price)) {
  const quantity = exact(inputs.quantity);
  const listed = price.mul(quantity);
  const { mode, value } = inputs.discount;
  const discount = mode === 'rate' ? listed.mul(fromPercent(value)) : smaller(exact(value), listed);
  const buyerShipping = exact(inputs.buyerShipping ?? 0);
  const sale = listed.sub(discount).add(buyerShipping);
  const { net, vat, gross } = splitVat(sale, inputs.vatRate, inputs.priceIncludesVat);

  const feeBases = { sale, withTax: gross, beforeTax: net };
  const fees = inputs.fees.map((fee) => ({ fee, amount: chargeFee(fee, feeBases, quantity) }));
  const goodsCost = exact(inputs.cost).mul(quantity);
  const feeTotal = sum(fees.map(({ amount }) => amount));
  const totalCost = goodsCost.add(feeTotal);
  const profit = net.sub(totalCost);

  return {
    listed,
    discount,
    buyerShipping,
    netRevenue: net,
    vat,
    buyerPays: gross,
    feeBases,
    fees,
    feeTotal,
    goodsCost,
    totalCost,
    profit,
    margin: percentOf(profit, net),
    markup: percentOf(profit, totalCost),
    status: statusOf(profit),
  };
}
