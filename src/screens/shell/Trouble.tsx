import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Vacant } from '@/components/layout/Vacant';
import { PaletteContext } from '@/components/themed';
import { useWorkspace } from '@/state/hooks';
import { APP_NAME, commonText, troubleText } from '@/wording/common';
import { useDevicePalette } from './AppStack';
import { goHome, Page } from './Page';

/** The data lives above the router, so a screen that throws takes none of it along. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { autosave } = useWorkspace();
  useEffect(() => void autosave.flush(), [autosave]);

  function recover() {
    router.replace('/');
    void retry();
  }

  return (
    <PaletteContext value={useDevicePalette()}>
      <Screen title={APP_NAME}>
        <Vacant
          icon="bandage-outline"
          title={troubleText.crashTitle}
          body={troubleText.crashBody}
          action={{ label: commonText.goHome, onPress: recover }}
        />
      </Screen>
    </PaletteContext>
  );
}

export function LostScreen() {
  return (
    <Page title={APP_NAME}>
      <Vacant
        icon="compass-outline"
        title={troubleText.lostTitle}
        body={troubleText.lostBody}
        action={{ label: commonText.goHome, onPress: goHome }}
      />
    </Page>
  );
}
