import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listRewardOptions(api: ApiClient) {
  return api.send<Schemas['RewardOptionList']>('GET', '/reward-options');
}

export function listExchanges(api: ApiClient, cursor?: string) {
  return api.send<Schemas['ExchangePage']>('GET', '/exchanges', { params: { cursor } });
}
