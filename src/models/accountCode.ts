import { z } from 'zod/v3';

import { limits } from '../api/generated/limits';
import { createNumberSchema } from './numberInput';

export const codeLengths = { transfer: 8, recovery: 16 };

// A Japanese input method types the hyphen key as a prolonged sound mark or a minus sign.
const separators = /[\s\u2010-\u2015\u2212ー-]/g;

/** Returns a typed code in half-width upper case, without spaces and hyphens. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(separators, '').toUpperCase();
}

/** Splits a code into the groups of four characters in which it is shown. */
export function splitCode(code: string): string[] {
  return code.match(/.{1,4}/g) ?? [];
}

export const redemptionFormSchema = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .refine(code => /^[A-Z0-9]+$/.test(code) && Object.values(codeLengths).includes(code.length)),
  birthYear: createNumberSchema(limits.TransferRedemption.birthYear),
});

export type RedemptionFormInput = z.input<typeof redemptionFormSchema>;
