import { randomUUID } from 'expo-crypto';

/** The id of a new record. The app chooses it, so that a record can be created offline. */
export function createId(): string {
  return randomUUID();
}
