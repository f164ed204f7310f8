import { useState } from 'react';
import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { carriedUnitCost } from '@/logic/recipes/costing';
import { blankLine, isUntouched, nextLineId } from '@/logic/recipes/lineForm';
import type { LineForm } from '@/logic/records/forms';
import { MOST_LINES } from '@/logic/records/inputs';
import { useWorkspace } from '@/state/hooks';
import { frameText } from '@/wording/calculators';
import { labels } from '@/wording/fields';
import { recipeText } from '@/wording/recipes';
import { CalculatorFrame } from '../calculators/CalculatorFrame';
import { NumberField } from '../calculators/SaleFields';
import { useCalculator } from '../calculators/useCalculator';
import { COST_TAKERS, useCarry } from '../calculators/useCarry';
import { RecipeLines } from './RecipeLines';
import { SourcePicker } from './SourcePicker';

export function CostScreen() {
  const formStore = useCalculator('cost');
  const { item, draftKey, isEdited, format, editForm, requireInputs } = formStore;
  const { toasts } = useWorkspace();
  const carry = useCarry(format);
  const [picking, setPicking] = useState(false);
  // Only the saved figures can be followed later.
  const sourceId = isEdited ? undefined : item?.id;

  function runIfBelowLineLimit(addLine: () => void) {
    if (formStore.getSnapshot().form.lines.length < MOST_LINES) addLine();
    else toasts.fail(recipeText.tooManyLines);
  }

  const addBlank = () =>
    editForm(({ lines }) => ({ lines: [...lines, blankLine(nextLineId(lines), format)] }));

  function addPicked(line: LineForm) {
    setPicking(false);
    editForm(({ lines }) => ({
      lines: [...lines.filter((other) => !isUntouched(other)), { ...line, id: nextLineId(lines) }],
    }));
  }

  function passOn(type: (typeof COST_TAKERS)[number]) {
    const inputs = requireInputs();
    if (!inputs) return;
    const cost = carriedUnitCost(inputs, format.decimals);
    if (cost === null) toasts.fail(recipeText.costTooLong);
    else carry(type, { cost: format.entry(cost), sourceId });
  }

  return (
    <CalculatorFrame formStore={formStore}>
      <Group>
        <NumberField
          formStore={formStore}
          name="yield"
          label={labels.batchYield}
          hint={recipeText.yieldHint}
          placeholder=""
        />
      </Group>
      <RecipeLines key={draftKey} formStore={formStore} />
      <ButtonRow>
        <Button icon="add" label={recipeText.addLine} onPress={() => runIfBelowLineLimit(addBlank)} />
        <Button
          icon="basket-outline"
          label={recipeText.addSaved}
          onPress={() => runIfBelowLineLimit(() => setPicking(true))}
        />
      </ButtonRow>
      <Group note={sourceId ? undefined : recipeText.saveToLink}>
        {COST_TAKERS.map((type) => (
          <ListRow key={type} label={frameText.useIn[type]} onPress={() => passOn(type)} />
        ))}
      </Group>
      {picking && (
        <SourcePicker recipe={item} format={format} onPick={addPicked} onClose={() => setPicking(false)} />
      )}
    </CalculatorFrame>
  );
}
