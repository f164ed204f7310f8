import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Footnote, Group, useCardStyles } from '@/components/layout/Card';
import { Fold } from '@/components/layout/Fold';
import { Words } from '@/components/layout/Words';
import { marginCalculator } from '@/logic/calculators/margin';
import type { Formatter } from '@/logic/numbers/format';
import { FEE_KINDS, GOAL_KINDS, type PriceEnding } from '@/logic/records/inputs';
import { endingsFor } from '@/logic/sale/endings';
import { recommendPrice } from '@/logic/sale/recommend';
import { useWorkspace } from '@/state/hooks';
import { formText, frameText } from '@/wording/calculators';
import { endingLabel, goalChoices, goalLabels, labels, targetFeeLabels } from '@/wording/fields';
import { targetText } from '@/wording/results';
import { CalculatorFrame } from './CalculatorFrame';
import { CostField } from './CostField';
import { ProfileChips } from './ProfileChips';
import { FeeFields, FoldedFees, NumberField, VatFields } from './SaleFields';
import { useCalculator } from './useCalculator';
import { useCarry } from './useCarry';

const SHOWN_FEES = ['platform'] as const;
const FOLDED_FEES = FEE_KINDS.filter((kind) => kind !== 'platform');

function Endings({
  chosen,
  format,
  onChange,
}: {
  chosen?: PriceEnding;
  format: Formatter;
  onChange(ending?: PriceEnding): void;
}) {
  const card = useCardStyles();
  const offered = endingsFor(format.decimals);
  const active = offered.find((ending) => ending === chosen);
  return (
    <View style={[card.row, card.block]}>
      <Words size="body">{labels.ending}</Words>
      <ChipStrip wraps>
        {[undefined, ...offered].map((ending) => {
          const label = endingLabel(ending ?? 'none', format.notation.decimal);
          return (
            <Chip key={label} label={label} chosen={ending === active} onPress={() => onChange(ending)} />
          );
        })}
      </ChipStrip>
    </View>
  );
}

export function TargetScreen() {
  const live = useCalculator('target');
  const { form, format, reading, edit, demandInputs } = live;
  const { toasts } = useWorkspace();
  const carry = useCarry(format);
  const target = reading.inputs && recommendPrice(reading.inputs, format.decimals);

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
        <NumberField
          live={live}
          name="goal"
          label={goalLabels[form.goalKind]}
          isMoney={form.goalKind === 'profit'}
          unit={form.goalKind === 'profit' ? undefined : '%'}
        />
        <FeeFields live={live} kinds={SHOWN_FEES} names={targetFeeLabels} />
        <VatFields live={live} />
        <ProfileChips fees={form.fees} format={format} edit={edit} />
      </Group>
      <FoldedFees
        title={formText.moreFees}
        live={live}
        kinds={FOLDED_FEES}
        order={target?.kind === 'found' ? target.order : null}
      />
      <Fold title={formText.goalAndEnding} filled={form.goalKind !== 'margin' || Boolean(form.ending)}>
        <ChoiceRow
          label={labels.goal}
          options={GOAL_KINDS}
          names={goalChoices}
          value={form.goalKind}
          onChange={(goalKind) => edit({ goalKind })}
        />
        <Endings chosen={form.ending} format={format} onChange={(ending) => edit({ ending })} />
      </Fold>
      <Footnote>{formText.targetNote}</Footnote>
      <ButtonRow>
        <Button label={frameText.openInMargin} onPress={openInMargin} />
      </ButtonRow>
    </CalculatorFrame>
  );
}
