import { createApiClient, type ApiClientOptions } from '../../api/client';
import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { createSessionStore, type SessionState, type SignOutReason } from '../../stores/session';
import { createAccount, type Account, type AccountOptions } from '../account';
import { createEntryStorage } from '../outbox/entries';
import { queryCacheKey } from '../query/persistence';
import { queryRoots } from '../query/roots';
import { createProfileStorage } from '../scopedStorage';
import { createCredentialStorage, type Credentials, type SignInMethod } from './credentials';

interface SessionOptions extends Omit<AccountOptions, 'profileId' | 'api' | 'sessionToken'> {
  apiOptions: ApiClientOptions;
}

export type Session = ReturnType<typeof createSession>;

export function createSession({ apiOptions, ...accountOptions }: SessionOptions) {
  const { device } = accountOptions;
  const store = createSessionStore();
  const setState = (state: SessionState) => store.setState(state, true);
  const credentialStorage = createCredentialStorage(device);
  let activeAccount: Account | undefined;

  function closeAccount() {
    activeAccount?.stop();
    activeAccount = undefined;
  }

  async function openAccount({ profileId, token }: Credentials, profile?: Schemas['Profile']) {
    const api = createApiClient({
      ...apiOptions,
      session: {
        getToken: () => token,
        // A late response to an account that was closed must not touch the next account.
        onTokenReissued(reissuedToken) {
          if (account === activeAccount) {
            void credentialStorage.save({ profileId, token: reissuedToken });
          }
        },
        onUnauthorized(error) {
          if (account === activeAccount) {
            void signOut(profileId, error.code === 'session_revoked' ? 'revoked' : 'rejected');
          }
        },
      },
    });
    closeAccount();
    const account = createAccount({ ...accountOptions, profileId, api, sessionToken: token });
    await account.load();
    activeAccount = account;
    account.start();
    if (profile) {
      account.queryClient.setQueryData(queryRoots.profile, profile);
    }
    setState({ status: 'signedIn', profileId });
  }

  /** Keeps the outbox, which is sent if the same account signs in here again. */
  async function signOut(profileId: string, reason: SignOutReason) {
    closeAccount();
    const storage = createProfileStorage(device.storage, profileId);
    const unsentEntries = await createEntryStorage(storage).list();
    if (reason === 'revoked') {
      await credentialStorage.eraseRevoked(profileId);
      await storage.removeItem(queryCacheKey);
    }
    setState({ status: 'signedOut', reason, unsentCount: unsentEntries.length });
  }

  return {
    store,
    getAccount: () => activeAccount,
    stop: closeAccount,

    /** Opens the stored account, if there is one. Rejects when storage is unreadable. */
    async restore() {
      const credentials = await credentialStorage.read();
      if (credentials) {
        return openAccount(credentials);
      }
      const lastAccount = await credentialStorage.readLastAccount();
      if (lastAccount) {
        return signOut(lastAccount.profileId, lastAccount.isRevoked ? 'revoked' : 'tokenMissing');
      }
      setState({ status: 'unregistered' });
    },

    /** Opens the session that send returns. A retry reuses the key, so a lost response loses no account. */
    async signIn(
      method: SignInMethod,
      send: (idempotencyKey: string) => Promise<Schemas['Session']>,
    ) {
      const sendWithKey = async () => send(await credentialStorage.ensureSignInKey(method));
      const { token, profile } = await sendWithKey().catch(async error => {
        if (getErrorCode(error) !== 'idempotency_key_reused') {
          throw error;
        }
        // The key was left over from a sign-in that finished.
        await credentialStorage.eraseSignInKey(method);
        return sendWithKey();
      });
      const credentials = { profileId: profile.id, token };
      await credentialStorage.save(credentials);
      await credentialStorage.eraseSignInKey(method);
      await openAccount(credentials, profile);
    },

    /** Leaves the signed-out screen for Welcome. Nothing is erased until another sign-in succeeds. */
    showWelcome: () => setState({ status: 'unregistered' }),

    /** Removes the account's token and data from the phone. */
    async eraseAccount({ storage }: Account) {
      closeAccount();
      await credentialStorage.erase();
      await storage.removeMany(await storage.getAllKeys());
      setState({ status: 'unregistered' });
    },
  };
}
