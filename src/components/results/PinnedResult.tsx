import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@/logic/outcome/outcome';
import { size, space, typeScale } from '@/theme';
import { statusLabels } from '@/wording/results';
import { BAR_TEXT_SCALE } from '../layout/Buttons';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';
import { fittedSize, useInnerWidth } from './useInnerWidth';

const LABEL_ROOM = 80;
const LONGEST_WITH_DETAIL = 12;

/** Repeats the card's headline, so screen readers skip it. */
export function PinnedResult({ outcome: { headline, status, figures } }: { outcome: Outcome }) {
  const styles = useStyles();
  const fontSize = fittedSize(headline.text, useInnerWidth() - LABEL_ROOM, typeScale.pinned);
  const [first] = headline.text.length > LONGEST_WITH_DETAIL ? [] : figures;
  const detail = [status && statusLabels[status], first && `${first.label} ${first.text}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.words}>
          <Words size="note" strong maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {headline.label}
          </Words>
          {detail ? (
            <Words size="note" ink="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {detail}
            </Words>
          ) : null}
        </View>
        <Words
          testID="pinned-result"
          ink={headline.tone}
          strong
          figure
          maxFontSizeMultiplier={1}
          style={{ fontSize }}
        >
          {headline.text}
        </Words>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    backgroundColor: palette.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.snug,
  },
  words: { flex: 1, minWidth: LABEL_ROOM },
}));
