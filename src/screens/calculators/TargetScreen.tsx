import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group } from '@/components/layout/Card';
import { marginCalculator } from '@/logic/calculators/margin';
import { FEE_KINDS } from '@/logic/records/inputs';
import { recommendPrice } from '@/logic/sale/recommend';
import { useWorkspace } from '@/state/hooks';
import { type LiveForm, useFormSnapshot } from '@/state/useForm';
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

function OptionalFees({ live }: { live: LiveForm<'target'> }) {
  const { reading } = useFormSnapshot(live);
  const target = reading.inputs && recommendPrice(reading.inputs, live.format.decimals);
  return (
    <FoldedFees
      title={formText.moreFees}
      live={live}
      kinds={FOLDED_FEES}
      order={target?.kind === 'found' ? target.order : null}
    />
  );
}

export function TargetScreen() {
  const live = useCalculator('target');
  const { format, demandInputs } = live;
  const { toasts } = useWorkspace();
  const carry = useCarry(format);

  function openInMargin() {
    const inputs = demandInputs();
    if (!inputs) return;
    const found = recommendPrice(inputs, format.decimals);
    if (found.kind === 'found') carry('margin', marginCalculator.toForm(found.order, format));
    else toasts.fail(targetText.refusals[found.kind]);
  }

  return (
    <CalculatorFrame live={live}>
      <Group>
        <CostField live={live} label={labels.unitCost} />
        <GoalField live={live} />
        <FeeFields live={live} kinds={SHOWN_FEES} names={targetFeeLabels} />
        <VatFields live={live} />
        <ProfileChips live={live} />
      </Group>
      <OptionalFees live={live} />
      <GoalOptions live={live} />
      <Footnote>{formText.targetNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
