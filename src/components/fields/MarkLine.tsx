import { StyleSheet } from 'react-native';
import type { FieldMark } from '@/logic/numbers/formReader';
import { space } from '@/theme';
import { Words } from '../layout/Words';

export function MarkLine({ mark }: { mark: FieldMark | undefined }) {
  if (!mark) return null;
  return (
    <Words
      role={mark.invalid ? 'alert' : undefined}
      size="note"
      ink={mark.invalid ? 'danger' : 'warning'}
      style={styles.mark}
    >
      {mark.text}
    </Words>
  );
}

const styles = StyleSheet.create({
  mark: { textAlign: 'right', paddingRight: space.gutter, paddingBottom: space.snug },
});
