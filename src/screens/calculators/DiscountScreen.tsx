import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group } from '@/components/layout/Card';
import { marginCalculator } from '@/logic/calculators/margin';
import { FEE_KINDS } from '@/logic/records/inputs';
import { formText, frameText } from '@/wording/calculators';
import { labels } from '@/wording/fields';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { DiscountField, FoldedFees, NumberField, QuantityField, VatFields } from './SaleFields';
import { useCalculator } from './useCalculator';
import { useCarry } from './useCarry';

export function DiscountScreen() {
  const live = useCalculator('discount');
  const { form, format, reading, edit, demandInputs } = live;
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
        <ProfileChips fees={form.fees} format={format} edit={edit} />
      </Group>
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
      <Footnote>{formText.perOrderNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
