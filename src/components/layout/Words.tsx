import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '@/logic/outcome/outcome';
import { fonts, type Palette, typeScale } from '@/theme';
import { usePalette } from '../themed';

export type Ink = Tone | 'text' | 'secondary' | 'action' | 'danger' | 'warning' | 'onFill';

const isTone = (palette: Palette, ink: Ink): ink is Tone => ink in palette.tone;

export const inkColour = (palette: Palette, ink: Ink) =>
  isTone(palette, ink) ? palette.tone[ink] : palette[ink];

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  ink?: Ink;
  strong?: boolean;
  /** Tabular digits, so that figures line up and hold still. */
  figure?: boolean;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function Words({
  size = 'label',
  ink = 'text',
  strong,
  figure,
  centred,
  fill,
  style,
  ...text
}: Props) {
  const color = inkColour(usePalette(), ink);
  return (
    <Text
      {...text}
      style={[
        strong ? styles.strong : styles.regular,
        figure && styles.figure,
        centred && styles.centred,
        fill && styles.fill,
        { color, fontSize: typeScale[size] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular, flexShrink: 1, minWidth: 0 },
  strong: { fontFamily: fonts.strong, flexShrink: 1, minWidth: 0 },
  figure: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
