import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { PaletteContext } from '@/components/themed';
import { useDevicePalette } from '@/screens/shell/AppStack';
import { largeHistory } from './largeHistory';
import { ACCOUNT_KEY, type LocalBilling, PURCHASE_OUTCOMES } from './localBilling';
import { cafeSample, shopSample } from './samples';

const SAMPLES = {
  'Load a café': () => cafeSample(),
  'Load an online shop': () => shopSample(),
  'Load 2,500 items': () => largeHistory(2500),
};
const OUTCOME_LABELS = {
  owned: 'Complete the purchase',
  pending: 'Leave it pending',
  unavailable: 'Fail as unreachable',
  cancelled: 'Cancel',
};
const ACCOUNT_LABELS = {
  owned: 'Pro is owned',
  notOwned: 'Pro is not owned',
  unavailable: 'The store is unreachable',
};
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

async function relaunchWith(entries: [string, string][]) {
  await AsyncStorage.multiSet(entries);
  await reloadAppAsync();
}

/** These sheets stand outside the app, so they bring their own theme and insets. */
function Outside({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <PaletteContext value={useDevicePalette()}>{children}</PaletteContext>
    </SafeAreaInsetsContext>
  );
}

function DevMenu() {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.corner}>
      <IconButton icon="construct-outline" label="Dev tools" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Dev tools" onClose={() => setOpen(false)}>
          <Group title="Sample data" note="Replaces what is stored, then restarts the app.">
            {Object.entries(SAMPLES).map(([label, build]) => (
              <ListRow
                key={label}
                ink="action"
                label={label}
                onPress={() =>
                  relaunchWith(Object.entries(build()).map(([key, value]) => [key, JSON.stringify(value)]))
                }
              />
            ))}
          </Group>
          <Group title="Test store">
            {Object.entries(ACCOUNT_LABELS).map(([state, label]) => (
              <ListRow
                key={state}
                ink="action"
                label={label}
                onPress={() => relaunchWith([[ACCOUNT_KEY, state]])}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </View>
  );
}

/** The pretend store's purchase sheet, and a menu in the corner of Settings. */
export function DevTools({ billing }: { billing: LocalBilling }) {
  const answer = useStore(billing.checkout, (checkout) => checkout.answer);
  const onSettings = usePathname() === '/settings';
  return (
    <Outside>
      {onSettings && <DevMenu />}
      {answer && (
        <Sheet title="Test store" onClose={() => answer('cancelled')}>
          <Group note="No money is taken.">
            {PURCHASE_OUTCOMES.map((outcome) => (
              <ListRow
                key={outcome}
                ink="action"
                label={OUTCOME_LABELS[outcome]}
                onPress={() => answer(outcome)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </Outside>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: INSETS.top + 4, right: 4 } });
