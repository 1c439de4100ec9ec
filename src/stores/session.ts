import { createStore } from 'zustand/vanilla';

export type SignOutReason =
  /** The server ended the session: the account moved to another phone or was deleted. */
  | 'revoked'
  /** The server does not recognize the token, which is kept for another try. */
  | 'rejected'
  /** The phone has an account's data, but secure storage has no token. */
  | 'tokenMissing';

export type SessionState =
  | { status: 'loading' }
  | { status: 'storageUnreadable' }
  | { status: 'unregistered' }
  | { status: 'signedIn'; profileId: string }
  | { status: 'signedOut'; reason: SignOutReason; unsentCount: number };

export function createSessionStore() {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}
