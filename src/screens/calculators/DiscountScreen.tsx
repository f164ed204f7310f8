import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group } from '@/components/layout/Card';
import { marginCalculator } from '@/logic/calculators/margin';
import { FEE_KINDS } from '@/logic/records/inputs';
import { type LiveForm, useFormSnapshot } from '@/state/useForm';
import { formText, frameText } from '@/wording/calculators';
import { labels } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { DiscountField, FoldedFees, NumberField, QuantityField, VatFields } from './SaleFields';
import { useCalculator } from './useCalculator';
import { useCarry } from './useCarry';

function OptionalFees({ live }: { live: LiveForm<'discount'> }) {
  const { form, reading } = useFormSnapshot(live);
  return (
    <FoldedFees
      title={formText.feesAndVat}
      live={live}
      kinds={FEE_KINDS}
      order={reading.inputs}
      alsoFilled={Boolean(form.vatRate) || form.quantity !== '1'}
    >
      <QuantityField live={live} />
      <VatFields live={live} />
    </FoldedFees>
  );
}

export function DiscountScreen() {
  const live = useCalculator('discount');
  const { format, demandInputs } = live;
  const carry = useCarry(format);

  function openInMargin() {
    const inputs = demandInputs();
    if (inputs) carry('margin', marginCalculator.toForm(inputs, format));
  }

  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField live={live} name="price" label={labels.price} isMoney />
        <CostField live={live} label={labels.cost} />
        <DiscountField live={live} />
        <ProfileChips live={live} />
      </Group>
      <OptionalFees live={live} />
      <Footnote>{formText.perOrderNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
