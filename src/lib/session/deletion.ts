import { deleteAccount } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { getErrorCode } from '../../api/errors';
import { getProfile } from '../../api/profile';
import type { KeyValueStorage } from '../../native/storage';

/** Tells a revocation by this phone's own deletion from one by a transfer, also after process death. */
const markerKey = 'deletion-requested';

export async function isDeletionRequested(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(markerKey)) !== null;
}

export async function requestDeletion(api: ApiClient, storage: KeyValueStorage): Promise<void> {
  await storage.setItem(markerKey, 'true');
  await deleteAccount(api).catch(error => {
    // An earlier request, whose response was lost, has deleted the account.
    if (getErrorCode(error) !== 'session_revoked') {
      throw error;
    }
  });
}

/**
 * Finds out what became of a deletion that got no answer. A deleted account gets a 401, which
 * finishes the deletion. Otherwise the marker goes, so that a later transfer erases no unsent write.
 */
export async function resolvePendingDeletion(api: ApiClient, storage: KeyValueStorage) {
  if (await isDeletionRequested(storage)) {
    await getProfile(api);
    await storage.removeItem(markerKey);
  }
}
