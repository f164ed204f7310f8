import { Group } from '@/components/layout/Card';
import { FEE_KINDS, type FeeKind } from '@/logic/records/inputs';
import { type LiveForm, useFormSnapshot } from '@/state/useForm';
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

function OptionalFees({ live, kinds }: { live: LiveForm<'margin' | 'delivery'>; kinds: FeeKind[] }) {
  const { reading } = useFormSnapshot(live);
  return <FoldedFees title={formText.moreCosts} live={live} kinds={kinds} order={reading.inputs} />;
}

function OrderScreen({ type }: { type: keyof typeof LAYOUTS }) {
  const live = useCalculator(type);
  const { priceLabel, shown, folded } = LAYOUTS[type];
  return (
    <CalculatorFrame live={live}>
      <Group>
        <NumberField live={live} name="price" label={priceLabel} isMoney />
        <CostField live={live} label={labels.cost} />
        <FeeFields live={live} kinds={shown} />
        <ProfileChips live={live} />
      </Group>
      <BreakEvenRow live={live} />
      <Group note={formText.perOrderNote}>
        <QuantityField live={live} />
        <DiscountField live={live} />
        <VatFields live={live} />
      </Group>
      <OptionalFees live={live} kinds={folded} />
    </CalculatorFrame>
  );
}

export const MarginScreen = () => <OrderScreen type="margin" />;

export const DeliveryScreen = () => <OrderScreen type="delivery" />;
