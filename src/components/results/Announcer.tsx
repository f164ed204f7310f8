import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { NO_FIGURE } from '@/logic/numbers/format';
import { type Outcome, withUnit } from '@/logic/outcome/outcome';
import { statusLabels } from '@/wording/results';

const SETTLE_MS = 1200;

/** Tells a screen reader the result once typing has paused, not on each key. */
export function Announcer({ headline, status }: Pick<Outcome, 'headline' | 'status'>) {
  const result =
    headline.text === NO_FIGURE
      ? ''
      : `${headline.label} ${withUnit(headline)}${status ? `, ${statusLabels[status]}` : ''}`;
  const [settled, setSettled] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => {
      if (Platform.OS === 'web') setSettled(result);
      else if (result) AccessibilityInfo.announceForAccessibility(result);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [result]);

  // A browser has no call for announcing, only live regions.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" testID="announcement" style={styles.unseen}>
      {settled}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
