export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** WebAuthn options or a credential, in their JSON form. */
export type WebAuthnJson = Record<string, unknown>;

/** `createCredential` and `getCredential` return null when the user cancels. */
export interface Passkeys {
  isSupported: () => boolean;
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  getCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}
