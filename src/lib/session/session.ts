import { deleteAccount } from '../../api/account';
import { createApiClient, type ApiClientOptions } from '../../api/client';
import { ApiError, getErrorCode } from '../../api/errors';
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

type SignInRequest = (idempotencyKey: string) => Promise<Schemas['Session']>;

/** Tells a revocation by this phone's own deletion from one by a transfer, also after process death. */
const deletionRequestedKey = 'deletion-requested';

export type Session = ReturnType<typeof createSession>;

export function createSession({ apiOptions, ...accountOptions }: SessionOptions) {
  const { device } = accountOptions;
  const store = createSessionStore();
  const setState = (state: SessionState) => store.setState(state, true);
  const credentialStorage = createCredentialStorage(device);
  let activeAccount: Account | undefined;
  let lastChange: Promise<unknown> = Promise.resolve();

  /**
   * Runs changes of the session one after another. A resident who enters this phone's own code
   * revokes its token, and that sign-out must not erase the token that replaces it.
   */
  function runExclusively(change: () => Promise<void>): Promise<void> {
    const result = lastChange.then(change);
    lastChange = result.catch(() => {});
    return result;
  }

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
          void runExclusively(async () => {
            if (account === activeAccount) {
              await signOut(profileId, error.code === 'session_revoked' ? 'revoked' : 'rejected');
            }
          });
        },
      },
    });
    if (activeAccount) {
      // Unmounts the screens, which hold the services of the account that closes.
      setState({ status: 'loading' });
    }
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
    const storage = activeAccount?.storage ?? createProfileStorage(device.storage, profileId);
    closeAccount();
    const unsentEntries = await createEntryStorage(storage).list();
    if (reason === 'revoked') {
      await credentialStorage.eraseRevoked(profileId);
      if (await storage.getItem(deletionRequestedKey)) {
        await storage.erase();
        await credentialStorage.erase();
        return setState({ status: 'unregistered' });
      }
      await storage.removeItem(queryCacheKey);
    }
    setState({ status: 'signedOut', reason, unsentCount: unsentEntries.length });
  }

  async function signIn(method: SignInMethod, send: SignInRequest) {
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
  }

  async function requestDeletion(account: Account) {
    if (!device.isOnline.get()) {
      throw new ApiError('offline');
    }
    await account.storage.setItem(deletionRequestedKey, 'true');
    await deleteAccount(account.api).catch(error => {
      // An earlier request, whose response was lost, has deleted the account.
      if (getErrorCode(error) !== 'session_revoked') {
        throw error;
      }
    });
    await signOut(account.profileId, 'revoked');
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
    signIn: (method: SignInMethod, send: SignInRequest) =>
      runExclusively(() => signIn(method, send)),

    /** Leaves the signed-out screen for Welcome. Nothing is erased until another sign-in succeeds. */
    showWelcome: () => setState({ status: 'unregistered' }),

    /** Deletes the account on the server, and then its token and data on the phone. */
    deleteAccount: (account: Account) => runExclusively(() => requestDeletion(account)),
  };
}
