import type { ApiClient } from './client';
import type { Schemas } from './types';

export function getRanking(
  api: ApiClient,
  scope: Schemas['RankingScope'],
  period: Schemas['RankingPeriod'],
) {
  return api.send<Schemas['Ranking']>('GET', '/ranking', { params: { scope, period } });
}
