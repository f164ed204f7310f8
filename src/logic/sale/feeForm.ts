import { feeLabels, feeNames, feeText, fieldProblems } from '@/wording/fields';
import type { Formatter } from '../numbers/format';
import type { FieldRule, FormReader } from '../numbers/formReader';
import type { FeeForm } from '../records/forms';
import { capAllowsMin, type Fee, FEE_KINDS, type FeeKind, type FeeTerms } from '../records/inputs';

export const emptyFee = (kind: FeeKind): Fee => ({
  label: feeNames[kind],
  kind,
  mode: kind === 'platform' || kind === 'payment' ? 'percent' : 'amount',
  value: 0,
});

export const chargesSomething = (fee: Fee) => Boolean(fee.value || fee.fixed || fee.min);

export const feeIsFilled = (fee: FeeForm) => Boolean(fee.value || fee.fixed || fee.min);

export function feeToForm(fee: Fee, format: Formatter): FeeForm {
  return {
    label: fee.label,
    kind: fee.kind,
    mode: fee.mode,
    value: format.optionalEntry(fee.value),
    fixed: format.optionalEntry(fee.fixed),
    per: fee.per ?? 'order',
    base: fee.base ?? 'sale',
    min: format.optionalEntry(fee.min),
    cap: format.optionalEntry(fee.cap),
    taxRate: format.optionalEntry(fee.taxRate),
  };
}

/** A row for every kind of fee, whether or not the item has one. */
export function feesToForm(fees: Fee[], format: Formatter): FeeForm[] {
  return FEE_KINDS.flatMap((kind) => {
    const ofKind = fees.filter((fee) => fee.kind === kind);
    return (ofKind.length ? ofKind : [emptyFee(kind)]).map((fee) => feeToForm(fee, format));
  });
}

/** Terms at their default are left undefined, which keeps them out of the stored JSON. */
export function readFee(form: FeeForm, reader: FormReader, label = feeLabels[form.kind]): Fee {
  const term = (name: 'fixed' | 'min' | 'cap' | 'taxRate', rule?: FieldRule) =>
    reader.optional(`fee.${name}`, feeText.termOf(label, feeText[name]), form[name], rule) || undefined;

  const value = reader.optional('fee.value', label, form.value, form.mode);
  const percentTerms: FeeTerms =
    form.mode === 'percent'
      ? {
          fixed: term('fixed'),
          base: form.base === 'sale' ? undefined : form.base,
          min: term('min'),
          cap: term('cap', 'positive'),
        }
      : {};
  if (!capAllowsMin(percentTerms)) {
    reader.reject('fee.cap', feeText.termOf(label, feeText.cap), fieldProblems.capBelowMin);
  }
  return {
    label: form.label,
    kind: form.kind,
    mode: form.mode,
    value,
    ...percentTerms,
    per: form.per === 'item' ? 'item' : undefined,
    taxRate: term('taxRate', 'percent'),
  };
}

export const hasTerms = (fee: FeeTerms) =>
  Boolean(fee.fixed || fee.per || fee.base || fee.min || fee.cap || fee.taxRate);

/** "2.9% + 0.30", then whatever else is unusual about the fee. */
export function summariseFee(fee: Fee, format: Formatter): string {
  const flat = (amount: number) => format.given(amount) + (fee.per === 'item' ? feeText.perItem : '');
  const tax = fee.taxRate && feeText.plusTax(format.rate(fee.taxRate));
  if (fee.mode === 'amount') return [flat(fee.value), tax].filter(Boolean).join(', ');
  return [
    format.rate(fee.value) + (fee.fixed ? ` + ${flat(fee.fixed)}` : ''),
    fee.base && feeText.chargedOn[fee.base],
    fee.min && feeText.atLeast(format.given(fee.min)),
    fee.cap && feeText.atMost(format.given(fee.cap)),
    tax,
  ]
    .filter(Boolean)
    .join(', ');
}
