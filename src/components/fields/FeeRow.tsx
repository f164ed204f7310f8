import { useState } from 'react';
import { View } from 'react-native';
import type { Formatter } from '@/logic/numbers/format';
import { readForm } from '@/logic/numbers/formReader';
import type { FeeForm } from '@/logic/records/forms';
import { FEE_BASES, FEE_PERS } from '@/logic/records/inputs';
import { hasTerms, readFee, summariseFee } from '@/logic/sale/feeForm';
import { space } from '@/theme';
import { feeText } from '@/wording/fields';
import { Icon } from '../layout/Icon';
import { Tap } from '../layout/Tap';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';
import { AmountOrPercentRow, MODE_LABEL_WIDTH } from './AmountOrPercentRow';
import { ChoiceRow } from './ChoiceRow';
import { NumberRow } from './NumberRow';

interface Props {
  label: string;
  fee: FeeForm;
  format: Formatter;
  onChange(edit: Partial<FeeForm>): void;
  percentOnly?: boolean;
  /** The form has its own row for the fixed part. */
  withoutFixed?: boolean;
}

export function FeeRow({ label, fee, format, onChange, percentOnly, withoutFixed }: Props) {
  const styles = useStyles();
  const { inputs, marks } = readForm(format, (reader) => readFee(fee, reader, label));
  const [open, setOpen] = useState(false);
  const hidesProblem = Object.entries(marks).some(([key, mark]) => key !== 'fee.value' && mark?.invalid);
  if (hidesProblem && !open) setOpen(true);

  const heading = (
    <Tap
      aria-label={feeText.details(label)}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={styles.heading}
    >
      <Words>{label}</Words>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} />
    </Tap>
  );
  const note = inputs && hasTerms(inputs) ? summariseFee(inputs, format) : undefined;
  const row = { label, heading, note, value: fee.value, mark: marks['fee.value'] };
  const term = (name: 'fixed' | 'min' | 'cap' | 'taxRate') => ({
    label: feeText.termOf(label, feeText[name]),
    heading: <Words size="body">{feeText[name]}</Words>,
    value: fee[name],
    mark: marks[`fee.${name}`],
    onChange: (text: string) => onChange({ [name]: text }),
  });
  const isPercent = fee.mode === 'percent';

  return (
    <>
      {percentOnly ? (
        <NumberRow {...row} unit="%" onChange={(value) => onChange({ value })} />
      ) : (
        <AmountOrPercentRow
          {...row}
          mode={fee.mode}
          format={format}
          onChange={(value, mode) => onChange({ value, mode })}
        />
      )}
      {open && (
        <View style={styles.terms}>
          {isPercent && !withoutFixed && <NumberRow {...term('fixed')} money={format} />}
          <ChoiceRow
            label={feeText.per[fee.mode]}
            options={FEE_PERS}
            names={feeText.perChoices}
            value={fee.per}
            onChange={(per) => onChange({ per })}
          />
          {isPercent && (
            <>
              <ChoiceRow
                label={feeText.base}
                options={FEE_BASES}
                names={feeText.baseChoices}
                value={fee.base}
                onChange={(base) => onChange({ base })}
              />
              <NumberRow {...term('min')} money={format} />
              <NumberRow {...term('cap')} money={format} placeholder={feeText.noCap} />
            </>
          )}
          <NumberRow {...term('taxRate')} unit="%" note={feeText.taxHint} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    minWidth: MODE_LABEL_WIDTH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  terms: { marginLeft: space.gutter, borderLeftWidth: 2, borderLeftColor: palette.action },
}));
