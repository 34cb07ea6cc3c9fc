import AsyncStorage from '@react-native-async-storage/async-storage';

// Stored, because the system may end the app while the user fetches the sign-in code from the mail app.
const STORAGE_KEY = 'pending-invite-code';

export function savePendingInvite(code: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, code);
}

/** Returns the code of the invite link that was opened before sign-in, once. */
export async function takePendingInvite(): Promise<string | null> {
  const code = await AsyncStorage.getItem(STORAGE_KEY);
  if (code !== null) {
    await AsyncStorage.removeItem(STORAGE_KEY);
  }
  return code;
}
