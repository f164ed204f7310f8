import { type ReactNode, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { FieldChainContext, measureSpan } from './fieldChain';

/** Where the result card's headline starts to leave the screen. */
const PIN_AFTER = 84;
/** Room above a focused field for the pinned result, and below it for its error. */
const CLEARANCE = { above: 72, below: 36 };

export const listLayout = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.gutter },
  // In a row, the column's height is automatic, so a change in one card does not lay out the others again.
  centringRow: { flexDirection: 'row', justifyContent: 'center' },
  spaced: { gap: space.gutter },
  viewport: { flexGrow: 1, flexShrink: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
});

/** A centred scrolling column that keeps the focused field in view. */
export function Scroller({ pinned, children }: { pinned?: ReactNode; children: ReactNode }) {
  const chain = useContext(FieldChainContext);
  const viewport = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrolledAway, setScrolledAway] = useState(false);

  const revealField = useCallback(async () => {
    const field = chain.focused();
    if (!field || !viewport.current || !Keyboard.isVisible()) return;
    const [inner, outer] = await Promise.all([measureSpan(field), measureSpan(viewport.current)]);
    const hiddenBelow = Math.max(0, inner.bottom + CLEARANCE.below - outer.bottom);
    const shift = hiddenBelow || Math.min(0, inner.top - CLEARANCE.above - outer.top);
    if (shift) scroll.current?.scrollTo({ y: Math.max(0, offset.current + shift), animated: false });
  }, [chain]);

  useEffect(() => {
    chain.focusListeners.add(revealField);
    const shown = Keyboard.addListener('keyboardDidShow', revealField);
    return () => {
      chain.focusListeners.delete(revealField);
      shown.remove();
    };
  }, [chain, revealField]);

  return (
    <View ref={viewport} collapsable={false} onLayout={revealField} style={listLayout.viewport}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onContentSizeChange={revealField}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          offset.current = contentOffset.y;
          setScrolledAway(contentOffset.y > PIN_AFTER);
        }}
        contentContainerStyle={listLayout.centringRow}
      >
        <View style={[listLayout.column, listLayout.spaced]}>{children}</View>
      </ScrollView>
      {scrolledAway && <View style={listLayout.pinned}>{pinned}</View>}
    </View>
  );
}
