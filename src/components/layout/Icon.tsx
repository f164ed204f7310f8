import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes } from '@/theme';
import { usePalette } from '../themed';
import { type Ink, inkColour } from './Words';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  ink = 'action',
  size = sizes.icon,
}: {
  name: IconName;
  ink?: Ink;
  size?: number;
}) {
  return <Ionicons name={name} size={size} color={inkColour(usePalette(), ink)} aria-hidden />;
}

export function IconTile({ name, colour }: { name: IconName; colour: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: colour }]}>
      <Icon name={name} ink="onFill" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, borderRadius: radius.inner, alignItems: 'center', justifyContent: 'center' },
});
