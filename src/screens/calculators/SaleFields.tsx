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
  formStore: NoInfer<FormStore<Record<Name, string>>>;
  isMoney?: boolean;
};

export function NumberField<Name extends string>({
  formStore,
  name,
  isMoney,
  label,
  hint,
  unit,
  placeholder,
}: FieldProps<Name>) {
  const { format, editForm } = formStore;
  const value = useFormValue(formStore, ({ form }) => form[name]);
  const mark = useFormValue(formStore, ({ reading }) => reading.marks[name]);
  const change = (text: string) => editForm({ [name]: text } as Record<Name, string>);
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

export function QuantityField({ formStore }: { formStore: FormStore<SaleForm> }) {
  return <NumberField formStore={formStore} name="quantity" label={labels.quantity} placeholder="" />;
}

export function DiscountField({ formStore }: { formStore: FormStore<SaleForm> }) {
  const { format, editForm } = formStore;
  const value = useFormValue(formStore, ({ form }) => form.discount);
  const mode = useFormValue(formStore, ({ form }) => form.discountMode);
  const mark = useFormValue(formStore, ({ reading }) => reading.marks.discount);
  return (
    <AmountOrPercentRow
      label={labels.discount}
      value={value}
      mode={mode}
      mark={mark}
      format={format}
      onChange={(discount, discountMode) => editForm({ discount, discountMode })}
    />
  );
}

export function VatFields({ formStore }: { formStore: FormStore<ChargesForm> }) {
  const { editForm } = formStore;
  const includesVat = useFormValue(formStore, ({ form }) => form.priceIncludesVat);
  return (
    <>
      <NumberField formStore={formStore} name="vatRate" label={labels.vatRate} unit="%" />
      <SwitchRow
        label={labels.priceIncludesVat}
        value={includesVat}
        onChange={(priceIncludesVat) => editForm({ priceIncludesVat })}
      />
    </>
  );
}

interface FeeProps extends Pick<FormStore<ChargesForm>, 'format' | 'editForm'> {
  label: string;
  fee: FeeForm;
  position: number;
}

const FeeField = memo(function FeeField({ label, fee, position, format, editForm }: FeeProps) {
  const change = (terms: Partial<FeeForm>) =>
    editForm(({ fees }) => ({
      fees: fees.map((other, at) => (at === position ? { ...other, ...terms } : other)),
    }));
  return <FeeRow label={label} fee={fee} format={format} onChange={change} />;
});

interface FeesProps {
  formStore: FormStore<ChargesForm>;
  kinds: readonly FeeKind[];
  names?: typeof feeLabels;
}

export function FeeFields({ formStore, kinds, names = feeLabels }: FeesProps) {
  const { format, editForm } = formStore;
  const fees = useFormValue(formStore, ({ form }) => form.fees);
  return kinds.flatMap((kind) =>
    fees.map(
      (fee, at) =>
        fee.kind === kind && (
          <FeeField
            key={at}
            label={names[kind]}
            fee={fee}
            position={at}
            format={format}
            editForm={editForm}
          />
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
export function FoldedFees({ title, formStore, kinds, order, alsoFilled, children }: FoldProps) {
  const { format } = formStore;
  const { form } = useFormSnapshot(formStore);
  const charged = order && settleSale(order).fees.filter(({ fee }) => kinds.includes(fee.kind));
  const filled = form.fees.some((fee) => kinds.includes(fee.kind) && feeIsFilled(fee));
  return (
    <Fold
      title={title}
      filled={filled || Boolean(form.buyerShipping) || Boolean(alsoFilled)}
      subtotal={format.money(charged && sum(charged.map(({ amount }) => amount)))}
    >
      <FeeFields formStore={formStore} kinds={kinds} />
      <NumberField formStore={formStore} name="buyerShipping" label={labels.buyerShipping} isMoney />
      {children}
    </Fold>
  );
}
