import { StyleSheet, View } from 'react-native';
import { NO_FIGURE } from '@/logic/numbers/format';
import type { ProfitStatus } from '@/logic/sale/sale';
import { radius, space } from '@/theme';
import { statusLabels } from '@/wording/results';
import { Words } from '../layout/Words';
import { usePalette } from '../themed';

export function StatusChip({ status, testID }: { status: ProfitStatus | null; testID?: string }) {
  const tone = status ?? 'even';
  return (
    <View style={[styles.chip, { backgroundColor: usePalette().tint[tone] }]}>
      <Words testID={testID} size="note" ink={tone} strong>
        {status ? statusLabels[status] : NO_FIGURE}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.snug + space.hair, paddingVertical: 3, borderRadius: radius.pill },
});
