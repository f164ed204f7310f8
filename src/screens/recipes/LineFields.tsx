import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { NameRow } from '@/components/fields/NameRow';
import { IconButton } from '@/components/layout/Buttons';
import { Card, Footnote, useCardStyles } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import type { Formatter } from '@/logic/numbers/format';
import { readForm } from '@/logic/numbers/formReader';
import { pricePerUnitUsed } from '@/logic/recipes/costing';
import { editLine, isUntouched, nextLineId, readLine } from '@/logic/recipes/lineForm';
import { supplyOfLine } from '@/logic/recipes/links';
import { putRecords } from '@/logic/records/edits';
import type { LineForm, RecipeForm } from '@/logic/records/forms';
import { COST_GROUPS } from '@/logic/records/inputs';
import type { EditForm } from '@/state/formStore';
import { useStored, useWorkspace } from '@/state/hooks';
import { newId } from '@/state/ids';
import { useSavedItem } from '@/state/useForm';
import { labels, whatToFix } from '@/wording/fields';
import { groupLabels, recipeText } from '@/wording/recipes';
import { PackRows } from './PackRows';

export interface LineFieldsProps {
  line: LineForm;
  position: number;
  format: Formatter;
  editForm: EditForm<RecipeForm>;
}

export function LineFields({ line, position, format, editForm }: LineFieldsProps) {
  const card = useCardStyles();
  const { records, toasts } = useWorkspace();
  const recipe = useSavedItem(line.sourceId);
  const source = useStored('ingredients').find(({ id }) => id === line.sourceId) ?? recipe;
  const [grouping, setGrouping] = useState(false);
  const { inputs, marks } = readForm(format, (reader) => readLine(line, position, reader));
  const name = line.name.trim() || recipeText.line(position);
  const lineId = line.id;

  const change = (fields: Partial<LineForm>) =>
    editForm(({ lines }) => ({
      lines: lines.map((other) => (other.id === lineId ? editLine(other, fields) : other)),
    }));

  function remove() {
    editForm(({ lines }) => ({ lines: lines.filter(({ id }) => id !== lineId) }));
    if (isUntouched(line)) return;
    const undo = () =>
      editForm(({ lines }) => ({
        lines: [
          ...lines.slice(0, position - 1),
          { ...line, id: nextLineId(lines) },
          ...lines.slice(position - 1),
        ],
      }));
    toasts.show({ message: recipeText.removed(name), undo });
  }

  async function keepAsIngredient() {
    if (!line.name.trim() || !line.unitPrice.trim()) return toasts.fail(recipeText.needsName);
    const bought = readForm(format, (reader) => readLine({ ...line, qty: '1' }, position, reader));
    if (!bought.inputs) return toasts.fail(whatToFix(bought));
    const { group } = line;
    const ingredient = {
      id: newId(),
      name,
      ...supplyOfLine(bought.inputs),
      group,
      waste: bought.inputs.pack?.waste,
      currency: format.currency,
    };
    if (
      !(await records.change(({ ingredients }) => ({ ingredients: putRecords(ingredients, [ingredient]) })))
    )
      return;
    change({ sourceId: ingredient.id });
    toasts.show({ message: recipeText.keptIngredient(name) });
  }

  return (
    <>
      <Card>
        <NameRow
          value={line.name}
          placeholder={recipeText.namePlaceholder}
          onChange={(text) => change({ name: text })}
          trailing={
            <IconButton
              icon="remove-circle-outline"
              ink="danger"
              label={recipeText.removeLine(name)}
              onPress={remove}
            />
          }
        />
        <PackRows line={line} marks={marks} format={format} isBatch={Boolean(recipe)} onChange={change} />
        {inputs?.pack && !recipe && (
          <ListRow
            label={recipeText.perUnit(inputs.pack.usedUnit, Boolean(inputs.pack.waste))}
            value={format.fine(pricePerUnitUsed(inputs))}
            valueInk="price"
          />
        )}
        <View style={[card.row, card.strip]}>
          <ChipStrip wraps>
            {!recipe && (
              <Chip
                label={labels.fromPack}
                chosen={line.fromPack}
                onPress={() => change({ fromPack: !line.fromPack })}
              />
            )}
            <Chip
              label={groupLabels[line.group]}
              icon={grouping ? 'chevron-up' : 'chevron-down'}
              onPress={() => setGrouping(!grouping)}
            />
            {!source && line.unitPrice !== '' && (
              <Chip label={recipeText.keepIngredient} icon="basket-outline" onPress={keepAsIngredient} />
            )}
          </ChipStrip>
        </View>
        {grouping && (
          <ChoiceRow
            label={recipeText.group}
            options={COST_GROUPS}
            names={groupLabels}
            value={line.group}
            onChange={(group) => change({ group })}
          />
        )}
      </Card>
      {source && <Footnote>{recipeText.linkedTo(source.name)}</Footnote>}
    </>
  );
}
