import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { useCardStyles } from '@/components/layout/Card';
import { Fold } from '@/components/layout/Fold';
import { Words } from '@/components/layout/Words';
import type { Formatter } from '@/logic/numbers/format';
import { GOAL_KINDS, type PriceEnding } from '@/logic/records/inputs';
import { endingsFor } from '@/logic/sale/endings';
import { type CalculatorFormStore, useFormValue } from '@/state/useForm';
import { formText } from '@/wording/calculators';
import { endingLabel, goalChoices, goalLabels, labels } from '@/wording/fields';
import { NumberField } from './SaleFields';

interface EndingChipsProps {
  value?: PriceEnding;
  format: Formatter;
  onChange(ending?: PriceEnding): void;
}

function EndingChips({ value, format, onChange }: EndingChipsProps) {
  const cardStyles = useCardStyles();
  const options = endingsFor(format.decimals);
  const selectedOption = options.find((ending) => ending === value);
  return (
    <View style={[cardStyles.row, cardStyles.block]}>
      <Words size="body">{labels.ending}</Words>
      <ChipStrip wraps>
        {[undefined, ...options].map((ending) => {
          const label = endingLabel(ending ?? 'none', format.notation.decimal);
          return (
            <Chip
              key={label}
              label={label}
              chosen={ending === selectedOption}
              onPress={() => onChange(ending)}
            />
          );
        })}
      </ChipStrip>
    </View>
  );
}

export function GoalField({ formStore }: { formStore: CalculatorFormStore<'target'> }) {
  const goalKind = useFormValue(formStore, ({ form }) => form.goalKind);
  const isMoney = goalKind === 'profit';
  return (
    <NumberField
      formStore={formStore}
      name="goal"
      label={goalLabels[goalKind]}
      isMoney={isMoney}
      unit={isMoney ? undefined : '%'}
    />
  );
}

export function GoalOptions({ formStore }: { formStore: CalculatorFormStore<'target'> }) {
  const { format, editForm } = formStore;
  const goalKind = useFormValue(formStore, ({ form }) => form.goalKind);
  const ending = useFormValue(formStore, ({ form }) => form.ending);
  return (
    <Fold title={formText.goalAndEnding} filled={goalKind !== 'margin' || Boolean(ending)}>
      <ChoiceRow
        label={labels.goal}
        options={GOAL_KINDS}
        names={goalChoices}
        value={goalKind}
        onChange={(option) => editForm({ goalKind: option })}
      />
      <EndingChips value={ending} format={format} onChange={(option) => editForm({ ending: option })} />
    </Fold>
  );
}
