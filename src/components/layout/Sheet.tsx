import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/theme';
import { commonText } from '@/wording/common';
import { PaletteContext, useRaisedPalette } from '../themed';
import { BAR_TEXT_SCALE, Button, ButtonRow, IconButton } from './Buttons';
import { Footer, KeyboardFrame } from './KeyboardFrame';
import { Notice } from './Notice';
import { Scroller } from './Scroller';
import { useCalmMotion } from './useCalmMotion';
import { Words } from './Words';

const RISE = { distance: 64, ms: 180 };

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Closing asks first. */
  unsaved?: boolean;
  /** Why the last action failed. */
  problem?: string | null;
  /** Buttons. */
  footer?: ReactNode;
  holdsList?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, unsaved, problem, footer, holdsList, children }: SheetProps) {
  const palette = useRaisedPalette();
  const { top } = useSafeAreaInsets();
  const calm = useCalmMotion();
  const [drop] = useState(() => new Animated.Value(RISE.distance));
  const [asking, setAsking] = useState(false);
  const requestClose = () => (unsaved ? setAsking(true) : onClose());

  useEffect(() => {
    if (calm === null) return;
    const timing = { toValue: 0, duration: calm ? 0 : RISE.ms, easing: Easing.out(Easing.cubic) };
    Animated.timing(drop, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [calm, drop]);

  const question = (
    <>
      <Notice kind="warning" text={commonText.discardQuestion} />
      <ButtonRow>
        <Button label={commonText.keepEditing} onPress={() => setAsking(false)} />
        <Button kind="danger" label={commonText.discard} onPress={onClose} />
      </ButtonRow>
    </>
  );
  const actions = (footer || problem) && (
    <>
      {problem ? <Notice kind="error" text={problem} /> : null}
      {footer ? <ButtonRow>{footer}</ButtonRow> : null}
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <PaletteContext value={palette}>
        <KeyboardFrame
          style={[styles.stage, { backgroundColor: palette.backdrop, paddingTop: top + space.wide }]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[
              styles.panel,
              holdsList && styles.tall,
              { backgroundColor: palette.page, transform: [{ translateY: drop }] },
            ]}
          >
            <View style={styles.header}>
              <Words
                role="heading"
                size="title"
                strong
                fill
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {title}
              </Words>
              <IconButton icon="close" label={commonText.close} onPress={requestClose} />
            </View>
            {holdsList ? children : <Scroller>{children}</Scroller>}
            <Footer keepWhileTyping>{asking ? question : actions}</Footer>
          </Animated.View>
        </KeyboardFrame>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.snug,
    paddingLeft: space.gutter,
    paddingRight: space.tight,
  },
});
