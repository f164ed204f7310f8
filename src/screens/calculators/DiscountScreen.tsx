import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group } from '@/components/layout/Card';
import { marginCalculator } from '@/logic/calculators/margin';
import { FEE_KINDS } from '@/logic/records/inputs';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
import { formText, frameText } from '@/wording/calculators';
import { labels } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { DiscountField, FoldedFees, NumberField, QuantityField, VatFields } from './SaleFields';
import { useCalculator } from './useCalculator';
import { useCarry } from './useCarry';

function OptionalFees({ formStore }: { formStore: CalculatorFormStore<'discount'> }) {
  const { form, reading } = useFormSnapshot(formStore);
  return (
    <FoldedFees
      title={formText.feesAndVat}
      formStore={formStore}
      kinds={FEE_KINDS}
      order={reading.inputs}
      alsoFilled={Boolean(form.vatRate) || form.quantity !== '1'}
    >
      <QuantityField formStore={formStore} />
      <VatFields formStore={formStore} />
    </FoldedFees>
  );
}

export function DiscountScreen() {
  const formStore = useCalculator('discount');
  const { format, requireInputs } = formStore;
  const carry = useCarry(format);

  function openInMargin() {
    const inputs = requireInputs();
    if (inputs) carry('margin', marginCalculator.toForm(inputs, format));
  }

  return (
    <CalculatorFrame formStore={formStore}>
      <Group>
        <NumberField formStore={formStore} name="price" label={labels.price} isMoney />
        <CostField formStore={formStore} label={labels.cost} />
        <DiscountField formStore={formStore} />
        <ProfileChips formStore={formStore} />
      </Group>
      <OptionalFees formStore={formStore} />
      <Footnote>{formText.perOrderNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
