import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { radius, space } from '@/theme';
import { themedStyles } from '../themed';
import { useCardStyles } from './Card';
import { listLayout } from './Scroller';

/** For what stays above a list, such as its search field. */
export function ListHead({ children }: { children: ReactNode }) {
  return <View style={[listLayout.column, useStyles().head]}>{children}</View>;
}

interface Props<Entry> {
  entries: Entry[];
  renderRow(entry: Entry): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  query?: string;
}

// Keyed by position, so that a search refills the mounted rows and builds no new ones.
const byPosition = (_entry: unknown, position: number) => String(position);

/** A virtualised list that looks like one card. */
export function CardList<Entry>({ entries, renderRow, header, empty, query }: Props<Entry>) {
  const styles = useStyles();
  const card = useCardStyles();
  const list = useRef<FlatList<Entry>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <FlatList
      ref={list}
      data={entries}
      keyExtractor={byPosition}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, index === 0 && styles.first, index === entries.length - 1 && styles.last]}>
          <View style={index === 0 && card.rows}>{renderRow(item)}</View>
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      initialNumToRender={11}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listLayout.column, styles.content]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  head: { paddingTop: space.inner, paddingBottom: 0, gap: space.tight },
  content: { paddingTop: space.snug },
  header: { paddingBottom: space.snug },
  cell: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
