import { z } from 'zod/v3';

import { limits } from '../api/generated/limits';
import { createNumberSchema } from './numberInput';

export const maxNicknameLength = 20;
export const genders = ['female', 'male', 'other', 'unanswered'] as const;

// Hermes has no Intl.Segmenter, so joined emoji, modifiers and combining marks are dropped
// before counting. The server makes the exact count.
const attachedCharacters =
  /\u200d.|[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0100}-\u{e01ef}]/gu;

function countCharacters(text: string): number {
  return [...text.normalize('NFC').replace(attachedCharacters, '')].length;
}

export const profileFormSchema = z.object({
  nickname: z
    .string()
    .trim()
    .min(1)
    .refine(nickname => countCharacters(nickname) <= maxNicknameLength),
  birthYear: createNumberSchema(limits.ProfileFields.birthYear),
  gender: z.enum(genders),
  districtId: z.string().min(1),
  heightCm: createNumberSchema(limits.ProfileFields.heightCm),
});

export const registrationFormSchema = profileFormSchema.extend({
  municipality: z.enum(['A', 'B']),
  hasAcceptedTerms: z.boolean().refine(Boolean),
});

export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type RegistrationFormInput = z.input<typeof registrationFormSchema>;
export type RegistrationFormOutput = z.output<typeof registrationFormSchema>;
