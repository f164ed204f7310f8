import { exact, type Exact, sum } from '../numbers/exact';
import { toStored } from '../numbers/round';
import type { SaleInputs, TargetInputs } from '../records/inputs';
import { endingsFor, raiseToEnding } from './endings';
import { NO_DISCOUNT, settleSale } from './sale';
import { fitsPriceField, type FoundPrice, solvePrice, surplus, type Unsolved } from './solve';

export interface Recommended extends FoundPrice {
  /** The lowest price that meets the goal, raised to the chosen ending. */
  asking: Exact;
  /** One item sold at that price. */
  order: SaleInputs;
}

export type Recommendation = Recommended | { kind: Unsolved | 'over100' };

export const percentFeeTotal = ({ fees }: TargetInputs): Exact =>
  sum(fees.filter((fee) => fee.mode === 'percent').map((fee) => exact(fee.value)));

export const leavesNothing = (inputs: TargetInputs) =>
  inputs.goal.kind === 'margin' && exact(inputs.goal.value).add(percentFeeTotal(inputs)).gte(100n);

export function recommendPrice(inputs: TargetInputs, decimals: number): Recommendation {
  const { goal: wanted, ending, ...charges } = inputs;
  const goal = { kind: wanted.kind, value: exact(wanted.value) };
  if (leavesNothing(inputs)) return { kind: 'over100' };

  const order: SaleInputs = { ...charges, price: 0, quantity: 1, discount: NO_DISCOUNT };
  const solution = solvePrice(order, goal, decimals);
  if (solution.kind !== 'found') return solution;

  const raised =
    ending && endingsFor(decimals).includes(ending) ? raiseToEnding(solution.price, ending) : null;
  // Past a fee's minimum a higher price can miss the goal again, and then the ending gives way.
  const asking = raised && surplus(settleSale(order, raised), goal).gte(0n) ? raised : solution.price;
  const price = toStored(asking);
  if (price === null || !fitsPriceField(asking)) return { kind: 'tooLong' };
  return { ...solution, asking, order: { ...order, price } };
}
