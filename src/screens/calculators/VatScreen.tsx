import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { Group } from '@/components/layout/Card';
import { type LiveForm, useFormValue } from '@/state/useForm';
import { labels, vatChoices } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { NumberField } from './SaleFields';
import { useCalculator } from './useCalculator';

const DIRECTIONS = ['net', 'gross'] as const;

function DirectionField({ live }: { live: LiveForm<'vat'> }) {
  const direction = useFormValue(live, ({ form }) => form.amountIs);
  return (
    <ChoiceRow
      quiet
      label={labels.netOrGross}
      options={DIRECTIONS}
      names={vatChoices}
      value={direction}
      onChange={(amountIs) => live.edit({ amountIs })}
    />
  );
}

export function VatScreen() {
  const live = useCalculator('vat');
  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField live={live} name="amount" label={labels.amount} isMoney />
        <NumberField live={live} name="vatRate" label={labels.vatRate} unit="%" />
        <DirectionField live={live} />
      </Group>
    </CalculatorFrame>
  );
}
