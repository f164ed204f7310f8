import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group } from '@/components/layout/Card';
import { marginCalculator } from '@/logic/calculators/margin';
import { FEE_KINDS } from '@/logic/records/inputs';
import { recommendPrice } from '@/logic/sale/recommend';
import { useWorkspace } from '@/state/hooks';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
import { formText, frameText } from '@/wording/calculators';
import { labels, targetFeeLabels } from '@/wording/fields';
import { targetText } from '@/wording/results';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { FeeFields, FoldedFees, VatFields } from './SaleFields';
import { GoalField, GoalOptions } from './TargetGoalFields';
import { useCalculator } from './useCalculator';
import { useCarry } from './useCarry';

const SHOWN_FEES = ['platform'] as const;
const FOLDED_FEES = FEE_KINDS.filter((kind) => kind !== 'platform');

function OptionalFees({ formStore }: { formStore: CalculatorFormStore<'target'> }) {
  const { reading } = useFormSnapshot(formStore);
  const target = reading.inputs && recommendPrice(reading.inputs, formStore.format.decimals);
  return (
    <FoldedFees
      title={formText.moreFees}
      formStore={formStore}
      kinds={FOLDED_FEES}
      order={target?.kind === 'found' ? target.order : null}
    />
  );
}

export function TargetScreen() {
  const formStore = useCalculator('target');
  const { format, requireInputs } = formStore;
  const { toasts } = useWorkspace();
  const carry = useCarry(format);

  function openInMargin() {
    const inputs = requireInputs();
    if (!inputs) return;
    const found = recommendPrice(inputs, format.decimals);
    if (found.kind === 'found') carry('margin', marginCalculator.toForm(found.order, format));
    else toasts.fail(targetText.refusals[found.kind]);
  }

  return (
    <CalculatorFrame formStore={formStore}>
      <Group>
        <CostField formStore={formStore} label={labels.unitCost} />
        <GoalField formStore={formStore} />
        <FeeFields formStore={formStore} kinds={SHOWN_FEES} names={targetFeeLabels} />
        <VatFields formStore={formStore} />
        <ProfileChips formStore={formStore} />
      </Group>
      <OptionalFees formStore={formStore} />
      <GoalOptions formStore={formStore} />
      <Footnote>{formText.targetNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
