import { Group } from '@/components/layout/Card';
import { FEE_KINDS, type FeeKind } from '@/logic/records/inputs';
import { formText } from '@/wording/calculators';
import { labels } from '@/wording/fields';
import { BreakEvenRow } from './BreakEvenRow';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { DiscountField, FeeFields, FoldedFees, NumberField, QuantityField, VatFields } from './SaleFields';
import { useCalculator } from './useCalculator';

const layout = (priceLabel: string, shown: FeeKind[]) => ({
  priceLabel,
  shown,
  folded: FEE_KINDS.filter((kind) => !shown.includes(kind)),
});

const LAYOUTS = {
  margin: layout(labels.price, ['platform', 'payment', 'shipping']),
  delivery: layout(labels.menuPrice, ['platform', 'payment', 'delivery', 'packaging']),
};

function OrderScreen({ type }: { type: keyof typeof LAYOUTS }) {
  const live = useCalculator(type);
  const { form, format, reading, edit } = live;
  const { priceLabel, shown, folded } = LAYOUTS[type];
  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField live={live} name="price" label={priceLabel} isMoney />
        <CostField live={live} label={labels.cost} />
        <FeeFields live={live} kinds={shown} />
        <ProfileChips fees={form.fees} format={format} edit={edit} />
      </Group>
      <BreakEvenRow live={live} />
      <Group note={formText.perOrderNote}>
        <QuantityField live={live} />
        <DiscountField live={live} />
        <VatFields live={live} />
      </Group>
      <FoldedFees title={formText.moreCosts} live={live} kinds={folded} order={reading.inputs} />
    </CalculatorFrame>
  );
}

export const MarginScreen = () => <OrderScreen type="margin" />;

export const DeliveryScreen = () => <OrderScreen type="delivery" />;
