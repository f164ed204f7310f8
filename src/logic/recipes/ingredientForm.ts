import { labels } from '@/wording/fields';
import type { Formatter } from '../numbers/format';
import type { FormReader } from '../numbers/formReader';
import type { Ingredient } from '../records/data';

export const ingredientToForm = (ingredient: Ingredient | undefined, format: Formatter) => ({
  name: ingredient?.name ?? '',
  price: ingredient ? format.entry(ingredient.price) : '',
  size: format.entry(ingredient?.size ?? 1),
  unit: ingredient?.unit ?? 'kg',
  group: ingredient?.group ?? 'materials',
  waste: format.optionalEntry(ingredient?.waste),
});

export const readIngredient = (
  form: ReturnType<typeof ingredientToForm>,
  reader: FormReader,
): Omit<Ingredient, 'id' | 'currency'> => ({
  name: reader.name(labels.name, form.name),
  price: reader.required('price', labels.packPrice, form.price),
  size: reader.required('size', labels.packSize, form.size, 'positive'),
  unit: form.unit,
  group: form.group,
  waste: reader.optional('waste', labels.waste, form.waste, 'waste') || undefined,
});
