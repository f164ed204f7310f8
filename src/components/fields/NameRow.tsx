import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { nameFits } from '@/logic/records/values';
import { fonts, size, space, typeScale } from '@/theme';
import { fieldProblems, labels } from '@/wording/fields';
import { useCardStyles } from '../layout/Card';
import { useChainedField } from '../layout/fieldChain';
import { Words } from '../layout/Words';
import { themedStyles, usePalette } from '../themed';
import { MarkLine } from './MarkLine';

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChange(text: string): void;
  trailing?: ReactNode;
}

/** An overlong name is marked, not cut, so that no character is ever split. */
export function NameRow({ value, onChange, trailing, ...input }: Props) {
  const styles = useStyles();
  const card = useCardStyles();
  const palette = usePalette();
  const chained = useChainedField();
  return (
    <View style={card.row}>
      <View style={[styles.line, !trailing && styles.inset]}>
        <Words>{labels.name}</Words>
        <TextInput
          {...chained}
          {...input}
          aria-label={labels.name}
          value={value}
          onChangeText={onChange}
          autoComplete="off"
          enterKeyHint={input.onSubmitEditing ? 'done' : 'next'}
          placeholderTextColor={palette.secondary}
          style={styles.input}
        />
        {trailing}
      </View>
      <MarkLine mark={nameFits(value.trim()) ? undefined : { text: fieldProblems.longName, invalid: true }} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { minHeight: size.inputRow, flexDirection: 'row', alignItems: 'center', paddingRight: space.tight },
  inset: { paddingRight: space.inner },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    marginLeft: space.snug,
    paddingHorizontal: space.tight + space.hair,
    textAlign: 'right',
    fontFamily: fonts.regular,
    fontSize: typeScale.title,
    color: palette.text,
    outlineColor: palette.action,
  },
}));
