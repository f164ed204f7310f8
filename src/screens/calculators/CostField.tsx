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

function RecipeButton({ format, editForm }: { format: Formatter; editForm: EditForm<ChargesForm> }) {
  const recipes = useRecipes(format.currency);
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  if (recipes.length === 0) return null;

  function pick(recipe: SavedRecipe) {
    const cost = carriedUnitCost(recipe.inputs, format.decimals);
    setProblem(cost === null ? recipeText.costTooLong : null);
    if (cost === null) return;
    setOpen(false);
    editForm({ cost: format.entry(cost), sourceId: recipe.id });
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
export function CostField({ formStore, label }: { formStore: FormStore<ChargesForm>; label: string }) {
  const { format, editForm } = formStore;
  const value = useFormValue(formStore, ({ form }) => form.cost);
  const mark = useFormValue(formStore, ({ reading }) => reading.marks.cost);
  const sourceId = useFormValue(formStore, ({ form }) => form.sourceId);
  const recipe = useSavedItem(sourceId);
  return (
    <NumberRow
      label={label}
      note={recipe && recipeText.linkedTo(recipe.name)}
      value={value}
      mark={mark}
      money={format}
      accessory={<RecipeButton format={format} editForm={editForm} />}
      onChange={(cost) => editForm({ cost, sourceId: undefined })}
    />
  );
}
