import { StyleSheet, View } from 'react-native';
import type { Figure } from '@/logic/outcome/outcome';
import { space } from '@/theme';
import { useLargeText } from '../layout/useLargeText';
import { Words } from '../layout/Words';
import { Copyable } from './Copyable';

function FigureTile({ id, label, text }: Figure) {
  return (
    <Copyable text={text} style={styles.tile}>
      <Words size="note" ink="secondary" centred>
        {label}
      </Words>
      <Words testID={`result-${id}`} size={text.length > 22 ? 'note' : 'title'} strong figure centred>
        {text}
      </Words>
    </Copyable>
  );
}

export function FigureGrid({ figures }: { figures: Figure[] }) {
  const isLargeText = useLargeText();
  if (figures.length === 0) return null;
  return (
    <View style={[styles.grid, isLargeText && styles.largeTextGrid]}>
      {figures.map((figure) => (
        <FigureTile key={figure.id} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.snug },
  largeTextGrid: { columnGap: space.inner },
  tile: { flexGrow: 1, minWidth: '33%', maxWidth: '100%', paddingHorizontal: space.hair },
});
