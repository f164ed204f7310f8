import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@/logic/outcome/outcome';
import { space, typeScale } from '@/theme';
import { Words } from '../layout/Words';
import { Copyable } from './Copyable';
import { StatusChip } from './StatusChip';
import { fittedSize, useInnerWidth } from './useInnerWidth';

const UNIT_ROOM = 40;

export function Headline({
  headline,
  status,
  scope = 'result',
}: Pick<Outcome, 'headline' | 'status'> & { scope?: string }) {
  const fontSize = fittedSize(headline.text, useInnerWidth() - UNIT_ROOM, typeScale.headline);
  return (
    <View>
      <View style={styles.caption}>
        <Words size="body" ink="secondary" centred>
          {headline.label}
        </Words>
        {status !== undefined && <StatusChip status={status} testID={`${scope}-status`} />}
      </View>
      <Copyable text={headline.text} style={styles.figure}>
        <Words
          testID={`${scope}-${headline.id}`}
          ink={headline.tone}
          strong
          figure
          centred
          maxFontSizeMultiplier={1}
          style={{ fontSize }}
        >
          {headline.text}
        </Words>
        {headline.unit ? (
          <Words ink={headline.tone} strong>
            {headline.unit}
          </Words>
        ) : null}
      </Copyable>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.snug,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.tight,
  },
});
