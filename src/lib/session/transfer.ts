import { redeemCode } from '../../api/account';
import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { SecureStorage } from '../../native/storage';
import { createIdempotentRequest } from '../idempotentRequest';
import type { Session } from './session';

/**
 * Moves an account to this phone. After a lost response the old phone is already
 * signed out and no longer shows the code, so the request is kept for a replay.
 */
export function createTransfer(
  session: Session,
  publicApi: ApiClient,
  secureStorage: SecureStorage,
) {
  const request = createIdempotentRequest(
    secureStorage,
    'pending-transfer',
    async (redemption: Schemas['TransferRedemption']) => {
      // The session supplies the key, because it must outlive the response until the token is stored.
      await session.signIn('transfer', key => redeemCode(publicApi, redemption, key));
      return true;
    },
  );
  return {
    redeem: request.submit,
    resolvePending: request.resolvePending,
    /** Finishes a transfer whose outcome is unknown. It never rejects: the next call tries again. */
    resume: () => request.resolvePending().catch(() => undefined),
  };
}
