import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listNotices(api: ApiClient, cursor?: string) {
  return api.send<Schemas['NoticePage']>('GET', '/notices', { params: { cursor } });
}

export function getNotice(api: ApiClient, noticeId: string) {
  return api.send<Schemas['Notice']>('GET', `/notices/${noticeId}`);
}

export function markNoticeRead(api: ApiClient, noticeId: string) {
  return api.send('POST', `/notices/${noticeId}/read`);
}

export function updatePushToken(api: ApiClient, data: Schemas['PushToken']) {
  return api.send('PUT', '/push-token', { data });
}
