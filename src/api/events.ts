import type { CheckinCode } from '../models/checkinCode';
import type { ApiClient } from './client';
import type { Schemas } from './types';

export function listEvents(api: ApiClient) {
  return api.send<Schemas['EventList']>('GET', '/events');
}

export function getEvent(api: ApiClient, eventId: string) {
  return api.send<Schemas['Event']>('GET', `/events/${eventId}`);
}

export function checkIn(api: ApiClient, { eventId, code }: CheckinCode, idempotencyKey: string) {
  const data: Schemas['CheckinRequest'] = { code };
  return api.send<Schemas['Checkin']>('POST', `/events/${eventId}/checkin`, {
    data,
    idempotencyKey,
  });
}
