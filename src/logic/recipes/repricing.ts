import { orderOf, withSnapshot } from '../history/saved';
import { inCurrency } from '../numbers/currencies';
import { exact, type Exact, percentOf, ZERO } from '../numbers/exact';
import type { Calculation, DataChange, Ingredient, SavedRecipe, StoredData } from '../records/data';
import { putRecords } from '../records/edits';
import { settleSale } from '../sale/sale';
import { solvedPrice, solvePrice } from '../sale/solve';
import { carriedUnitCost, costRecipe } from './costing';
import { batchSupply, dependantsOf, resupply, type Supply, withInputs } from './links';

/** An ingredient or a recipe, as it is about to be saved. */
export type PriceSource = Ingredient | SavedRecipe;

interface Repriced {
  before: Calculation;
  after: Calculation;
}

/** Null stands for a cost too long for a field, which is never passed on. */
interface Offer {
  supply: Supply | null;
  unitCost: number | null;
}

/** The saved items that the source would change. A skipped item keeps its numbers, and so passes nothing on. */
export function reprice(
  items: Calculation[],
  source: PriceSource,
  decimals: number,
  skipped: ReadonlySet<string> = new Set(),
): Repriced[] {
  const dependants = dependantsOf(
    items.filter((item) => !source.currency || inCurrency(item, source.currency)),
    source.id,
  );
  const offerOf = (from: PriceSource): Offer =>
    'inputs' in from
      ? { supply: batchSupply(from.inputs), unitCost: carriedUnitCost(from.inputs, decimals) }
      : { supply: from, unitCost: null };
  const offers = new Map([[source.id, offerOf(source)]]);
  const visited = new Set([source.id, ...skipped]);
  const repriced: Repriced[] = [];

  function offerFrom(sourceId = ''): Offer | undefined {
    const recipe = dependants.get(sourceId);
    if (recipe) visit(recipe);
    return offers.get(sourceId);
  }

  function updated(item: Calculation): Calculation {
    if (item.type === 'vat') return item;
    if (item.type !== 'cost') {
      const cost = offerFrom(item.inputs.sourceId)?.unitCost ?? item.inputs.cost;
      return cost === item.inputs.cost ? item : withInputs(item, { cost });
    }
    const lines = item.inputs.lines.map((line) => {
      const supply = offerFrom(line.sourceId)?.supply;
      return supply ? resupply(line, supply) : line;
    });
    return lines.every((line, at) => line === item.inputs.lines[at]) ? item : withInputs(item, { lines });
  }

  function visit(before: Calculation) {
    if (visited.has(before.id)) return;
    visited.add(before.id);
    const after = updated(before);
    if (after === before) return;
    repriced.push({ before, after });
    if (after.type === 'cost') offers.set(after.id, offerOf(after));
  }

  dependants.forEach(visit);
  return repriced;
}

export interface Impact {
  item: Calculation;
  cost: [before: Exact, after: Exact];
  /** At today's price. Recipes have none. */
  margin?: [before: Exact, after: Exact];
  restoringPrice?: Exact | null;
  loses?: boolean;
  /** Points of margin lost, or for a recipe the percentage that its cost rose. */
  harm: Exact;
}

function unitCostOf(item: Calculation): Exact {
  if (item.type === 'vat') return ZERO;
  return item.type === 'cost' ? costRecipe(item.inputs).unitCost : exact(item.inputs.cost);
}

function impactOf({ before: item, after }: Repriced, decimals: number): Impact {
  const cost: Impact['cost'] = [unitCostOf(item), unitCostOf(after)];
  const oldOrder = orderOf(item, decimals);
  const oldMargin = oldOrder && settleSale(oldOrder).margin;
  if (!oldMargin || !('cost' in after.inputs)) {
    return { item, cost, harm: percentOf(cost[1].sub(cost[0]), cost[0]) ?? exact(100) };
  }
  const order = { ...oldOrder, cost: after.inputs.cost };
  const { margin, status } = settleSale(order);
  const harm = oldMargin.sub(margin ?? ZERO);
  return {
    item,
    cost,
    margin: [oldMargin, margin ?? ZERO],
    restoringPrice: harm.gt(0n)
      ? solvedPrice(solvePrice(order, { kind: 'margin', value: oldMargin }, decimals))
      : null,
    loses: status === 'loss',
    harm,
  };
}

/** Worst first: products that lose money, then the other products, then recipes. */
export function impactsOf(repriced: Repriced[], decimals: number): Impact[] {
  const gravity = (impact: Impact) => Number(Boolean(impact.loses)) + Number(Boolean(impact.margin));
  return repriced
    .map((change) => impactOf(change, decimals))
    .sort((a, b) => gravity(b) - gravity(a) || b.harm.compare(a.harm));
}

interface Repricing {
  source: PriceSource;
  skipped: ReadonlySet<string>;
  decimals: number;
  updatedAt: string;
}

/** Saves the source and the items that follow it, as one change. */
export function repricingChange(
  data: StoredData,
  { source, skipped, decimals, updatedAt }: Repricing,
): DataChange {
  const followers = reprice(data.calculations, source, decimals, skipped).map(({ after }) =>
    withSnapshot({ ...after, updatedAt }, decimals),
  );
  if ('inputs' in source) return { calculations: putRecords(data.calculations, [source, ...followers]) };
  return {
    ingredients: putRecords(data.ingredients, [source]),
    calculations: followers.length ? putRecords(data.calculations, followers) : data.calculations,
  };
}
