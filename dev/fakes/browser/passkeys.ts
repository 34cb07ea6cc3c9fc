import type { Passkeys, WebAuthnJson } from '@/core/services';

import type { FakeDevice } from '../device';

async function serializeCredential(request: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    return credential instanceof PublicKeyCredential ? { ...credential.toJSON() } : null;
  } catch (error) {
    // WebAuthn reports a cancellation as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

/** The browser's own WebAuthn. It needs the page at `localhost`: an IP address is not a valid RP ID. */
export function createBrowserPasskeys(device: FakeDevice): Passkeys {
  return {
    isSupported: () => device.state.isPasskeySupported && 'PublicKeyCredential' in window,
    async createCredential(options) {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
        options as unknown as PublicKeyCredentialCreationOptionsJSON,
      );
      return serializeCredential(navigator.credentials.create({ publicKey }));
    },
    async getCredential(options) {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
        options as unknown as PublicKeyCredentialRequestOptionsJSON,
      );
      return serializeCredential(navigator.credentials.get({ publicKey }));
    },
  };
}
