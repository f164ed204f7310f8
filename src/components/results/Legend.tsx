import { StyleSheet, View } from 'react-native';
import type { Swatch } from '@/logic/outcome/outcome';
import { radius, space } from '@/theme';
import { Words } from '../layout/Words';
import { usePalette } from '../themed';

export function SwatchMark({ swatch }: { swatch: Swatch }) {
  return <View style={[styles.swatch, { backgroundColor: usePalette().swatch[swatch] }]} />;
}

export function Legend({
  basis,
  entries,
}: {
  basis?: string;
  entries: { swatch: Swatch; label: string; share?: string }[];
}) {
  return (
    <View style={styles.legend}>
      {basis ? (
        <Words size="note" ink="secondary">
          {basis}
        </Words>
      ) : null}
      {entries.map(({ swatch, label, share }, at) => (
        <View key={at} style={styles.entry}>
          <SwatchMark swatch={swatch} />
          <Words size="note" ink="secondary">
            {share ? `${label} ${share}` : label}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radius.swatch },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.inner, rowGap: space.hair },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
