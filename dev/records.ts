import type { InputsOf } from '@/logic/calculators';
import { toCalculation } from '@/logic/history/saved';
import { usualDecimals } from '@/logic/numbers/currencies';
import { createFormatter } from '@/logic/numbers/format';
import type { CalculatorType } from '@/logic/records/data';
import type { Fee, FeeKind, FeeTerms, SaleInputs, TargetInputs } from '@/logic/records/inputs';
import { emptyFee } from '@/logic/sale/feeForm';
import { NO_DISCOUNT } from '@/logic/sale/sale';

// Short ways to write records, for sample data, tests and the benchmark.

export const formatIn = (currency = 'USD', decimals = usualDecimals(currency)) =>
  createFormatter({ decimal: '.', group: ',', indian: false }, currency, decimals);

export const percentFee = (kind: FeeKind, value: number, terms?: FeeTerms): Fee => ({
  ...emptyFee(kind),
  mode: 'percent',
  value,
  ...terms,
});

export const amountFee = (kind: FeeKind, value: number, terms?: FeeTerms): Fee => ({
  ...emptyFee(kind),
  mode: 'amount',
  value,
  ...terms,
});

const NO_CHARGES = { fees: [], vatRate: 0, priceIncludesVat: false };

export const order = (price: number, cost: number, rest?: Partial<SaleInputs>): SaleInputs => ({
  price,
  cost,
  ...NO_CHARGES,
  discount: NO_DISCOUNT,
  quantity: 1,
  ...rest,
});

export const target = (cost: number, margin: number, rest?: Partial<TargetInputs>): TargetInputs => ({
  cost,
  ...NO_CHARGES,
  goal: { kind: 'margin', value: margin },
  ...rest,
});

interface Extras {
  id?: string;
  currency?: string;
  savedAt?: string;
  favorite?: boolean;
}

export function saved<Type extends CalculatorType>(
  type: Type,
  name: string,
  inputs: InputsOf<Type>,
  extras: Extras = {},
) {
  const {
    id = name.toLowerCase().replace(/\W+/g, '-'),
    currency,
    savedAt = '2027-01-04T12:00:00.000Z',
    favorite = false,
  } = extras;
  return { ...toCalculation({ id, type, name, inputs, savedAt }, formatIn(currency)), favorite };
}
