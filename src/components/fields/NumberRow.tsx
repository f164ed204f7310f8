import { type ReactNode, useState } from 'react';
import { PixelRatio, TextInput, View } from 'react-native';
import type { Formatter } from '@/logic/numbers/format';
import type { FieldMark } from '@/logic/numbers/formReader';
import { fonts, radius, size, space, typeScale } from '@/theme';
import { keypadText } from '@/wording/fields';
import { BAR_TEXT_SCALE, IconButton } from '../layout/Buttons';
import { useCardStyles } from '../layout/Card';
import { useChainedField } from '../layout/fieldChain';
import { Words } from '../layout/Words';
import { themedStyles, usePalette } from '../themed';
import { KeypadSheet } from './KeypadSheet';
import { MarkLine } from './MarkLine';

const DIGIT_WIDTH = typeScale.title * 0.66;

export interface NumberRowProps {
  /** Also the field's accessible name. */
  label: string;
  hint?: string;
  /** A line of its own beneath the row. */
  note?: string;
  value: string;
  onChange(text: string): void;
  mark?: FieldMark;
  /** A money row gets a calculator button. */
  money?: Formatter;
  unit?: string;
  placeholder?: string;
  /** Drawn in place of the label. */
  heading?: ReactNode;
  /** Stands between the label and the digits. */
  accessory?: ReactNode;
  /** Stands in place of the unit. */
  trailing?: ReactNode;
}

export function NumberRow(props: NumberRowProps) {
  const {
    label,
    hint,
    note,
    value,
    onChange,
    mark,
    money,
    unit,
    placeholder = '0',
    heading,
    accessory,
    trailing,
  } = props;
  const styles = useStyles();
  const card = useCardStyles();
  const palette = usePalette();
  const { onFocus, ...chained } = useChainedField();
  const [focused, setFocused] = useState(false);
  const [calculating, setCalculating] = useState(false);
  // The digits ask for the room that they need, and move to a line of their own rather than be cut.
  const room = Math.max(size.target, value.length * DIGIT_WIDTH * PixelRatio.getFontScale() + space.inner);

  return (
    <View style={card.row}>
      <View style={styles.line}>
        <View style={styles.label}>
          {heading ?? (
            <View style={styles.words}>
              <Words>{label}</Words>
              {hint ? (
                <Words size="note" ink="secondary">
                  {hint}
                </Words>
              ) : null}
            </View>
          )}
          {accessory}
        </View>
        <View style={styles.entry}>
          <TextInput
            {...chained}
            aria-label={label}
            aria-invalid={mark?.invalid}
            accessibilityHint={mark?.text ?? note ?? hint}
            value={value}
            onChangeText={onChange}
            onFocus={() => {
              setFocused(true);
              onFocus();
            }}
            onBlur={() => setFocused(false)}
            inputMode="decimal"
            autoComplete="off"
            autoCorrect={false}
            placeholder={placeholder}
            placeholderTextColor={palette.secondary}
            style={[
              styles.input,
              focused && styles.focused,
              mark?.invalid && styles.invalid,
              { width: room },
            ]}
          />
          <View style={styles.slot}>
            {money && (
              <IconButton
                icon="calculator-outline"
                label={keypadText.open(label)}
                onPress={() => setCalculating(true)}
              />
            )}
            {unit ? (
              <Words ink="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {unit}
              </Words>
            ) : null}
            {trailing}
          </View>
        </View>
      </View>
      <MarkLine mark={mark} />
      {note ? (
        <Words size="note" ink="secondary" style={styles.note}>
          {note}
        </Words>
      ) : null}
      {calculating && money && (
        <KeypadSheet
          title={label}
          start={value}
          format={money}
          onInsert={onChange}
          onClose={() => setCalculating(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: (size.inputRow - size.target) / 2,
    paddingRight: space.tight,
    columnGap: space.tight,
  },
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
  words: { flexShrink: 1, paddingRight: space.tight },
  entry: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: 0,
    paddingHorizontal: space.tight + space.hair,
    borderRadius: radius.inner,
    textAlign: 'right',
    fontFamily: fonts.regular,
    fontSize: typeScale.title,
    fontVariant: ['tabular-nums'],
    color: palette.text,
  },
  focused: { outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: palette.action },
  invalid: { color: palette.danger, outlineColor: palette.danger },
  note: { marginTop: -space.tight, paddingRight: space.gutter, paddingBottom: space.snug },
  slot: { minWidth: size.target, alignItems: 'center' },
}));
