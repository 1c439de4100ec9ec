import { z } from 'zod/v3';

export interface CheckinCode {
  eventId: string;
  code: string;
}

// The event ID becomes part of a request path, so nothing but a UUID may pass.
const qrPayloadPattern = /^sanpoint:checkin:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):(\d{6})$/;

/** Returns undefined for a QR code that is not a check-in code. */
export function parseQrPayload(payload: string): CheckinCode | undefined {
  const [, eventId, code] = qrPayloadPattern.exec(payload) ?? [];
  return eventId && code ? { eventId, code } : undefined;
}

/** A typed code may have full-width digits, spaces and hyphens. */
export const typedCodeSchema = z.object({
  eventId: z.string().min(1),
  code: z
    .string()
    .transform(text => text.normalize('NFKC').replace(/[\s\-−ー]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/)),
});
