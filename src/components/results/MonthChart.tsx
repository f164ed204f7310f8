import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Formatter } from '@/logic/numbers/format';
import type { MonthGraph } from '@/logic/outcome/outcome';
import { GRAPH_LINES, graphSvg } from '@/logic/report/graphSvg';
import { fonts } from '@/theme';
import { simulationText as text } from '@/wording/pro';
import { IconButton } from '../layout/Buttons';
import { Card } from '../layout/Card';
import { Words } from '../layout/Words';
import { usePalette } from '../themed';
import { FigureGrid } from './FigureGrid';
import { Legend } from './Legend';
import { useInnerWidth } from './useInnerWidth';

export function MonthChart({ graph, format }: { graph: MonthGraph; format: Formatter }) {
  const ink = usePalette();
  const width = useInnerWidth();
  const [selected, setSelected] = useState(graph.months.length - 1);
  const { svg, height, monthAt } = graphSvg(graph, { width, ink, format, selected, font: fonts.regular });
  const touch = ({ nativeEvent }: GestureResponderEvent) => setSelected(monthAt(nativeEvent.locationX));
  const step = (by: number) => setSelected((selected + by + graph.months.length) % graph.months.length);

  return (
    <Card padded>
      <Legend entries={GRAPH_LINES.map(({ figure, swatch }) => ({ swatch, label: text.legend[figure] }))} />
      <View
        accessible
        role="img"
        aria-label={graph.description}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View style={styles.drawing}>
          <SvgXml xml={svg} width={width} height={height} />
        </View>
      </View>
      <View aria-live="polite">
        <View style={styles.stepper}>
          <IconButton icon="chevron-back" label={text.previousMonth} onPress={() => step(-1)} />
          <Words strong centred fill>
            {text.month(selected + 1)}
          </Words>
          <IconButton icon="chevron-forward" label={text.nextMonth} onPress={() => step(1)} />
        </View>
        <FigureGrid
          figures={GRAPH_LINES.map(({ figure }) => ({
            id: `month-${figure}`,
            label: text[figure],
            text: graph.months[selected]?.[figure].text ?? '',
          }))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
