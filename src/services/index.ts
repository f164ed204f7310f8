import type { Billing } from './billing';
import type { Documents } from './documents';
import type { KeyValueStorage } from './storage';

export interface Network {
  isOnline(): Promise<boolean>;
}

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

/** What an entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  documents: Documents;
  network: Network;
  locale: DeviceLocale;
}
