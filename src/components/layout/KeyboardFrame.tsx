import { type ReactNode, useContext, useState, useSyncExternalStore } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme';
import { commonText } from '@/wording/common';
import { themedStyles } from '../themed';
import { IconButton, TextButton } from './Buttons';
import { createFieldChain, FieldChainContext } from './fieldChain';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Keeps a screen or a sheet above the keyboard, and links its fields. */
export function KeyboardFrame({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const [chain] = useState(createFieldChain);
  return (
    <FieldChainContext value={chain}>
      <KeyboardAvoidingView behavior="padding" style={style}>
        {children}
      </KeyboardAvoidingView>
    </FieldChainContext>
  );
}

interface FooterProps {
  children?: ReactNode;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  keepWhileTyping?: boolean;
}

/** The bottom bar. Over the keyboard it offers Previous, Next and Done, which the iOS decimal pad lacks. */
export function Footer({ children, aboveTabs, keepWhileTyping }: FooterProps) {
  const styles = useStyles();
  const chain = useContext(FieldChainContext);
  const { bottom } = useSafeAreaInsets();
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const showsActions = Boolean(children) && (!typing || keepWhileTyping);
  return (
    <View
      style={[(typing || showsActions) && styles.bar, { paddingBottom: typing || aboveTabs ? 0 : bottom }]}
    >
      {showsActions && <View style={styles.actions}>{children}</View>}
      {typing && (
        <View style={styles.keys}>
          <IconButton icon="chevron-up" label={commonText.previousField} onPress={() => chain.step(-1)} />
          <IconButton icon="chevron-down" label={commonText.nextField} onPress={() => chain.step(1)} />
          <View style={styles.gap} />
          <TextButton label={commonText.done} onPress={() => Keyboard.dismiss()} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.divider },
  actions: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.inner,
  },
  keys: { flexDirection: 'row', paddingLeft: space.tight, paddingRight: space.gutter },
  gap: { flex: 1 },
}));
