import { useState } from 'react';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { NameRow } from '@/components/fields/NameRow';
import { NumberRow } from '@/components/fields/NumberRow';
import { UnitButton } from '@/components/fields/UnitButton';
import { Button } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { readForm } from '@/logic/numbers/formReader';
import { ingredientToForm, readIngredient } from '@/logic/recipes/ingredientForm';
import { measureOf } from '@/logic/recipes/units';
import type { Calculation, Ingredient } from '@/logic/records/data';
import { COST_GROUPS } from '@/logic/records/inputs';
import { useFormatter, useWorkspace } from '@/state/hooks';
import { newId } from '@/state/ids';
import { useSubmit } from '@/state/useSubmit';
import { commonText } from '@/wording/common';
import { labels, whatToFix } from '@/wording/fields';
import { groupLabels, ingredientText as text, recipeText } from '@/wording/recipes';
import { openItem } from '../calculators/useCalculator';
import { useRepricing } from './useRepricing';

const MOST_USERS_LISTED = 20;

interface Props {
  ingredient?: Ingredient;
  /** The recipes that use it. */
  users: Calculation[];
  onClose(): void;
}

export function IngredientSheet({ ingredient, users, onClose }: Props) {
  const { records } = useWorkspace();
  const format = useFormatter(ingredient?.currency);
  const [pristine] = useState(() => ingredientToForm(ingredient, format));
  const [form, setForm] = useState(pristine);
  const submission = useSubmit();
  const repricing = useRepricing(format, submission, onClose);
  const reading = readForm(format, (reader) => readIngredient(form, reader));
  const edit = (fields: Partial<typeof form>) => setForm((current) => ({ ...current, ...fields }));
  const field = (name: 'price' | 'size' | 'waste') => ({
    value: form[name],
    mark: reading.marks[name],
    onChange: (typed: string) => edit({ [name]: typed }),
  });

  function save() {
    if (reading.inputs)
      repricing.begin({ id: ingredient?.id ?? newId(), ...reading.inputs, currency: format.currency });
    else submission.setProblem(whatToFix(reading));
  }

  function open(recipe: Calculation) {
    onClose();
    openItem(recipe);
  }

  if (repricing.review) return <Sheet {...repricing.review} />;
  return (
    <Sheet
      title={ingredient ? text.edit : text.add}
      unsaved={form !== pristine}
      problem={submission.problem}
      onClose={onClose}
      footer={<Button kind="filled" label={commonText.save} onPress={save} />}
    >
      <Group note={users.length ? text.wasteNote : undefined}>
        <NameRow
          value={form.name}
          placeholder={recipeText.namePlaceholder}
          onChange={(name) => edit({ name })}
        />
        <NumberRow label={labels.packPrice} {...field('price')} money={format} />
        <NumberRow
          label={labels.packSize}
          {...field('size')}
          trailing={
            // Recipes already measure it in one kind of unit.
            <UnitButton
              field={labels.packSize}
              unit={form.unit}
              measure={users.length ? measureOf(form.unit) : undefined}
              onChange={(unit) => edit({ unit })}
            />
          }
        />
        <NumberRow label={labels.waste} {...field('waste')} unit="%" />
        <ChoiceRow
          quiet
          label={recipeText.group}
          options={COST_GROUPS}
          names={groupLabels}
          value={form.group}
          onChange={(group) => edit({ group })}
        />
      </Group>
      {users.length > 0 && (
        <Group
          title={text.usage(users.length)}
          note={users.length > MOST_USERS_LISTED ? text.andMore(users.length - MOST_USERS_LISTED) : undefined}
        >
          {users.slice(0, MOST_USERS_LISTED).map((recipe) => (
            <ListRow
              key={recipe.id}
              label={recipe.name}
              onPress={form === pristine ? () => open(recipe) : undefined}
            />
          ))}
        </Group>
      )}
      {ingredient && (
        <Group>
          <ListRow
            ink="danger"
            icon="trash-outline"
            label={text.delete}
            onPress={() =>
              submission.submit(() => records.deleteIngredient(ingredient, users.length), onClose)
            }
          />
        </Group>
      )}
    </Sheet>
  );
}
