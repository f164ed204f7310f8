import { memo, type ReactNode } from 'react';
import { AmountOrPercentRow } from '@/components/fields/AmountOrPercentRow';
import { FeeRow } from '@/components/fields/FeeRow';
import { NumberRow, type NumberRowProps } from '@/components/fields/NumberRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Fold } from '@/components/layout/Fold';
import { sum } from '@/logic/numbers/exact';
import type { Formatter } from '@/logic/numbers/format';
import type { FieldMarks } from '@/logic/numbers/formReader';
import type { ChargesForm, FeeForm, SaleForm } from '@/logic/records/forms';
import type { FeeKind, SaleInputs } from '@/logic/records/inputs';
import { feeIsFilled } from '@/logic/sale/feeForm';
import { settleSale } from '@/logic/sale/sale';
import type { EditForm } from '@/state/useForm';
import { feeLabels, labels } from '@/wording/fields';

/** The part of a live form that its rows need. */
export interface Editing<Form> {
  form: Form;
  format: Formatter;
  reading: { marks: FieldMarks };
  edit: EditForm<Form>;
}

type FieldProps<Name extends string> = Omit<NumberRowProps, 'value' | 'onChange' | 'mark' | 'money'> & {
  name: Name;
  live: NoInfer<Editing<Record<Name, string>>>;
  isMoney?: boolean;
};

export function NumberField<Name extends string>({
  live,
  name,
  isMoney,
  label,
  hint,
  unit,
  placeholder,
}: FieldProps<Name>) {
  const { form, format, reading, edit } = live;
  const change = (text: string) => edit({ [name]: text } as Record<Name, string>);
  return (
    <NumberRow
      label={label}
      hint={hint}
      unit={unit}
      placeholder={placeholder}
      value={form[name]}
      mark={reading.marks[name]}
      money={isMoney ? format : undefined}
      onChange={change}
    />
  );
}

export function QuantityField({ live }: { live: Editing<SaleForm> }) {
  return <NumberField live={live} name="quantity" label={labels.quantity} placeholder="" />;
}

export function DiscountField({ live: { form, format, reading, edit } }: { live: Editing<SaleForm> }) {
  return (
    <AmountOrPercentRow
      label={labels.discount}
      value={form.discount}
      mode={form.discountMode}
      mark={reading.marks.discount}
      format={format}
      onChange={(discount, discountMode) => edit({ discount, discountMode })}
    />
  );
}

export function VatFields({ live }: { live: Editing<ChargesForm> }) {
  const { form, edit } = live;
  return (
    <>
      <NumberField live={live} name="vatRate" label={labels.vatRate} unit="%" />
      <SwitchRow
        label={labels.priceIncludesVat}
        value={form.priceIncludesVat}
        onChange={(priceIncludesVat) => edit({ priceIncludesVat })}
      />
    </>
  );
}

interface FeeProps extends Pick<Editing<ChargesForm>, 'format' | 'edit'> {
  label: string;
  fee: FeeForm;
  position: number;
}

const FeeField = memo(function FeeField({ label, fee, position, format, edit }: FeeProps) {
  const change = (terms: Partial<FeeForm>) =>
    edit(({ fees }) => ({
      fees: fees.map((other, at) => (at === position ? { ...other, ...terms } : other)),
    }));
  return <FeeRow label={label} fee={fee} format={format} onChange={change} />;
});

interface FeesProps {
  live: Editing<ChargesForm>;
  kinds: readonly FeeKind[];
  names?: typeof feeLabels;
}

export function FeeFields({ live: { form, format, edit }, kinds, names = feeLabels }: FeesProps) {
  return kinds.flatMap((kind) =>
    form.fees.map(
      (fee, at) =>
        fee.kind === kind && (
          <FeeField key={at} label={names[kind]} fee={fee} position={at} format={format} edit={edit} />
        ),
    ),
  );
}

interface FoldProps extends FeesProps {
  title: string;
  /** The sale that the subtotal is taken from. */
  order: SaleInputs | null;
  /** Whether `children` hold anything. */
  alsoFilled?: boolean;
  children?: ReactNode;
}

/** The rarer fees and the buyer's shipping, under a heading that shows what the fees come to. */
export function FoldedFees({ title, live, kinds, order, alsoFilled, children }: FoldProps) {
  const { form, format } = live;
  const charged = order && settleSale(order).fees.filter(({ fee }) => kinds.includes(fee.kind));
  const filled = form.fees.some((fee) => kinds.includes(fee.kind) && feeIsFilled(fee));
  return (
    <Fold
      title={title}
      filled={filled || Boolean(form.buyerShipping) || Boolean(alsoFilled)}
      subtotal={format.money(charged && sum(charged.map(({ amount }) => amount)))}
    >
      <FeeFields live={live} kinds={kinds} />
      <NumberField live={live} name="buyerShipping" label={labels.buyerShipping} isMoney />
      {children}
    </Fold>
  );
}
