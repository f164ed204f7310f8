import { carriedUnitCost } from '@/logic/recipes/costing';
import { batchSupply, lineFromSource } from '@/logic/recipes/links';
import type { Ingredient, StoredData } from '@/logic/records/data';
import type { CostLine } from '@/logic/records/inputs';
import { amountFee, order, percentFee, saved } from './records';
import { shopSample } from './samples';

const KINDS = [
  'Stoneware mug',
  'Linen apron',
  'Crème brûlée',
  'Soy candle',
  'Fried chicken',
  'Art print',
  'Wool scarf',
];
const STYLES = ['small', 'large', 'gift set', 'weekend offer', 'wholesale'];

/** The same numbers on every run, with no pattern that code could be tuned to. */
function seededRandom(seed: number) {
  let state = seed;
  return (below: number) => (state = (state * 48271) % 2147483647) % below;
}

const extrasFor = (position: number) => ({
  id: `sale-${String(position).padStart(9, '0')}`,
  savedAt: new Date(Date.UTC(2027, 0, 6) - position * 3_600_000).toISOString(),
});

/** Sales with four fees each, which is the size that the storage limit is stated for. */
export function manySales(count: number) {
  const random = seededRandom(count + 7);
  return Array.from({ length: count }, (_, at) => {
    const fees = [
      percentFee('platform', (30 + random(200)) / 10),
      percentFee('payment', 2.9, { fixed: 0.3 }),
      amountFee('shipping', (100 + random(600)) / 100),
      amountFee('packaging', (10 + random(150)) / 100),
    ];
    const inputs = order((1500 + random(9000)) / 100, (200 + random(1500)) / 100, {
      fees,
      vatRate: 20,
      priceIncludesVat: at % 2 === 0,
    });
    const name = `${KINDS[random(KINDS.length)]}, ${STYLES[random(STYLES.length)]} ${at + 1}`;
    return saved(at % 3 ? 'margin' : 'delivery', name, inputs, extrasFor(at));
  });
}

/** Ten bases that use butter, recipes that use the bases, and a product for every tenth recipe. */
export function recipesOnButter(count: number) {
  const butter: Ingredient = {
    id: 'butter',
    name: 'Butter',
    price: 8.4,
    size: 1,
    unit: 'kg',
    group: 'materials',
    waste: 3,
    currency: 'USD',
  };
  const random = seededRandom(count);
  const bases = Array.from({ length: 10 }, () => ({
    lines: [{ ...lineFromSource(butter), qty: 200 + random(800) }],
    yield: 6 + random(20),
  }));
  const calculations = bases.map((inputs, at) => saved('cost', `Dough ${at}`, inputs));
  for (let at = bases.length; at < count; at += 1) {
    const base = {
      id: `dough-${at % 10}`,
      name: 'Dough',
      group: 'materials' as const,
      ...batchSupply(bases[at % 10]!)!,
    };
    const inputs = {
      lines: [lineFromSource(base), { id: '2', name: 'Filling', qty: 1, unitPrice: (20 + random(90)) / 100 }],
      yield: 1,
    };
    calculations.push(saved('cost', `Pastry ${at}`, inputs));
    if (at % 10 === 0)
      calculations.push(
        saved(
          'margin',
          `Pastry ${at} in store`,
          order(3.5, carriedUnitCost(inputs, 2)!, { sourceId: `pastry-${at}` }),
        ),
      );
  }
  return { ingredients: [butter], calculations };
}

/** `count` saved items, of which 12% are recipes that one ingredient reaches through two levels. */
export function largeHistory(count: number): StoredData {
  const shop = shopSample();
  const { ingredients, calculations: recipes } = recipesOnButter(count * 0.12);
  const sales = manySales(count - recipes.length);
  const items = sales.slice(0, 10).map(({ id }, at) => ({ calculationId: id, unitsPerMonth: 20 + 7 * at }));
  return {
    ...shop,
    ingredients,
    calculations: [...sales, ...recipes],
    simulation: { ...shop.simulation, items },
  };
}

/** A saved recipe with the id `long-recipe` and `lineCount` lines. Every second line is priced from a pack. */
export function createLongRecipe(lineCount: number) {
  const getRandomInteger = seededRandom(lineCount);
  const lines = Array.from({ length: lineCount }, (_, index): CostLine => {
    const line = {
      id: String(index + 1),
      name: `Spice ${index + 1}`,
      qty: 1 + getRandomInteger(40),
      unitPrice: (20 + getRandomInteger(900)) / 100,
    };
    if (index % 2 === 0) return line;
    return {
      ...line,
      pack: { size: 1 + getRandomInteger(7), unit: 'kg', usedUnit: 'g', waste: getRandomInteger(13) },
    };
  });
  return saved('cost', 'Long recipe', { lines, yield: 40 });
}
