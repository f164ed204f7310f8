import { describe, expect, test } from 'vitest';
import { recipesOnButter } from '../../../dev/largeHistory';
import { formatIn, order, saved } from '../../../dev/records';
import { cafeSample } from '../../../dev/samples';
import { rowsOf, shown } from '../../../test/support/figures';
import { costCalculator } from '../calculators/cost';
import { ONE } from '../numbers/exact';
import { readForm } from '../numbers/formReader';
import { checkData } from '../records/check';
import { dropCalculation, dropIngredient } from '../records/edits';
import { carriedUnitCost } from './costing';
import { blankLine, editLine } from './lineForm';
import { loopProblem, sourcesOf } from './links';
import { impactsOf, reprice } from './repricing';
import { convert } from './units';

const format = formatIn('EUR');
const cafe = cafeSample();
const item = (id, items = cafe.calculations) => items.find((entry) => entry.id === id);
const dearer = (id, price, rest) => ({
  ...cafe.ingredients.find((entry) => entry.id === id),
  price,
  ...rest,
});
const plain = (qty, unitPrice, id = '1') => ({ id, name: '', qty, unitPrice });

describe('costing', () => {
  test('plain lines and their shares', () => {
    const figures = shown('cost', { lines: [plain(2, 3), plain(1, 4, '2')], yield: 5 });
    expect(figures['unit-cost']).toBe('2.00');
    expect(rowsOf(figures.breakdown[0])).toEqual([
      ['Line 1', '60.0%', '6.00'],
      ['Line 2', '40.0%', '4.00'],
      ['Total cost', '', '10.00'],
    ]);
  });

  test('a price below a cent is not rounded early', () => {
    expect(shown('cost', { lines: [plain(500, 0.0042)], yield: 1 })['unit-cost']).toBe('2.10');
  });

  test('a unit cost is carried with two more decimals', () => {
    expect(carriedUnitCost({ lines: [plain(1, 10)], yield: 3 }, 2)).toBe(3.3333);
  });

  test('a latte from packs costs 0.89, grouped by kind', () => {
    const figures = shown('cost', item('latte-recipe').inputs);
    expect(figures['unit-cost']).toBe('0.89');
    expect(rowsOf(figures.breakdown[1])).toEqual([
      ['Materials', '84.3%', '0.75'],
      ['Supplies', '15.7%', '0.14'],
      ['Total cost', '', '0.89'],
    ]);
  });

  // prettier-ignore
  test.each([
    ['lb', 'oz', '16'], ['lb', 'kg', '0.45359237'], ['gallonUs', 'pintUs', '8'], ['pintUs', 'flOzUs', '16'],
    ['gallonUk', 'pintUk', '8'], ['pintUk', 'flOzUk', '20'], ['gallonUk', 'l', '4.54609'], ['gallonUs', 'l', '3.785411784'],
    ['cup', 'flOzUs', '8'], ['cup', 'tbsp', '16'], ['tbsp', 'tsp', '3'], ['yd', 'ft', '3'], ['ft', 'in', '12'],
    ['in', 'cm', '2.54'], ['m', 'mm', '1000'], ['dozen', 'each', '12'], ['h', 'min', '60'], ['min', 's', '60'],
  ])('one %s in %s is %s', (from, to, factor) => {
    expect(convert(ONE, from, to).toString()).toBe(factor);
  });

  test('units of different kinds cannot be paired, in a form or in stored data', () => {
    expect(editLine(blankLine('1', format), { unit: 'l' })).toMatchObject({ unit: 'l', usedUnit: 'ml' });
    const lines = [{ ...plain(1, 1), pack: { size: 1, unit: 'kg', usedUnit: 'ml' } }];
    expect(checkData('calculations', [saved('cost', 'Mixed', { lines, yield: 1 })]).problem).toContain(
      'inputs.lines.0.pack',
    );
  });

  test('a priced line is never counted as free for want of its amount', () => {
    const line = { ...blankLine('1', format), fromPack: true, unitPrice: '22', qty: '' };
    const reading = readForm(format, (reader) => costCalculator.read({ lines: [line], yield: '1' }, reader));
    expect(reading).toMatchObject({ inputs: null, missing: ['Amount used, line 1', 'Pack size, line 1'] });
  });
});

