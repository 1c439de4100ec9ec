import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listRewardOptions(api: ApiClient) {
  return api.send<Schemas['RewardOptionList']>('GET', '/reward-options');
}

export function createExchange(
  api: ApiClient,
  data: Schemas['ExchangeRequest'],
  idempotencyKey: string,
) {
  return api.send<Schemas['Exchange']>('POST', '/exchanges', { data, idempotencyKey });
}

export function listExchanges(api: ApiClient, cursor?: string) {
  return api.send<Schemas['ExchangePage']>('GET', '/exchanges', { params: { cursor } });
}

export function getExchange(api: ApiClient, exchangeId: string) {
  return api.send<Schemas['ExchangeDetail']>('GET', `/exchanges/${exchangeId}`);
}
