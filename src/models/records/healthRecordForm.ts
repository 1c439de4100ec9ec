import { z } from 'zod/v3';

import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { createNumberSchema } from '../numberInput';

export const firstRecordDate = '2000-01-01';
export const measurementLimits = limits.HealthRecordFields;
export type Measurement = keyof typeof measurementLimits;
const measurements = Object.keys(measurementLimits) as Measurement[];

export function isWholeNumber(measurement: Measurement): boolean {
  return measurement === 'systolic' || measurement === 'diastolic' || measurement === 'pulse';
}

/** Parses a measurement's text field. A blank field is a measurement that was not taken. */
export function createMeasurementSchema(measurement: Measurement) {
  const numberSchema = createNumberSchema(measurementLimits[measurement]).pipe(
    isWholeNumber(measurement) ? z.number().int() : z.number(),
  );
  return z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(numberSchema.optional());
}

/** The messages of the rules that span fields. A screen words them. */
export const formErrors = {
  noMeasurement: 'noMeasurement',
  notAboveDiastolic: 'notAboveDiastolic',
};

export function createHealthRecordFormSchema(today: string) {
  return z
    .object({
      date: z.string().refine(date => date >= firstRecordDate && date <= today),
      weightKg: createMeasurementSchema('weightKg'),
      bodyFatPct: createMeasurementSchema('bodyFatPct'),
      muscleKg: createMeasurementSchema('muscleKg'),
      systolic: createMeasurementSchema('systolic'),
      diastolic: createMeasurementSchema('diastolic'),
      pulse: createMeasurementSchema('pulse'),
    })
    .refine(fields => measurements.some(name => fields[name] !== undefined), {
      path: ['weightKg'],
      message: formErrors.noMeasurement,
    })
    .refine(({ systolic = Infinity, diastolic = 0 }) => systolic > diastolic, {
      path: ['systolic'],
      message: formErrors.notAboveDiastolic,
    });
}

export type HealthRecordFormInput = Record<Measurement | 'date', string>;

export function toFormInput(fields: Schemas['HealthRecordFields']): HealthRecordFormInput {
  const texts = measurements.map(name => [name, String(fields[name] ?? '')]);
  return { ...Object.fromEntries(texts), date: fields.date };
}
