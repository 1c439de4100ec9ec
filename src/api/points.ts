import type { ApiClient } from './client';
import type { Schemas } from './types';

export function getPoints(api: ApiClient) {
  return api.send<Schemas['PointsSummary']>('GET', '/points');
}

export function listPointHistory(api: ApiClient, fiscalYear: number, before?: string) {
  return api.send<Schemas['PointHistoryPage']>('GET', '/points/history', {
    params: { fiscalYear, before },
  });
}
