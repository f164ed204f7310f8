import { carriedUnitCost } from '@/logic/recipes/costing';
import { batchSupply, lineFromSource } from '@/logic/recipes/links';
import { EMPTY_SIMULATION, freshData, type Ingredient, type StoredData } from '@/logic/records/data';
import type { RecipeInputs } from '@/logic/records/inputs';
import { amountFee, order, percentFee, saved, target } from './records';

const simulate = (
  units: Record<string, number>,
  fixedCosts: number,
  growthPct: number,
  currency: string,
) => ({
  ...EMPTY_SIMULATION,
  items: Object.entries(units).map(([calculationId, unitsPerMonth]) => ({ calculationId, unitsPerMonth })),
  fixedCosts,
  growthPct,
  currency,
});

export function cafeSample(): StoredData {
  const currency = 'EUR';
  const fresh = freshData(currency);
  const buy = (
    id: string,
    name: string,
    price: number,
    size: number,
    unit: Ingredient['unit'],
    rest?: Partial<Ingredient>,
  ): Ingredient => ({
    id,
    name,
    price,
    size,
    unit,
    group: 'materials',
    currency,
    ...rest,
  });
  const beans = buy('beans', 'Espresso beans', 22, 1, 'kg', { waste: 5 });
  const milk = buy('milk', 'Whole milk', 1.2, 1, 'l', { waste: 10 });
  const cups = buy('cups', 'Takeaway cup', 70, 500, 'each', { group: 'supplies' });
  const sugar = buy('sugar', 'Sugar', 1.1, 1, 'kg');
  const time = buy('time', 'Barista time', 15, 1, 'h', { group: 'labour' });
  const take = (source: Omit<Ingredient, 'currency'>, qty: number) => ({ ...lineFromSource(source), qty });

  const syrup = {
    lines: [take(sugar, 500), { id: 'pods', name: 'Vanilla pod', qty: 2, unitPrice: 1.8 }, take(time, 10)],
    yield: 35,
  };
  const syrupLine = take(
    { id: 'vanilla-syrup', name: 'Vanilla syrup', group: 'materials', ...batchSupply(syrup)! },
    1,
  );
  const latte = { lines: [take(beans, 18), take(milk, 250), take(cups, 1)], yield: 1 };
  const vanillaLatte = { lines: [...latte.lines, syrupLine], yield: 1 };
  const costOf = (recipe: RecipeInputs) => carriedUnitCost(recipe, 2)!;
  const vat = { vatRate: 20, priceIncludesVat: true };
  const appFees = [percentFee('platform', 27), percentFee('payment', 2.5), amountFee('packaging', 0.45)];

  return {
    ...fresh,
    settings: { ...fresh.settings, defaultVat: 20, pricesIncludeVat: true, disclaimerSeen: true },
    ingredients: [beans, milk, cups, sugar, time],
    profiles: [
      { id: 'card', name: 'Card reader', percentFee: 0, fixedFee: 0, paymentPercent: 1.7 },
      { id: 'app', name: 'Delivery app', percentFee: 27, fixedFee: 0, paymentPercent: 2.5 },
      {
        id: 'collect',
        name: 'Click and collect',
        percentFee: 12,
        fixedFee: 0.2,
        paymentPercent: 0,
        currency,
      },
    ],
    calculations: [
      saved('margin', 'Latte', order(3.6, costOf(latte), { ...vat, sourceId: 'latte-recipe' }), {
        currency,
        favorite: true,
      }),
      saved(
        'delivery',
        'Two vanilla lattes',
        order(4.9, costOf(vanillaLatte), {
          ...vat,
          quantity: 2,
          fees: appFees,
          sourceId: 'vanilla-latte-recipe',
        }),
        { currency },
      ),
      saved(
        'discount',
        'Crème brûlée, half price',
        order(5.5, 2.45, { ...vat, discount: { mode: 'rate', value: 50 } }),
        { currency, id: 'half-price' },
      ),
      saved(
        'target',
        'Banana bread',
        target(0.95, 68, { ...vat, fees: [percentFee('payment', 1.7)], ending: '.95' }),
        { currency },
      ),
      saved('cost', 'Latte recipe', latte, { currency, favorite: true }),
      saved('cost', 'Vanilla latte recipe', vanillaLatte, { currency }),
      saved('cost', 'Vanilla syrup', syrup, { currency }),
      saved('vat', 'Grinder repair', { amount: 149.99, vatRate: 20, amountIs: 'gross' }, { currency }),
    ],
    simulation: simulate({ latte: 1400, 'two-vanilla-lattes': 300, 'banana-bread': 420 }, 4600, 3, currency),
  };
}

export function shopSample(): StoredData {
  const fresh = freshData('USD');
  const paymentTerms = { fixed: 0.25, base: 'withTax' } as const;
  const marketFees = [percentFee('platform', 6.5, { fixed: 0.2 }), percentFee('payment', 3, paymentTerms)];
  return {
    ...fresh,
    settings: { ...fresh.settings, disclaimerSeen: true },
    profiles: [
      {
        id: 'own',
        name: 'Own shop',
        percentFee: 0,
        fixedFee: 0,
        paymentPercent: 2.9,
        paymentTerms: { fixed: 0.3 },
        currency: 'USD',
      },
      {
        id: 'craft',
        name: 'Craft market',
        percentFee: 6.5,
        fixedFee: 0.2,
        paymentPercent: 3,
        paymentTerms,
        currency: 'USD',
      },
      {
        id: 'large',
        name: 'Large market',
        percentFee: 15,
        fixedFee: 0.99,
        paymentPercent: 0,
        platformTerms: { per: 'item', min: 0.3, cap: 750, taxRate: 5 },
        currency: 'USD',
      },
    ],
    calculations: [
      saved(
        'margin',
        'Stoneware mug',
        order(25, 10, { buyerShipping: 8, vatRate: 8, fees: [...marketFees, amountFee('shipping', 8)] }),
        { favorite: true },
      ),
      saved(
        'margin',
        'Linen apron',
        order(48, 17.5, {
          fees: [
            ...marketFees,
            amountFee('shipping', 6.2),
            amountFee('packaging', 1.1),
            percentFee('advertising', 12),
          ],
        }),
      ),
      saved(
        'margin',
        'Sticker sheet',
        order(1.5, 0.4, { fees: [percentFee('platform', 15, { min: 0.3 }), amountFee('shipping', 1.1)] }),
      ),
      saved('discount', 'Spring sale tote', order(50, 20, { discount: { mode: 'rate', value: 20 } })),
      saved(
        'target',
        'Soy candle',
        target(7, 0, {
          goal: { kind: 'profit', value: 12 },
          fees: [...marketFees, amountFee('packaging', 1.4)],
          ending: '.99',
        }),
      ),
    ],
    simulation: simulate({ 'stoneware-mug': 60, 'linen-apron': 25, 'soy-candle': 40 }, 900, 5, 'USD'),
  };
}
