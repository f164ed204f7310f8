import { Group } from '@/components/layout/Card';
import { FEE_KINDS, type FeeKind } from '@/logic/records/inputs';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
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

function OptionalFees({
  formStore,
  kinds,
}: {
  formStore: CalculatorFormStore<'margin' | 'delivery'>;
  kinds: FeeKind[];
}) {
  const { reading } = useFormSnapshot(formStore);
  return <FoldedFees title={formText.moreCosts} formStore={formStore} kinds={kinds} order={reading.inputs} />;
}

function OrderScreen({ type }: { type: keyof typeof LAYOUTS }) {
  const formStore = useCalculator(type);
  const { priceLabel, shown, folded } = LAYOUTS[type];
  return (
    <CalculatorFrame formStore={formStore}>
      <Group>
        <NumberField formStore={formStore} name="price" label={priceLabel} isMoney />
        <CostField formStore={formStore} label={labels.cost} />
        <FeeFields formStore={formStore} kinds={shown} />
        <ProfileChips formStore={formStore} />
      </Group>
      <BreakEvenRow formStore={formStore} />
      <Group note={formText.perOrderNote}>
        <QuantityField formStore={formStore} />
        <DiscountField formStore={formStore} />
        <VatFields formStore={formStore} />
      </Group>
      <OptionalFees formStore={formStore} kinds={folded} />
    </CalculatorFrame>
  );
}

export const MarginScreen = () => <OrderScreen type="margin" />;

export const DeliveryScreen = () => <OrderScreen type="delivery" />;
