import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listActivity(api: ApiClient, from: string, to: string) {
  return api.send<Schemas['ActivityList']>('GET', '/activity', { params: { from, to } });
}

export function uploadActivity(api: ApiClient, days: Schemas['StepCount'][]) {
  return api.send<Schemas['ActivityUploadResult']>('PUT', '/activity', { data: { days } });
}
