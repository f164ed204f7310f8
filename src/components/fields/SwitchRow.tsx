import { Platform, StyleSheet, Switch, View } from 'react-native';
import { size } from '@/theme';
import { useCardStyles } from '../layout/Card';
import { Words } from '../layout/Words';
import { usePalette } from '../themed';

export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}) {
  const card = useCardStyles();
  const { divider, onFill, swatch } = usePalette();
  return (
    <View style={[card.row, card.line, styles.row]}>
      {/* The label widens the switch's target to the whole row. */}
      <Words fill aria-hidden onPress={() => onChange(!value)} style={styles.label}>
        {label}
      </Words>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: divider, true: swatch.profit }}
        thumbColor={onFill}
        {...Platform.select({ web: { activeThumbColor: onFill, style: styles.drawnSwitch } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.inputRow, paddingVertical: 0 },
  label: { paddingVertical: 14 },
  drawnSwitch: { height: 26 },
});
