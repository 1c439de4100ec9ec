import { z } from 'zod/v3';

/**
 * Reads a number as residents type it: full-width digits, and a comma or a
 * Japanese full stop as the decimal mark. Returns NaN for anything else.
 */
function parseNumberInput(text: string): number {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。、]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** Builds the schema of a required numeric text field from its generated limits. */
export function createNumberSchema(limit: { minimum: number; maximum: number }) {
  return z
    .string()
    .transform(parseNumberInput)
    .pipe(z.number().min(limit.minimum).max(limit.maximum));
}
