import { useState } from 'react';
import { NumberRow } from '@/components/fields/NumberRow';
import { IconButton, TextButton } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Notice } from '@/components/layout/Notice';
import { Words } from '@/components/layout/Words';
import { MonthChart } from '@/components/results/MonthChart';
import { ResultCard } from '@/components/results/ResultCard';
import { describesSale } from '@/logic/pro/eligible';
import { describePlan, isStarted, listPlan, simulatedProducts, withUnits } from '@/logic/pro/simulation';
import {
  EMPTY_SIMULATION,
  MOST_SIMULATED_ITEMS,
  type Simulation,
  type StoredData,
} from '@/logic/records/data';
import { useFormatter, useStored, useWorkspace } from '@/state/hooks';
import { proText, simulationText as text } from '@/wording/pro';
import { recipeText } from '@/wording/recipes';
import { useStoredNumbers } from '../shell/useStoredNumbers';
import { SalePicker } from './SalePicker';
import { behindPaywall, NothingSaved, ToolPage } from './ToolPage';

function MonthlySimulation() {
  const { records, autosave } = useWorkspace();
  const calculations = useStored('calculations');
  const simulation = useStored('simulation');
  const { currency: chosenCurrency } = useStored('settings');
  const format = useFormatter(isStarted(simulation) ? simulation.currency : undefined);
  const numberField = useStoredNumbers(format);
  const [picking, setPicking] = useState(false);
  const { currency } = format;
  if (!isStarted(simulation) && !calculations.some((item) => describesSale(item, currency))) {
    return <NothingSaved tool="simulation" currency={currency} />;
  }

  const amend = (data: StoredData, fields: Partial<Simulation>) => ({
    simulation: { ...data.simulation, ...fields, currency },
  });
  const without = (data: StoredData, id: string) =>
    data.simulation.items.filter(({ calculationId }) => calculationId !== id);
  const add = (id: string) =>
    records.change((data) =>
      amend(data, { items: [...without(data, id), { calculationId: id, unitsPerMonth: 0 }] }),
    );

  async function takeAway(edit: Parameters<typeof records.change>[0], message: string) {
    await autosave.flush();
    await records.orComplain(records.attemptWithUndo(edit, () => ({ message })));
  }

  const fixed = numberField('fixedCosts', simulation.fixedCosts, 'amount', (fixedCosts, data) =>
    amend(data, { fixedCosts }),
  );
  const growth = numberField('growth', simulation.growthPct, 'percent', (growthPct, data) =>
    amend(data, { growthPct }),
  );
  const products = simulatedProducts(simulation, calculations, format.decimals).map((product) => ({
    ...product,
    field: numberField(`units.${product.id}`, product.units, 'whole', (units, data) =>
      amend(data, withUnits(data.simulation, product.id, units)),
    ),
  }));

  const items = products.flatMap(({ name, order, field }) =>
    order ? [{ name, order, units: field.number ?? 0 }] : [],
  );
  const hasMistake = [fixed, growth, ...products.map(({ field }) => field)].some(
    ({ number }) => number === null,
  );
  const blocker = hasMistake ? text.fixMarked : items.length ? undefined : text.start;
  const plan = { items, fixedCosts: fixed.number ?? 0, growthPct: growth.number ?? 0 };
  const outcome = describePlan(blocker ? null : plan, format);
  const isFull = products.length >= MOST_SIMULATED_ITEMS;

  return (
    <ToolPage
      tool="simulation"
      blocker={blocker}
      report={{ format, outcome, inputs: listPlan(plan, format) }}
    >
      {currency !== chosenCurrency && (
        <Notice text={text.keptCurrency(currency)}>
          <TextButton
            label={text.startOver(chosenCurrency)}
            onPress={() => takeAway(() => ({ simulation: EMPTY_SIMULATION }), text.startedOver)}
          />
        </Notice>
      )}
      <ResultCard outcome={outcome} prompt={blocker} />
      <Group title={text.items} note={isFull ? text.full : undefined}>
        {products.map(({ id, name, order, field }) => (
          <NumberRow
            key={id}
            {...field.row}
            label={text.unitsOf(name)}
            note={order ? undefined : proText.noPrice}
            heading={<Words numberOfLines={1}>{name}</Words>}
            trailing={
              <IconButton
                icon="remove-circle-outline"
                ink="danger"
                label={recipeText.removeLine(name)}
                onPress={() =>
                  takeAway((data) => amend(data, { items: without(data, id) }), recipeText.removed(name))
                }
              />
            }
          />
        ))}
        {!isFull && (
          <ListRow
            ink="action"
            icon="add-circle-outline"
            label={text.addItem}
            onPress={() => setPicking(true)}
          />
        )}
      </Group>
      <Group title={text.costs}>
        <NumberRow label={text.fixedCosts} hint={text.fixedHint} money={format} {...fixed.row} />
        <NumberRow label={text.growth} hint={text.growthHint} unit="%" {...growth.row} />
      </Group>
      {outcome.graph && <MonthChart graph={outcome.graph} format={format} />}
      {picking && (
        <SalePicker
          format={format}
          takenIds={products.map(({ id }) => id)}
          onPick={({ id }) => add(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </ToolPage>
  );
}

export const SimulationScreen = behindPaywall('simulation', MonthlySimulation);
