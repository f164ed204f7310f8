import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { Group } from '@/components/layout/Card';
import { labels, vatChoices } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { NumberField } from './SaleFields';
import { useCalculator } from './useCalculator';

const DIRECTIONS = ['net', 'gross'] as const;

export function VatScreen() {
  const live = useCalculator('vat');
  const { form, edit } = live;
  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField live={live} name="amount" label={labels.amount} isMoney />
        <NumberField live={live} name="vatRate" label={labels.vatRate} unit="%" />
        <ChoiceRow
          quiet
          label={labels.netOrGross}
          options={DIRECTIONS}
          names={vatChoices}
          value={form.amountIs}
          onChange={(amountIs) => edit({ amountIs })}
        />
      </Group>
    </CalculatorFrame>
  );
}
