import { View } from 'react-native';
import type { Formatter } from '@/logic/numbers/format';
import { readNumber } from '@/logic/numbers/read';
import { FEE_MODES, type FeeMode } from '@/logic/records/inputs';
import { radius, space } from '@/theme';
import { feeText } from '@/wording/fields';
import { BAR_TEXT_SCALE } from '../layout/Buttons';
import { Tap } from '../layout/Tap';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';
import { NumberRow, type NumberRowProps } from './NumberRow';

/** Lines the switches up from row to row. */
export const MODE_LABEL_WIDTH = 114;

interface Props extends Pick<NumberRowProps, 'label' | 'value' | 'mark' | 'note' | 'heading'> {
  mode: FeeMode;
  format: Formatter;
  onChange(value: string, mode: FeeMode): void;
}

export function AmountOrPercentRow({ mode, format, onChange, heading, ...row }: Props) {
  const styles = useStyles();

  // "10%" pasted into an amount must not become 10.00.
  function changeText(text: string) {
    const typed = readNumber(text, format.notation);
    onChange(text, (typed.kind === 'number' && typed.sign) || mode);
  }

  function switchMode() {
    const typed = readNumber(row.value, format.notation);
    const unsigned = typed.kind === 'number' && typed.sign ? format.entry(typed.value) : row.value;
    onChange(unsigned, mode === 'percent' ? 'amount' : 'percent');
  }

  return (
    <NumberRow
      {...row}
      onChange={changeText}
      money={mode === 'amount' ? format : undefined}
      unit={mode === 'percent' ? '%' : undefined}
      heading={heading ?? <Words style={styles.label}>{row.label}</Words>}
      accessory={
        <Tap aria-label={feeText.switchMode(row.label, mode)} onPress={switchMode} style={styles.target}>
          <View style={styles.track}>
            {FEE_MODES.map((option) => (
              <View key={option} style={[styles.option, option === mode && styles.chosen]}>
                <Words
                  size="tab"
                  strong
                  ink={option === mode ? 'text' : 'secondary'}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                >
                  {option === 'percent' ? '%' : format.currency}
                </Words>
              </View>
            ))}
          </View>
        </Tap>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  label: { minWidth: MODE_LABEL_WIDTH },
  target: { justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: radius.inner - space.hair,
    backgroundColor: palette.well,
  },
  option: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 5,
    borderRadius: radius.inner - space.tight,
  },
  chosen: { backgroundColor: palette.thumb },
}));
