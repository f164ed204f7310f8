import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { legendOf, type StackedBar } from '@/logic/outcome/outcome';
import { barSvg } from '@/logic/report/barSvg';
import { space } from '@/theme';
import { resultLabels } from '@/wording/results';
import { Words } from '../layout/Words';
import { usePalette } from '../themed';
import { Legend } from './Legend';
import { useInnerWidth } from './useInnerWidth';

export function Bars({ bars, withLegend }: { bars: StackedBar[]; withLegend?: boolean }) {
  const palette = usePalette();
  const width = useInnerWidth();
  return bars.map((bar, at) => {
    const { svg, height } = barSvg(bar, bars, width, palette);
    const inWords = legendOf(bar).map(({ label, share }) => `${label} ${share}`);
    return (
      <View key={at} style={styles.bar}>
        {bar.title ? (
          <Words size="note" ink="secondary" numberOfLines={1}>
            {bar.title}
          </Words>
        ) : null}
        <View accessible role="img" aria-label={`${bar.title ?? resultLabels.chart}: ${inWords.join(', ')}`}>
          <SvgXml xml={svg} width={width} height={height} />
        </View>
        {withLegend && <Legend basis={bar.basis} entries={legendOf(bar)} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({ bar: { gap: space.tight, paddingVertical: 1 } });
