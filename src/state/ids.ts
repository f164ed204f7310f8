import { getRandomBytes } from 'expo-crypto';

/** Shorter than a UUID, because 2,500 ids and their links count against the storage limit. */
export const newId = () =>
  Array.from(getRandomBytes(7), (byte) => byte.toString(16).padStart(2, '0')).join('');
