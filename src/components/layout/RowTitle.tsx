import { StyleSheet } from 'react-native';
import { useLargeText } from './useLargeText';
import { Words } from './Words';

/** An item's name in a wrapping row. It truncates beside the value, and with large text takes the full width. */
export function RowTitle({ strong, children }: { strong?: boolean; children: string }) {
  const isLargeText = useLargeText();
  return (
    <Words
      strong={strong}
      numberOfLines={isLargeText ? 2 : 1}
      style={isLargeText ? styles.fullWidth : styles.inline}
    >
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  inline: { flexGrow: 1, flexBasis: '35%' },
  fullWidth: { flexBasis: '100%' },
});
