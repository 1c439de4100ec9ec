import { randomUUID } from 'node:crypto';

import { issueTransferCode } from '../../src/api/account';
import { createApiClient } from '../../src/api/client';
import { register } from '../../src/api/profile';
import { createRegistration } from './sampleData';
import type { TestPhone } from './testPhone';

/** Registers "Old Phone" on testPhone's backend from another phone, and issues a transfer code there. */
export async function issueCodeOnOldPhone({ backend, services }: TestPhone) {
  const registration = { ...createRegistration(), nickname: 'Old Phone' };
  const { token, profile } = await register(services.publicApi, registration, randomUUID());
  const api = createApiClient({
    serverUrl: backend.url,
    isOnline: () => true,
    onServerTime() {},
    session: { getToken: () => token, onTokenReissued() {}, onUnauthorized() {} },
  });
  const { code } = await issueTransferCode(api);
  return { profileId: profile.id, redemption: { code, birthYear: profile.birthYear } };
}

/** Makes testPhone the old phone: the backend revokes its token, as after a transfer. */
export function moveToOtherPhone({ backend, getResident }: TestPhone): void {
  backend.state.revokedTokens.add(getResident().token);
  getResident().token = randomUUID();
}
