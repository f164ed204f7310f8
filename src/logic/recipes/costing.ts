import { exact, type Exact, fromPercent, ONE, sum } from '../numbers/exact';
import { EXTRA_DECIMALS } from '../numbers/format';
import { toStored } from '../numbers/round';
import type { CostLine, RecipeInputs } from '../records/inputs';
import { convert } from './units';

/** What one of a line's units costs once the waste is paid for. */
export function pricePerUnitUsed({ unitPrice, pack }: CostLine): Exact {
  if (!pack) return exact(unitPrice);
  const usable = convert(exact(pack.size), pack.unit, pack.usedUnit).mul(
    ONE.sub(fromPercent(pack.waste ?? 0)),
  );
  return exact(unitPrice).div(usable);
}

export function costRecipe(recipe: RecipeInputs) {
  const lines = recipe.lines.map((line) => ({ line, amount: pricePerUnitUsed(line).mul(exact(line.qty)) }));
  const total = sum(lines.map(({ amount }) => amount));
  return { lines, total, unitCost: total.div(recipe.yield) };
}

/** The unit cost as it goes into another calculator's field. Null when it is too long for one. */
export const carriedUnitCost = (recipe: RecipeInputs, decimals: number) =>
  toStored(costRecipe(recipe).unitCost, decimals + EXTRA_DECIMALS);
