import { View } from 'react-native';
import { radius, space } from '@/theme';
import { useCardStyles } from '../layout/Card';
import { Tap } from '../layout/Tap';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';

interface Props<Option extends string | number> {
  label: string;
  /** The choices speak for themselves, so only screen readers get the label. */
  quiet?: boolean;
  options: readonly Option[];
  names?: Record<Option, string>;
  value: Option;
  onChange(option: Option): void;
}

export function ChoiceRow<Option extends string | number>({
  label,
  quiet,
  options,
  names,
  value,
  onChange,
}: Props<Option>) {
  const styles = useStyles();
  const card = useCardStyles();
  return (
    <View style={[card.row, card.block]}>
      {!quiet && <Words size="body">{label}</Words>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Tap
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            <Words size="note" strong={option === value} centred>
              {names?.[option] ?? option}
            </Words>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.inner,
    backgroundColor: palette.well,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.hair,
    borderRadius: radius.inner,
    borderWidth: 3,
    borderColor: palette.well,
  },
  chosen: { backgroundColor: palette.thumb },
}));
