import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { nativeStore } from './modules/store-billing';
import { createStoreBilling } from './platform/billing';
import { deviceDocuments } from './platform/documents';
import { deviceNetwork } from './platform/network';
import { createApp } from './src/createApp';

registerRootComponent(
  createApp({
    storage: AsyncStorage,
    billing: createStoreBilling(nativeStore),
    documents: deviceDocuments,
    network: deviceNetwork,
    locale: getLocales()[0],
  }),
);
