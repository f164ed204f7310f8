import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, IconTile } from '@/components/layout/Icon';
import { Tap } from '@/components/layout/Tap';
import { useLargeText } from '@/components/layout/useLargeText';
import { Words } from '@/components/layout/Words';
import { themedStyles } from '@/components/themed';
import { radius, space } from '@/theme';
import { proText } from '@/wording/pro';

export const FEATURE_ICONS = {
  margin: 'trending-up-outline',
  cost: 'layers-outline',
  delivery: 'bicycle-outline',
  target: 'locate-outline',
  discount: 'pricetag-outline',
  vat: 'receipt-outline',
  simulation: 'calendar-outline',
  comparison: 'podium-outline',
  structure: 'pie-chart-outline',
  summary: 'albums-outline',
} as const;

interface Props {
  title: string;
  question: string;
  icon: IconName;
  colour: string;
  locked?: boolean;
  onPress(): void;
}

export function Tile({ title, question, icon, colour, locked, onPress }: Props) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <Tap
      aria-label={locked ? `${title}, ${proText.locked}` : title}
      accessibilityHint={question}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wide]}
    >
      <View style={styles.top}>
        <IconTile name={icon} colour={colour} />
        {locked && (
          <View style={styles.badge}>
            <Icon name="lock-closed" ink="secondary" size={11} />
            <Words size="tab" ink="secondary" strong>
              {proText.badge}
            </Words>
          </View>
        )}
      </View>
      <Words strong>{title}</Words>
      <Words size="note" ink="secondary">
        {question}
      </Words>
    </Tap>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.hair,
    padding: space.inner + space.hair,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  wide: { flexBasis: '100%' },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: space.snug,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderRadius: radius.pill,
    backgroundColor: palette.tint.even,
  },
}));
