import { endingLabel, goalLabels, labels, targetFeeLabels } from '@/wording/fields';
import { targetText } from '@/wording/results';
import { exact, type Exact, minorUnit, percentOf } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { roundHalfUp, roundUpTo } from '../numbers/round';
import { moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, plainRow, type Table } from '../outcome/outcome';
import type { TargetForm } from '../records/forms';
import { goalIsShare, type TargetInputs } from '../records/inputs';
import { saleBar, saleReceipt } from '../sale/describe';
import { leavesNothing, percentFeeTotal, type Recommended, recommendPrice } from '../sale/recommend';
import { type Sale, settleSale, splitVat } from '../sale/sale';
import { blankCharges, chargesToForm, listCharges, readCharges } from '../sale/saleForm';
import { BREAK_EVEN, type Solution, solvedPrice, solvePrice } from '../sale/solve';
import type { Calculator } from './calculator';

const goalText = ({ goal }: TargetInputs, format: Formatter) =>
  goal.kind === 'profit' ? format.given(goal.value) : format.rate(goal.value);

const aroundVat = (price: Exact, inputs: TargetInputs) =>
  splitVat(price, inputs.vatRate, inputs.priceIncludesVat);

function furtherPrices(
  inputs: TargetInputs,
  target: Recommended,
  breakEven: Solution,
  format: Formatter,
): Table {
  const rows = [];
  if (breakEven.kind === 'found') {
    const shown = roundHalfUp(aroundVat(breakEven.threshold, inputs).net, format.decimals);
    const label = inputs.priceIncludesVat && inputs.vatRate ? targetText.lowestWithVat : targetText.lowest;
    if (!shown.equals(breakEven.price))
      rows.push(plainRow(label, format.money(breakEven.price), 'lowest-price'));
  }
  if (!inputs.priceIncludesVat && inputs.vatRate > 0 && percentFeeTotal(inputs).gt(0n)) {
    // Shipping is entered before VAT here, so it is grossed up along with the price.
    const shippingVat = aroundVat(exact(inputs.buyerShipping ?? 0), inputs).vat;
    const inclusive = recommendPrice(
      { ...inputs, priceIncludesVat: true, ending: undefined },
      format.decimals,
    );
    const price = inclusive.kind === 'found' ? inclusive.threshold.sub(shippingVat) : null;
    if (!price?.equals(aroundVat(target.threshold, inputs).gross)) {
      const lowest = price && roundUpTo(price, minorUnit(format.decimals));
      rows.push(plainRow(targetText.feesOnGross, format.money(lowest), 'inclusive-price'));
    }
  }
  return { title: targetText.furtherPrices, rows };
}

function earnings(inputs: TargetInputs, sale: Sale, format: Formatter): string {
  if (sale.status === 'loss') return targetText.loses(format.money(sale.profit.neg()));
  const also = {
    margin: '',
    profit: '',
    markup: targetText.alsoMarkup(format.percent(sale.markup)),
    foodCost: targetText.alsoFoodCost(format.percent(percentOf(sale.goodsCost, sale.netRevenue))),
  };
  return targetText.earns(format.money(sale.profit), format.percent(sale.margin), also[inputs.goal.kind]);
}

function explain(inputs: TargetInputs, { threshold, price, asking, order }: Recommended, format: Formatter) {
  const atGoal = settleSale(order, threshold);
  const fallsShort = roundHalfUp(threshold, format.decimals).lt(price);
  const raised = asking.equals(price) ? [] : [targetText.raisedFrom(format.money(price))];
  return {
    notes:
      fallsShort && !raised.length
        ? [targetText.fallsShort(format.money(threshold), format.money(price))]
        : raised,
    working: [
      targetText.metAt(goalLabels[inputs.goal.kind], goalText(inputs, format), format.fine(threshold)),
      targetText.covers(
        format.fine(atGoal.netRevenue),
        format.fine(atGoal.goodsCost),
        format.fine(atGoal.feeTotal),
        format.fine(atGoal.profit),
      ),
      ...(asking.equals(threshold) ? [] : [targetText.roundedUp(format.money(asking))]),
    ],
  };
}

function describeTarget(inputs: TargetInputs | null, format: Formatter): Outcome {
  const prices = (
    label: string,
    asking?: Exact,
    net?: Exact,
    gross?: Exact,
    breakEven?: Exact | null,
  ): Outcome => ({
    ...NO_DETAILS,
    headline: moneyHeadline({ id: 'recommended-price', label, tone: 'price' }, asking, format),
    figures: [
      { id: 'net-price', label: targetText.net, text: format.money(net) },
      { id: 'gross-price', label: targetText.gross, text: format.money(gross) },
      {
        id: 'break-even',
        label: inputs?.vatRate ? targetText.breakEvenNet : targetText.breakEven,
        text: format.money(breakEven),
      },
    ],
  });
  if (!inputs) return prices(targetText.headline);
  const target = recommendPrice(inputs, format.decimals);
  if (target.kind !== 'found')
    return { ...prices(targetText.headline), refusal: targetText.refusals[target.kind] };

  const { asking, order } = target;
  const sale = settleSale(order);
  const breakEven = solvePrice(order, BREAK_EVEN, format.decimals);
  const evenAt = breakEven.kind === 'found' ? breakEven.threshold : solvedPrice(breakEven);
  const { net, gross } = aroundVat(asking.equals(target.price) ? target.threshold : asking, inputs);
  const vatLabel = inputs.priceIncludesVat ? targetText.headlineGross : targetText.headlineNet;
  const summary = furtherPrices(inputs, target, breakEven, format);
  return {
    ...prices(
      inputs.vatRate ? vatLabel : targetText.headline,
      asking,
      net,
      gross,
      evenAt && aroundVat(evenAt, inputs).net,
    ),
    ...explain(inputs, target, format),
    sentence: earnings(inputs, sale, format),
    bars: [saleBar(sale, format)],
    summary: summary.rows.length ? summary : undefined,
    breakdown: [saleReceipt(order, sale, format, targetText.receipt)],
  };
}

export const targetCalculator: Calculator<TargetForm, TargetInputs> = {
  blank: (defaults, format) => ({ ...blankCharges(defaults, format), goalKind: 'margin', goal: '' }),
  toForm: (inputs, format) => ({
    ...chargesToForm(inputs, format),
    goalKind: inputs.goal.kind,
    goal: format.entry(inputs.goal.value),
    ending: inputs.ending,
  }),
  read({ goalKind: kind, ...form }, reader) {
    const cost = reader.required('cost', labels.unitCost, form.cost);
    const value = reader.required(
      'goal',
      goalLabels[kind],
      form.goal,
      goalIsShare(kind) ? 'percent' : 'amount',
    );
    const inputs = {
      cost,
      goal: { kind, value },
      ...readCharges(form, reader, targetFeeLabels),
      ending: form.ending,
    };
    if (leavesNothing(inputs)) reader.reject('goal', goalLabels[kind], targetText.refusals.over100);
    return inputs;
  },
  describe: describeTarget,
  listInputs: (inputs, format) => [
    plainRow(labels.unitCost, format.given(inputs.cost)),
    plainRow(goalLabels[inputs.goal.kind], goalText(inputs, format)),
    ...listCharges(inputs, format),
    ...(inputs.ending ? [plainRow(labels.ending, endingLabel(inputs.ending, format.notation.decimal))] : []),
  ],
};
