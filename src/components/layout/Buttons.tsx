import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, size, space } from '@/theme';
import { themedStyles, usePalette } from '../themed';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { type Ink, Words } from './Words';

/** Bars stay on screen whatever is scrolled, so their text grows less than the content's. */
export const BAR_TEXT_SCALE = 1.4;

interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
}

/** Shows a spinner, and takes no second tap, while a promise from `onPress` is pending. */
export function Button({
  label,
  onPress,
  icon,
  kind = 'tinted',
}: Action & { kind?: 'filled' | 'tinted' | 'danger' }) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = kind === 'tinted' ? 'action' : 'onFill';
  const [busy, setBusy] = useState(false);

  function press() {
    const work = onPress();
    if (!(work instanceof Promise)) return;
    setBusy(true);
    void work.finally(() => setBusy(false));
  }

  return (
    <Tap
      onPress={press}
      disabled={busy}
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} size={19} />
      )}
      <Words ink={ink} strong centred maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {label}
      </Words>
    </Tap>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

export function TextButton({
  label,
  onPress,
  icon,
  ink = 'action',
  expanded,
}: Action & { ink?: Ink; expanded?: boolean }) {
  return (
    <Tap onPress={onPress} aria-label={label} aria-expanded={expanded} style={useStyles().text}>
      {icon && <Icon name={icon} ink={ink} size={18} />}
      <Words ink={ink} size="body">
        {label}
      </Words>
      {expanded !== undefined && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} ink={ink} size={16} />}
    </Tap>
  );
}

export function IconButton({ label, onPress, icon, ink }: Required<Action> & { ink?: Ink }) {
  return (
    <Tap onPress={onPress} aria-label={label} style={useStyles().icon}>
      <Icon name={icon} ink={ink} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight + space.hair,
    paddingHorizontal: space.snug,
    borderRadius: radius.card,
  },
  filled: { backgroundColor: palette.fill.action },
  danger: { backgroundColor: palette.fill.danger },
  tinted: { backgroundColor: palette.tint.price },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    maxWidth: '100%',
  },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
