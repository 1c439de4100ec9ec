import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listWalks(api: ApiClient, cursor?: string) {
  return api.send<Schemas['WalkPage']>('GET', '/walks', { params: { cursor } });
}

export function getWalk(api: ApiClient, walkId: string) {
  return api.send<Schemas['Walk']>('GET', `/walks/${walkId}`);
}

export function createWalk(api: ApiClient, walk: Schemas['Walk']) {
  return api.send('POST', '/walks', { data: walk });
}

export function deleteWalk(api: ApiClient, walkId: string) {
  return api.send('DELETE', `/walks/${walkId}`);
}

export function listMalls(api: ApiClient) {
  return api.send<Schemas['MallList']>('GET', '/malls');
}

export function setMallMembership(api: ApiClient, mallId: string, isJoined: boolean) {
  return api.send(isJoined ? 'PUT' : 'DELETE', `/malls/${mallId}/membership`);
}
