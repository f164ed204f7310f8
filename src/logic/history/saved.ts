import { typeNames } from '@/wording/calculators';
import { calculatorFor, type InputsOf } from '../calculators';
import { dayLabel } from '../dates';
import type { Formatter } from '../numbers/format';
import { roundHalfUp } from '../numbers/round';
import type { Calculation, CalculatorType } from '../records/data';
import type { SaleInputs } from '../records/inputs';
import { recommendPrice } from '../sale/recommend';
import { settleSale } from '../sale/sale';

export const fallbackName = (type: CalculatorType, savedAt: string) =>
  `${typeNames[type]} ${dayLabel(savedAt)}`;

export const outcomeOf = (item: Calculation, format: Formatter) =>
  calculatorFor(item.type).describe(item.inputs, format);

/** The sale that an item describes: Discount after its discount, Target at its recommended price. */
export function orderOf(item: Calculation, decimals: number): SaleInputs | null {
  if (item.type === 'cost' || item.type === 'vat') return null;
  if (item.type !== 'target') return item.inputs;
  const target = recommendPrice(item.inputs, decimals);
  return target.kind === 'found' ? target.order : null;
}

export function marginOf(item: Calculation, decimals: number) {
  const order = orderOf(item, decimals);
  return order && settleSale(order).margin;
}

/** Refreshes `results`, which lets History sort by margin without working every item out. */
export function withSnapshot<Item extends Calculation>(item: Item, decimals: number): Item {
  const margin = marginOf(item, decimals);
  return { ...item, results: margin ? { margin: roundHalfUp(margin, 4).valueOf() } : {} };
}

interface Entry<Type extends CalculatorType> {
  id: string;
  type: Type;
  name: string;
  inputs: InputsOf<Type>;
  savedAt: string;
  replacing?: Calculation;
}

export function toCalculation<Type extends CalculatorType>(
  entry: Entry<Type>,
  format: Formatter,
): Calculation {
  const { savedAt, replacing, ...identity } = entry;
  const item = {
    ...identity,
    results: {},
    favorite: replacing?.favorite ?? false,
    createdAt: replacing?.createdAt ?? savedAt,
    updatedAt: savedAt,
    currency: format.currency,
  };
  // `Entry` pairs the type with its inputs, which TypeScript cannot follow into the union.
  return withSnapshot(item as Calculation, format.decimals);
}
