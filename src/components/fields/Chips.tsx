import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '@/theme';
import { Icon, type IconName } from '../layout/Icon';
import { Tap } from '../layout/Tap';
import { useLargeText } from '../layout/useLargeText';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';

interface ChipProps {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, chosen, onPress }: ChipProps) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const ink = chosen ? 'onFill' : 'text';
  return (
    <Tap
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} ink={ink} size={14} />}
        <Words size="body" ink={ink} numberOfLines={isLargeText ? 2 : 1}>
          {label}
        </Words>
      </View>
    </Tap>
  );
}

export function ChipStrip({ wraps, children }: { wraps?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (wraps) return <View style={[styles.strip, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', columnGap: space.snug },
  wrapping: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: 250, paddingVertical: space.hair },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.inner,
    paddingVertical: space.snug,
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  chosen: { backgroundColor: palette.fill.action },
}));
