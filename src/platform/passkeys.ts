import { create, get, isSupported } from 'react-native-passkeys';

import type { Passkeys, WebAuthnJson } from '@/core/services';

import { hasErrorCode } from './error-code';

// iOS also reports a missing passkey as a cancellation; Android names the cause in the message.
function isCancellation(error: unknown): boolean {
  return (
    hasErrorCode(error, 'ERR_USER_CANCELLED') ||
    (error instanceof Error && error.message.includes('UserCancelled'))
  );
}

async function resolveCredential(request: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    return credential && { ...credential };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported,
  createCredential: (options) => resolveCredential(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => resolveCredential(get(options as Parameters<typeof get>[0])),
};
