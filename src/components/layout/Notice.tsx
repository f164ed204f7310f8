import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';
import { PaletteContext, usePalette, useRaisedPalette } from '../themed';
import { Icon } from './Icon';
import { Words } from './Words';

const KINDS = {
  info: { icon: 'information-circle-outline', ink: 'action', tint: 'price' },
  warning: { icon: 'warning-outline', ink: 'warning', tint: 'warning' },
  error: { icon: 'alert-circle-outline', ink: 'danger', tint: 'loss' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  text: string;
  /** Text buttons. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', title, text, children }: Props) {
  const { icon, ink, tint } = KINDS[kind];
  const raised = useRaisedPalette();
  return (
    <View style={[styles.notice, { backgroundColor: usePalette().tint[tint] }]}>
      <Icon name={icon} ink={ink} size={20} />
      <View style={styles.body}>
        <View role={kind === 'info' ? undefined : 'alert'} style={styles.message}>
          {title ? <Words strong>{title}</Words> : null}
          <Words size="body">{text}</Words>
        </View>
        {children ? (
          <View style={styles.actions}>
            <PaletteContext value={raised}>{children}</PaletteContext>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.snug, padding: space.inner, borderRadius: radius.card },
  body: { flex: 1 },
  message: { gap: space.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.wide, marginBottom: -space.inner },
});
