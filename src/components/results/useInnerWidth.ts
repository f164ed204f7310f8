import { useWindowDimensions } from 'react-native';
import { size, space } from '@/theme';

/** The width inside a padded card. Known without a layout pass, so charts are right on their first frame. */
export function useInnerWidth(): number {
  return Math.min(useWindowDimensions().width, size.column) - 4 * space.gutter;
}

const SMALLEST = 13;
const DIGIT_ASPECT = 0.66;

/** The largest type, up to `most`, at which a figure fits on one line. */
export const fittedSize = (text: string, room: number, most: number) =>
  Math.max(SMALLEST, Math.min(most, Math.floor(room / (text.length * DIGIT_ASPECT))));
