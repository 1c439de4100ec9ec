import { createApiClient, type ApiClientOptions } from '../../api/client';
import { ApiError, getErrorCode } from '../../api/errors';
import { withHomeBatching } from '../../api/homeBatching';
import type { Schemas } from '../../api/types';
import { createSessionStore, type SessionState, type SignOutReason } from '../../stores/session';
import { createAccount, type Account, type AccountOptions } from '../account';
import { pendingExchangeKey } from '../exchangeRequest';
import { createMutex } from '../mutex';
import { createEntryStorage } from '../outbox/entries';
import { queryCacheKey } from '../query/persistence';
import { queryRoots } from '../query/roots';
import { createProfileStorage } from '../scopedStorage';
import { createCredentialStorage, type Credentials, type SignInMethod } from './credentials';
import { isDeletionRequested, requestDeletion, resolvePendingDeletion } from './deletion';

interface SessionOptions extends Pick<AccountOptions, 'device' | 'clock' | 'permissions' | 'i18n'> {
  apiOptions: ApiClientOptions;
}

type SignInRequest = (idempotencyKey: string) => Promise<Schemas['Session']>;

export type Session = ReturnType<typeof createSession>;

export function createSession({ apiOptions, ...accountOptions }: SessionOptions) {
  const { device } = accountOptions;
  const store = createSessionStore();
  const setState = (state: SessionState) => store.setState(state, true);
  const credentialStorage = createCredentialStorage(device);
  let activeAccount: Account | undefined;
  // Changes of the session never overlap. A resident who enters this phone's own code revokes
  // its token, and that sign-out must not erase the token that replaces it.
  const runExclusively = createMutex();

  /** A late response to an account that was closed must not touch the next account. */
  function runIfActive(account: Account, change: () => Promise<void>): Promise<void> {
    return runExclusively(async () => (account === activeAccount ? change() : undefined));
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
        onTokenReissued(reissuedToken) {
          void runIfActive(account, () =>
            credentialStorage.save({ profileId, token: reissuedToken }),
          );
        },
        onUnauthorized({ code }) {
          void runIfActive(account, () =>
            signOut(profileId, code === 'session_revoked' ? 'revoked' : 'rejected'),
          );
        },
      },
    });
    if (activeAccount) {
      // Unmounts the screens, which hold the services of the account that closes.
      setState({ status: 'loading' });
    }
    closeAccount();
    const account: Account = createAccount({
      ...accountOptions,
      profileId,
      api: withHomeBatching(api),
      sessionToken: token,
      resolvePendingDeletion: () =>
        runIfActive(account, () => resolvePendingDeletion(api, account.storage)),
    });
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
      if (await isDeletionRequested(storage)) {
        await storage.erase();
        await credentialStorage.erase();
        return setState({ status: 'unregistered' });
      }
      // The exchange must not be made when the account returns to this phone months later.
      await storage.removeMany([queryCacheKey, pendingExchangeKey]);
    }
    setState({ status: 'signedOut', reason, unsentCount: unsentEntries.length });
  }

  async function signIn(method: SignInMethod, send: SignInRequest) {
    // A transfer has finished meanwhile, and a new account would overwrite its only token.
    if (method === 'registration' && activeAccount) {
      return;
    }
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

  async function deleteAccount({ api, storage, profileId }: Account) {
    if (!device.isOnline.get()) {
      throw new ApiError('offline');
    }
    await requestDeletion(api, storage);
    await signOut(profileId, 'revoked');
  }

  async function restore() {
    const credentials = await credentialStorage.read();
    if (credentials) {
      return openAccount(credentials);
    }
    const lastAccount = await credentialStorage.readLastAccount();
    if (lastAccount) {
      return signOut(lastAccount.profileId, lastAccount.isRevoked ? 'revoked' : 'tokenMissing');
    }
    setState({ status: 'unregistered' });
  }

  return {
    store,
    getAccount: () => activeAccount,
    stop: closeAccount,

    /** Opens the stored account, if there is one. Rejects when storage is unreadable. */
    restore: () => runExclusively(restore),

    /** Opens the session that send returns. A retry reuses the key, so a lost response loses no account. */
    signIn: (method: SignInMethod, send: SignInRequest) =>
      runExclusively(() => signIn(method, send)),

    /** Leaves the signed-out screen for Welcome. Nothing is erased until another sign-in succeeds. */
    showWelcome: () => setState({ status: 'unregistered' }),

    /** Deletes the account on the server, and then its token and data on the phone. */
    deleteAccount: (account: Account) => runIfActive(account, () => deleteAccount(account)),
  };
}
