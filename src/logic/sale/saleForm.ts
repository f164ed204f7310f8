import { feeLabels, labels } from '@/wording/fields';
import { commonText } from '@/wording/common';
import { exact } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import type { FormReader } from '../numbers/formReader';
import { plainRow, type TableRow } from '../outcome/outcome';
import type { UserSettings } from '../records/data';
import type { ChargesForm, SaleForm } from '../records/forms';
import type { Charges, SaleInputs } from '../records/inputs';
import { chargesSomething, feesToForm, readFee, summariseFee } from './feeForm';

export type FormDefaults = Pick<UserSettings, 'defaultVat' | 'pricesIncludeVat'>;

export function blankCharges({ defaultVat, pricesIncludeVat }: FormDefaults, format: Formatter): ChargesForm {
  const charges = { cost: 0, fees: [], vatRate: defaultVat, priceIncludesVat: pricesIncludeVat };
  return { ...chargesToForm(charges, format), cost: '' };
}

export function chargesToForm(charges: Charges, format: Formatter): ChargesForm {
  return {
    cost: format.entry(charges.cost),
    fees: feesToForm(charges.fees, format),
    vatRate: format.optionalEntry(charges.vatRate),
    priceIncludesVat: charges.priceIncludesVat,
    buyerShipping: format.optionalEntry(charges.buyerShipping),
    sourceId: charges.sourceId,
  };
}

export function readCharges(form: ChargesForm, reader: FormReader, names = feeLabels): Omit<Charges, 'cost'> {
  return {
    fees: form.fees.map((fee) => readFee(fee, reader, names[fee.kind])).filter(chargesSomething),
    vatRate: reader.optional('vatRate', labels.vatRate, form.vatRate, 'percent'),
    priceIncludesVat: form.priceIncludesVat,
    buyerShipping: reader.optional('buyerShipping', labels.buyerShipping, form.buyerShipping) || undefined,
    sourceId: form.sourceId,
  };
}

export function listCharges(charges: Charges, format: Formatter): TableRow[] {
  return [
    ...charges.fees.map((fee) => plainRow(feeLabels[fee.kind], summariseFee(fee, format))),
    ...(charges.buyerShipping ? [plainRow(labels.buyerShipping, format.given(charges.buyerShipping))] : []),
    plainRow(labels.vatRate, format.rate(charges.vatRate)),
    plainRow(labels.priceIncludesVat, charges.priceIncludesVat ? commonText.yes : commonText.no),
  ];
}

/** The form that Margin, Delivery order and Discount share. Only the price's label differs. */
export const saleForm = (priceLabel: string) => ({
  blank: (defaults: FormDefaults, format: Formatter): SaleForm => ({
    ...blankCharges(defaults, format),
    price: '',
    quantity: '1',
    discount: '',
    discountMode: 'percent',
  }),

  toForm: (inputs: SaleInputs, format: Formatter): SaleForm => ({
    ...chargesToForm(inputs, format),
    price: format.entry(inputs.price),
    quantity: format.entry(inputs.quantity),
    discount: format.optionalEntry(inputs.discount.value),
    discountMode: inputs.discount.mode === 'rate' ? 'percent' : 'amount',
  }),

  read: (form: SaleForm, reader: FormReader): SaleInputs => ({
    price: reader.required('price', priceLabel, form.price),
    cost: reader.optional('cost', labels.cost, form.cost),
    quantity: reader.required('quantity', labels.quantity, form.quantity, 'count'),
    ...readCharges(form, reader),
    discount: {
      mode: form.discountMode === 'percent' ? 'rate' : 'amount',
      value: reader.optional('discount', labels.discount, form.discount, form.discountMode),
    },
  }),

  listInputs(inputs: SaleInputs, format: Formatter): TableRow[] {
    const { mode, value } = inputs.discount;
    return [
      plainRow(priceLabel, format.given(inputs.price)),
      plainRow(labels.cost, format.given(inputs.cost)),
      plainRow(labels.quantity, format.plain(exact(inputs.quantity))),
      ...(value
        ? [plainRow(labels.discount, mode === 'rate' ? format.rate(value) : format.given(value))]
        : []),
      ...listCharges(inputs, format),
    ];
  },
});
