import { useState } from 'react';
import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { percentOf } from '@/logic/numbers/exact';
import { carriedUnitCost, costRecipe } from '@/logic/recipes/costing';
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
import { LineCard } from './LineCard';
import { SourcePicker } from './SourcePicker';

export function CostScreen() {
  const live = useCalculator('cost');
  const { item, isEdited, form, format, reading, edit, demandInputs } = live;
  const { toasts } = useWorkspace();
  const carry = useCarry(format);
  const [picking, setPicking] = useState(false);
  const costed = reading.inputs && costRecipe(reading.inputs);
  const amounts = new Map(costed?.lines.map(({ line, amount }) => [line.id, amount]));
  const hasRoom = form.lines.length < MOST_LINES;
  // Only the saved figures can be followed later.
  const sourceId = isEdited ? undefined : item?.id;

  const ifRoom = (add: () => void) => () => (hasRoom ? add() : toasts.fail(recipeText.tooManyLines));
  const addBlank = () => edit(({ lines }) => ({ lines: [...lines, blankLine(nextLineId(lines), format)] }));

  function addPicked(line: LineForm) {
    setPicking(false);
    edit(({ lines }) => ({
      lines: [...lines.filter((other) => !isUntouched(other)), { ...line, id: nextLineId(lines) }],
    }));
  }

  function passOn(type: (typeof COST_TAKERS)[number]) {
    const inputs = demandInputs();
    if (!inputs) return;
    const cost = carriedUnitCost(inputs, format.decimals);
    if (cost === null) toasts.fail(recipeText.costTooLong);
    else carry(type, { cost: format.entry(cost), sourceId });
  }

  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField
          live={live}
          name="yield"
          label={labels.batchYield}
          hint={recipeText.yieldHint}
          placeholder=""
        />
      </Group>
      {form.lines.map((line, at) => {
        const amount = amounts.get(line.id);
        const share = format.percent(costed && amount && percentOf(amount, costed.total));
        return (
          <LineCard
            key={line.id}
            line={line}
            position={at + 1}
            amount={format.money(amount)}
            share={share}
            format={format}
            edit={edit}
          />
        );
      })}
      <ButtonRow>
        <Button icon="add" label={recipeText.addLine} onPress={ifRoom(addBlank)} />
        <Button icon="basket-outline" label={recipeText.addSaved} onPress={ifRoom(() => setPicking(true))} />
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
