import type { ApiClient } from './client';
import type { Schemas } from './types';

export function getAccountSummary(api: ApiClient) {
  return api.send<Schemas['AccountSummary']>('GET', '/account');
}

export function deleteAccount(api: ApiClient) {
  return api.send('DELETE', '/account');
}

export function issueTransferCode(api: ApiClient) {
  return api.send<Schemas['TransferCode']>('POST', '/transfer/issue');
}

export function issueRecoveryCode(api: ApiClient) {
  return api.send<Schemas['RecoveryCode']>('POST', '/recovery-code');
}

export function redeemCode(
  api: ApiClient,
  data: Schemas['TransferRedemption'],
  idempotencyKey: string,
) {
  return api.send<Schemas['Session']>('POST', '/transfer/redeem', { data, idempotencyKey });
}
