import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { Group } from '@/components/layout/Card';
import { type CalculatorFormStore, useFormValue } from '@/state/useForm';
import { labels, vatChoices } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { NumberField } from './SaleFields';
import { useCalculator } from './useCalculator';

const DIRECTIONS = ['net', 'gross'] as const;

function DirectionField({ formStore }: { formStore: CalculatorFormStore<'vat'> }) {
  const direction = useFormValue(formStore, ({ form }) => form.amountIs);
  return (
    <ChoiceRow
      quiet
      label={labels.netOrGross}
      options={DIRECTIONS}
      names={vatChoices}
      value={direction}
      onChange={(amountIs) => formStore.editForm({ amountIs })}
    />
  );
}

export function VatScreen() {
  const formStore = useCalculator('vat');
  return (
    <CalculatorFrame formStore={formStore}>
      <Group>
        <NumberField formStore={formStore} name="amount" label={labels.amount} isMoney />
        <NumberField formStore={formStore} name="vatRate" label={labels.vatRate} unit="%" />
        <DirectionField formStore={formStore} />
      </Group>
    </CalculatorFrame>
  );
}
