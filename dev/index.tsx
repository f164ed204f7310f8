import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { deviceDocuments } from '../platform/documents';
import { deviceNetwork } from '../platform/network';
import { createApp } from '../src/createApp';
import { browserDocuments } from './browserDocuments';
import { DevTools } from './DevTools';
import { createLocalBilling } from './localBilling';

const billing = createLocalBilling(AsyncStorage);

const App = createApp({
  storage: AsyncStorage,
  billing,
  // Expo Go has the real print, share and file modules.
  documents: Platform.OS === 'web' ? browserDocuments : deviceDocuments,
  network: deviceNetwork,
  locale: getLocales()[0],
});

registerRootComponent(function DevApp() {
  return (
    <App>
      <DevTools billing={billing} />
    </App>
  );
});
