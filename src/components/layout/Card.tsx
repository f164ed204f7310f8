import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/theme';
import { themedStyles } from '../themed';
import { Words } from './Words';

export const useCardStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.gutter, gap: space.inner },
  // Every row draws a divider above itself, and the card clips the first one.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  row: {
    marginLeft: space.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
  line: {
    minHeight: size.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingVertical: space.snug,
    paddingRight: space.gutter,
  },
  block: { paddingVertical: space.snug, paddingRight: space.gutter, gap: space.tight },
  strip: { paddingVertical: space.tight },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.inner,
  },
  grow: { flex: 1 },
  group: { gap: space.snug },
  caption: { paddingHorizontal: space.gutter },
}));

export function Card({ children, padded }: { children: ReactNode; padded?: boolean }) {
  const styles = useCardStyles();
  return (
    <View style={styles.card}>
      <View style={padded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <Words role="heading" aria-level={2} size="note" ink="secondary" strong style={useCardStyles().caption}>
      {children}
    </Words>
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <Words size="note" ink="secondary" style={useCardStyles().caption}>
      {children}
    </Words>
  );
}

/** A card of rows, with a heading above it and a note below. */
export function Group({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  return (
    <View style={useCardStyles().group}>
      {title ? <Heading>{title}</Heading> : null}
      <Card>{children}</Card>
      {note ? <Footnote>{note}</Footnote> : null}
    </View>
  );
}
