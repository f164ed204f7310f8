import { useWindowDimensions } from 'react-native';

/** Above this font scale, a title no longer fits in half the width of a phone. */
const LARGE_TEXT_THRESHOLD = 1.3;

export const useLargeText = () => useWindowDimensions().fontScale > LARGE_TEXT_THRESHOLD;
