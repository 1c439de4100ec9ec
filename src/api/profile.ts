import type { ApiClient } from './client';
import type { Schemas } from './types';

export function getProgram(api: ApiClient) {
  return api.send<Schemas['Program']>('GET', '/program');
}

export function register(api: ApiClient, data: Schemas['Registration'], idempotencyKey: string) {
  return api.send<Schemas['Session']>('POST', '/register', { data, idempotencyKey });
}

export function getProfile(api: ApiClient) {
  return api.send<Schemas['Profile']>('GET', '/profile');
}

export function updateProfile(api: ApiClient, data: Schemas['ProfileFields']) {
  return api.send<Schemas['Profile']>('PUT', '/profile', { data });
}
