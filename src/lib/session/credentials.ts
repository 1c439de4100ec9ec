import { v4 as createUuid } from 'uuid';

import type { Device } from '../../native/device';

export interface Credentials {
  profileId: string;
  token: string;
}

/** Kept outside secure storage, so that a lost token is not mistaken for a new install. */
interface LastAccount {
  profileId: string;
  isRevoked: boolean;
}

export type SignInMethod = 'registration' | 'transfer';

const credentialsKey = 'credentials';
const lastAccountKey = 'last-account';

function parseOptional<Value>(json: string | null): Value | undefined {
  return json === null ? undefined : JSON.parse(json);
}

export function createCredentialStorage({ secureStorage, storage }: Device) {
  const saveLastAccount = (account: LastAccount) =>
    storage.setItem(lastAccountKey, JSON.stringify(account));

  return {
    read: async () => parseOptional<Credentials>(await secureStorage.getItem(credentialsKey)),
    readLastAccount: async () => parseOptional<LastAccount>(await storage.getItem(lastAccountKey)),
    async save(credentials: Credentials) {
      await secureStorage.setItem(credentialsKey, JSON.stringify(credentials));
      await saveLastAccount({ profileId: credentials.profileId, isRevoked: false });
    },
    async eraseRevoked(profileId: string) {
      await saveLastAccount({ profileId, isRevoked: true });
      await secureStorage.removeItem(credentialsKey);
    },
    async erase() {
      await storage.removeItem(lastAccountKey);
      await secureStorage.removeItem(credentialsKey);
    },

    /** Returns the idempotency key of the unfinished sign-in, or stores a new one. It can replay a token. */
    async ensureSignInKey(method: SignInMethod): Promise<string> {
      const key = (await secureStorage.getItem(`${method}-key`)) ?? createUuid();
      await secureStorage.setItem(`${method}-key`, key);
      return key;
    },
    eraseSignInKey: (method: SignInMethod) => secureStorage.removeItem(`${method}-key`),
  };
}
