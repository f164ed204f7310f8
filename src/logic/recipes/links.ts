import { recipeText } from '@/wording/recipes';
import { exact } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { toStored } from '../numbers/round';
import type { Calculation, Ingredient } from '../records/data';
import type { CostLine, RecipeInputs } from '../records/inputs';
import { costRecipe } from './costing';
import { canPair, portionUnitFor } from './units';

/** What a line is bought as: an ingredient's pack, or one batch of a saved recipe. */
export type Supply = Pick<Ingredient, 'price' | 'size' | 'unit'>;

/** The batch and its yield are passed on apart, because their quotient often has no exact decimal. */
export function batchSupply(recipe: RecipeInputs): Supply | null {
  const price = toStored(costRecipe(recipe).total);
  return price === null ? null : { price, size: recipe.yield, unit: 'each' };
}

export const describeSupply = ({ price, size, unit }: Supply, format: Formatter) =>
  recipeText.packPrice(format.given(price), format.plain(exact(size)), unit);

export const supplyOfLine = ({ unitPrice, pack }: CostLine): Supply => ({
  price: unitPrice,
  size: pack?.size ?? 1,
  unit: pack?.unit ?? 'each',
});

/** The line at the supply's price; the same object if nothing differs or the units cannot be paired. */
export function resupply(line: CostLine, { price, size, unit }: Supply): CostLine {
  const old = supplyOfLine(line);
  if (!canPair(old.unit, unit)) return line;
  if (old.size === size && old.unit === unit)
    return old.price === price ? line : { ...line, unitPrice: price };
  return { ...line, unitPrice: price, pack: { usedUnit: 'each', ...line.pack, size, unit } };
}

export function lineFromSource(source: Omit<Ingredient, 'currency'>): CostLine {
  const { id, name, price, size, unit, group, waste } = source;
  const isPlain = size === 1 && unit === 'each' && !waste;
  const pack = isPlain ? undefined : { size, unit, usedUnit: portionUnitFor(unit), waste };
  return { id, name, qty: 1, unitPrice: price, group, pack, sourceId: id };
}

export function sourcesOf(item: Calculation): string[] {
  if (item.type === 'vat') return [];
  const holders = item.type === 'cost' ? item.inputs.lines : [item.inputs];
  return holders.flatMap(({ sourceId }) => sourceId ?? []);
}

/** The items that take a price directly from each ingredient or recipe. */
export function usersBySource(items: Calculation[]): Map<string, Calculation[]> {
  const users = new Map<string, Calculation[]>();
  for (const item of items) {
    for (const sourceId of new Set(sourcesOf(item))) {
      const known = users.get(sourceId) ?? [];
      known.push(item);
      users.set(sourceId, known);
    }
  }
  return users;
}

/** Everything that a source reaches, through any number of recipes. */
export function dependantsOf(items: Calculation[], sourceId: string): Map<string, Calculation> {
  const users = usersBySource(items);
  const reached = new Map((users.get(sourceId) ?? []).map((item) => [item.id, item]));
  // A Map's iterator also visits what is added on the way.
  for (const id of reached.keys()) users.get(id)?.forEach((item) => reached.set(item.id, item));
  return reached;
}

/** Why a recipe cannot take these sources: one of them is the recipe itself, or already depends on it. */
export function loopProblem(items: Calculation[], recipe: Calculation, sourceIds: string[]): string | null {
  if (sourceIds.includes(recipe.id)) return recipeText.selfLoop(recipe.name);
  const inner = [...dependantsOf(items, recipe.id).values()].find(({ id }) => sourceIds.includes(id));
  return inner ? recipeText.loop(inner.name, recipe.name) : null;
}

/** Removes every link to a source and keeps the numbers. Gives the same list back if there was none. */
export function unlinkFrom(items: Calculation[], sourceId: string): Calculation[] {
  const unlink = <Holder extends { sourceId?: string }>(holder: Holder) =>
    holder.sourceId === sourceId ? { ...holder, sourceId: undefined } : holder;
  const unlinked = items.map((item): Calculation => {
    if (item.type === 'vat' || !sourcesOf(item).includes(sourceId)) return item;
    if (item.type === 'cost') return withInputs(item, { lines: item.inputs.lines.map(unlink) });
    return withInputs(item, { sourceId: undefined });
  });
  return unlinked.every((item, at) => item === items[at]) ? items : unlinked;
}

export function withInputs<Item extends Calculation>(item: Item, changed: Partial<Item['inputs']>): Item {
  return { ...item, inputs: { ...item.inputs, ...changed } };
}
