import { memo, type ReactNode } from 'react';
import { AmountOrPercentRow } from '@/components/fields/AmountOrPercentRow';
import { FeeRow } from '@/components/fields/FeeRow';
import { NumberRow, type NumberRowProps } from '@/components/fields/NumberRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Fold } from '@/components/layout/Fold';
import { sum } from '@/logic/numbers/exact';
import type { ChargesForm, FeeForm, SaleForm } from '@/logic/records/forms';
import type { FeeKind, SaleInputs } from '@/logic/records/inputs';
import { feeIsFilled } from '@/logic/sale/feeForm';
import { settleSale } from '@/logic/sale/sale';
import type { FormStore } from '@/state/formStore';
import { useFormSnapshot, useFormValue } from '@/state/useForm';
import { feeLabels, labels } from '@/wording/fields';

type FieldProps<Name extends string> = Omit<NumberRowProps, 'value' | 'onChange' | 'mark' | 'money'> & {
  name: Name;
  live: NoInfer<FormStore<Record<Name, string>>>;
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
  const { format, edit } = live;
  const value = useFormValue(live, ({ form }) => form[name]);
  const mark = useFormValue(live, ({ reading }) => reading.marks[name]);
  const change = (text: string) => edit({ [name]: text } as Record<Name, string>);
  return (
    <NumberRow
      label={label}
      hint={hint}
      unit={unit}
      placeholder={placeholder}
      value={value}
      mark={mark}
      money={isMoney ? format : undefined}
      onChange={change}
    />
  );
}

export function QuantityField({ live }: { live: FormStore<SaleForm> }) {
  return <NumberField live={live} name="quantity" label={labels.quantity} placeholder="" />;
}

export function DiscountField({ live }: { live: FormStore<SaleForm> }) {
  const { format, edit } = live;
  const value = useFormValue(live, ({ form }) => form.discount);
  const mode = useFormValue(live, ({ form }) => form.discountMode);
  const mark = useFormValue(live, ({ reading }) => reading.marks.discount);
  return (
    <AmountOrPercentRow
      label={labels.discount}
      value={value}
      mode={mode}
      mark={mark}
      format={format}
      onChange={(discount, discountMode) => edit({ discount, discountMode })}
    />
  );
}

export function VatFields({ live }: { live: FormStore<ChargesForm> }) {
  const { edit } = live;
  const includesVat = useFormValue(live, ({ form }) => form.priceIncludesVat);
  return (
    <>
      <NumberField live={live} name="vatRate" label={labels.vatRate} unit="%" />
      <SwitchRow
        label={labels.priceIncludesVat}
        value={includesVat}
        onChange={(priceIncludesVat) => edit({ priceIncludesVat })}
      />
    </>
  );
}

interface FeeProps extends Pick<FormStore<ChargesForm>, 'format' | 'edit'> {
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
  live: FormStore<ChargesForm>;
  kinds: readonly FeeKind[];
  names?: typeof feeLabels;
}

export function FeeFields({ live, kinds, names = feeLabels }: FeesProps) {
  const { format, edit } = live;
  const fees = useFormValue(live, ({ form }) => form.fees);
  return kinds.flatMap((kind) =>
    fees.map(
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
  const { format } = live;
  const { form } = useFormSnapshot(live);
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
