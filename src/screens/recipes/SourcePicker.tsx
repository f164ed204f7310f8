import { useState } from 'react';
import { PickerSheet } from '@/components/layout/PickerSheet';
import { sortByName } from '@/logic/history/search';
import { inCurrency } from '@/logic/numbers/currencies';
import type { Formatter } from '@/logic/numbers/format';
import { costRecipe } from '@/logic/recipes/costing';
import { lineToForm } from '@/logic/recipes/lineForm';
import { batchSupply, describeSupply, lineFromSource, loopProblem } from '@/logic/recipes/links';
import type { PriceSource } from '@/logic/recipes/repricing';
import type { Calculation } from '@/logic/records/data';
import type { LineForm } from '@/logic/records/forms';
import { useStored } from '@/state/hooks';
import { ingredientText, recipeText } from '@/wording/recipes';
import { useRecipes } from '../calculators/CostField';

interface Props {
  /** The saved recipe that is being edited. */
  recipe?: Calculation;
  format: Formatter;
  onPick(line: LineForm): void;
  onClose(): void;
}

export function SourcePicker({ recipe, format, onPick, onClose }: Props) {
  const calculations = useStored('calculations');
  const ingredients = useStored('ingredients').filter((ingredient) =>
    inCurrency(ingredient, format.currency),
  );
  const recipes = useRecipes(format.currency);
  const [problem, setProblem] = useState<string | null>(null);

  function pick(source: PriceSource) {
    if (!('inputs' in source)) {
      const line = lineToForm(lineFromSource(source), format);
      return onPick(line.fromPack && line.usedUnit !== 'each' ? { ...line, qty: '' } : line);
    }
    const loop = recipe && loopProblem(calculations, recipe, [source.id]);
    const batch = batchSupply(source.inputs);
    if (loop || !batch) return setProblem(loop ?? recipeText.costTooLong);
    onPick(
      lineToForm(lineFromSource({ id: source.id, name: source.name, group: 'materials', ...batch }), format),
    );
  }

  return (
    <PickerSheet<PriceSource>
      title={recipeText.pickTitle}
      searchLabel={recipeText.pickSearch}
      emptyText={{ title: ingredientText.emptyTitle, body: recipeText.pickEmpty }}
      problem={problem}
      entries={[...sortByName(ingredients), ...sortByName(recipes)]}
      describe={(source) => ({
        detail:
          'inputs' in source
            ? recipeText.savedRecipe(format.fine(costRecipe(source.inputs).unitCost))
            : describeSupply(source, format),
      })}
      onPick={pick}
      onClose={onClose}
    />
  );
}
