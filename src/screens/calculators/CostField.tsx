import { useState } from 'react';
import { NumberRow } from '@/components/fields/NumberRow';
import { IconButton } from '@/components/layout/Buttons';
import { PickerSheet } from '@/components/layout/PickerSheet';
import { inCurrency } from '@/logic/numbers/currencies';
import type { Formatter } from '@/logic/numbers/format';
import { carriedUnitCost, costRecipe } from '@/logic/recipes/costing';
import type { SavedRecipe } from '@/logic/records/data';
import type { ChargesForm } from '@/logic/records/forms';
import type { EditForm, FormStore } from '@/state/formStore';
import { useStored } from '@/state/hooks';
import { useFormValue, useSavedItem } from '@/state/useForm';
import { formText } from '@/wording/calculators';
import { recipeText } from '@/wording/recipes';

export function useRecipes(currency: string): SavedRecipe[] {
  return useStored('calculations').filter(
    (item): item is SavedRecipe => item.type === 'cost' && inCurrency(item, currency),
  );
}

function RecipeButton({ format, edit }: { format: Formatter; edit: EditForm<ChargesForm> }) {
  const recipes = useRecipes(format.currency);
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  if (recipes.length === 0) return null;

  function pick(recipe: SavedRecipe) {
    const cost = carriedUnitCost(recipe.inputs, format.decimals);
    setProblem(cost === null ? recipeText.costTooLong : null);
    if (cost === null) return;
    setOpen(false);
    edit({ cost: format.entry(cost), sourceId: recipe.id });
  }

  return (
    <>
      <IconButton icon="layers-outline" label={formText.fromRecipe} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          title={formText.pickRecipe}
          searchLabel={formText.searchRecipes}
          problem={problem}
          entries={recipes}
          describe={(recipe) => ({ value: format.fine(costRecipe(recipe.inputs).unitCost) })}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The item's cost, typed or taken from a saved recipe. Typing over it unlinks it. */
export function CostField({ live, label }: { live: FormStore<ChargesForm>; label: string }) {
  const { format, edit } = live;
  const value = useFormValue(live, ({ form }) => form.cost);
  const mark = useFormValue(live, ({ reading }) => reading.marks.cost);
  const sourceId = useFormValue(live, ({ form }) => form.sourceId);
  const recipe = useSavedItem(sourceId);
  return (
    <NumberRow
      label={label}
      note={recipe && recipeText.linkedTo(recipe.name)}
      value={value}
      mark={mark}
      money={format}
      accessory={<RecipeButton format={format} edit={edit} />}
      onChange={(cost) => edit({ cost, sourceId: undefined })}
    />
  );
}
