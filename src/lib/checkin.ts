import { checkIn } from '../api/events';
import type { Schemas } from '../api/types';
import type { CheckinCode } from '../models/checkinCode';
import type { Account } from './account';
import { createIdempotentRequest } from './idempotentRequest';

/** Checks in at most once. A check-in whose answer was lost is settled first. */
export async function submitCheckin(
  { api, storage }: Account,
  checkinCode: CheckinCode,
): Promise<Schemas['Checkin']> {
  const { submit } = createIdempotentRequest(
    storage,
    'pending-checkin',
    (request: CheckinCode, idempotencyKey) => checkIn(api, request, idempotencyKey),
  );
  const checkin = await submit(checkinCode);
  // The result may be that of an earlier event, in which case checkinCode was not sent yet.
  return checkin.eventId === checkinCode.eventId ? checkin : submit(checkinCode);
}
