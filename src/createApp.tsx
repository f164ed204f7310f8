import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { routes } from './routes';
import type { Services } from './services';
import { WorkspaceContext } from './state/hooks';
import { createWorkspace } from './state/workspace';
import { fonts } from './theme';

/** Builds the root component around the services that an entry point hands in. */
export function createApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  const workspace = createWorkspace(services);
  // A font that fails to load is no reason not to start.
  const prepared = Promise.allSettled([
    loadAsync({ [fonts.regular]: Inter_400Regular, [fonts.strong]: Inter_600SemiBold, ...Ionicons.font }),
    workspace.load(),
  ]);

  return function Marginwell({ children }: PropsWithChildren<object>) {
    const [ready, setReady] = useState(false);

    useEffect(() => {
      void prepared.then(() => setReady(true));
    }, []);

    useEffect(() => {
      if (!ready) return;
      SplashScreen.hide();
      void workspace.afterLaunch();
      const visibility = AppState.addEventListener('change', (state) =>
        workspace.onVisibilityChange(state === 'active'),
      );
      return () => visibility.remove();
    }, [ready]);

    if (!ready) return null;
    return (
      <WorkspaceContext value={workspace}>
        <ExpoRoot context={routes} />
        {children}
      </WorkspaceContext>
    );
  };
}