describe('links', () => {
  test('typing over a linked price unlinks it, and changing the amount does not', () => {
    const linked = { ...blankLine('1', format), sourceId: 'milk' };
    expect(editLine(linked, { unitPrice: '2' }).sourceId).toBeUndefined();
    expect(editLine(linked, { qty: '300', waste: '2' }).sourceId).toBe('milk');
  });

  test('a loop is refused by name', () => {
    const syrup = item('vanilla-syrup');
    expect(loopProblem(cafe.calculations, syrup, ['vanilla-latte-recipe'])).toBe(
      '“Vanilla latte recipe” already uses “Vanilla syrup”, so adding it would make a loop.',
    );
    expect(loopProblem(cafe.calculations, syrup, [syrup.id])).toContain(
      '“Vanilla syrup” cannot be a line of itself',
    );
    expect(loopProblem(cafe.calculations, syrup, ['latte-recipe'])).toBeNull();
  });

  test.each([
    ['milk', dropIngredient],
    ['vanilla-syrup', dropCalculation],
  ])('deleting %s only unlinks', (id, drop) => {
    const { calculations } = drop(cafe, id);
    expect(calculations.flatMap(sourcesOf)).not.toContain(id);
    expect(shown('cost', item('vanilla-latte-recipe', calculations).inputs)['finer-cost']).toBe('1.0802');
  });
});

describe('a price change', () => {
  const reached = (source, skipped, items = cafe.calculations) =>
    reprice(items, source, 2, new Set(skipped)).map(({ after }) => after.id);

  test('shows cost and margin before and after, worst first', () => {
    const [latte, ...others] = impactsOf(reprice(cafe.calculations, dearer('milk', 1.8), 2), 2);
    expect(latte.cost.map(format.money)).toEqual(['0.89', '1.06']);
    expect(latte.margin.map(format.percent)).toEqual(['70.3%', '64.8%']);
    expect(format.money(latte.restoringPrice)).toBe('4.28');
    expect(others.map((impact) => impact.item.name)).toEqual([
      'Two vanilla lattes',
      'Latte recipe',
      'Vanilla latte recipe',
    ]);
  });

  test('goes through recipes inside recipes, and stops at one that is skipped', () => {
    expect(reached(dearer('sugar', 2))).toEqual([
      'vanilla-syrup',
      'vanilla-latte-recipe',
      'two-vanilla-lattes',
    ]);
    expect(reached(dearer('sugar', 2), ['vanilla-latte-recipe'])).toEqual(['vanilla-syrup']);
  });

  test('the same price reaches nothing, and a new pack size keeps the amount used', () => {
    expect(reached(dearer('milk', 1.2))).toEqual([]);
    const [{ after }] = reprice(cafe.calculations, dearer('milk', 3.6, { size: 2000, unit: 'ml' }), 2);
    expect(shown('cost', after.inputs)['unit-cost']).toBe('1.06');
  });

  test('never crosses currencies', () => {
    const inWon = saved('margin', 'Won latte', order(5000, 900, { sourceId: 'latte-recipe' }), {
      currency: 'KRW',
    });
    expect(reached(dearer('milk', 1.8), [], [inWon, ...cafe.calculations])).not.toContain(inWon.id);
  });

  test('ends even if a hand-edited backup holds a loop', () => {
    const looping = (id, other) =>
      saved(
        'cost',
        id,
        {
          lines: [
            { ...plain(1, 1), sourceId: other },
            { ...plain(1, 1, '2'), sourceId: 'cups' },
          ],
          yield: 1,
        },
        { currency: 'EUR' },
      );
    expect(reached(dearer('cups', 80), [], [looping('a', 'b'), looping('b', 'a')]).sort()).toEqual([
      'a',
      'b',
    ]);
  });

  test('reaches 300 recipes through two levels', () => {
    const { ingredients, calculations } = recipesOnButter(300);
    const repriced = reprice(calculations, { ...ingredients[0], price: 11 }, 2);
    expect(repriced.filter(({ after }) => after.type === 'cost')).toHaveLength(300);
  });
});
