import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Drops the BMI, which the server computes, and the fields that only some operations take. */
function toFields(record: Schemas['HealthRecord']): Schemas['HealthRecordFields'] {
  const { date, weightKg, bodyFatPct, muscleKg, systolic, diastolic, pulse } = record;
  return { date, weightKg, bodyFatPct, muscleKg, systolic, diastolic, pulse };
}

export function listHealthRecords(api: ApiClient, from: string, to: string) {
  return api.send<Schemas['HealthRecordList']>('GET', '/health-records', { params: { from, to } });
}

export function createHealthRecord(api: ApiClient, record: Schemas['HealthRecord']) {
  const data: Schemas['NewHealthRecord'] = { ...toFields(record), id: record.id };
  return api.send('POST', '/health-records', { data });
}

export function updateHealthRecord(api: ApiClient, record: Schemas['HealthRecord']) {
  const data: Schemas['HealthRecordUpdate'] = { ...toFields(record), revision: record.revision };
  return api.send('PUT', `/health-records/${record.id}`, { data });
}

export function deleteHealthRecord(api: ApiClient, { id }: Schemas['HealthRecord']) {
  return api.send('DELETE', `/health-records/${id}`);
}
