import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radius, raisedDarkPalette, size, space } from '@/theme';
import { commonText } from '@/wording/common';
import { PaletteContext } from '../themed';
import { IconButton, TextButton } from './Buttons';
import { Icon } from './Icon';
import { Words } from './Words';

const GLANCE_MS = 2500;
const READ_AND_ACT_MS = 10_000;

interface Props {
  toast: { message: string; detail?: string; isError?: boolean; undo?: () => void };
  onDismiss(): void;
}

export function ToastView({ toast, onDismiss }: Props) {
  const { message, detail, isError, undo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' '));
    const timer = setTimeout(onDismiss, toast.isError || toast.undo ? READ_AND_ACT_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function takeBack() {
    onDismiss();
    undo?.();
  }

  return (
    <PaletteContext value={raisedDarkPalette}>
      <View style={styles.layer}>
        <View role={isError ? 'alert' : 'status'} style={styles.toast}>
          {!undo && (
            <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} ink={isError ? 'danger' : 'profit'} />
          )}
          <View style={styles.words}>
            <Words size="body">{message}</Words>
            {detail ? (
              <Words size="note" ink="secondary" numberOfLines={4}>
                {detail}
              </Words>
            ) : null}
          </View>
          {undo && <TextButton label={commonText.undo} onPress={takeBack} />}
          <IconButton icon="close" ink="secondary" label={commonText.hideMessage} onPress={onDismiss} />
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.inner,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column - 2 * space.inner,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingLeft: space.gutter,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: raisedDarkPalette.divider,
    backgroundColor: raisedDarkPalette.card,
    boxShadow: raisedDarkPalette.shadow,
  },
  words: { flex: 1, paddingVertical: space.snug },
});
