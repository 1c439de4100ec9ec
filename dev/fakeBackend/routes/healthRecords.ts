import type { Schemas } from '../../../src/api/types';
import { computeBmi } from '../../../src/models/records/healthRecord';
import { FakeProblem, type FakeRequest, type FakeRoutes } from '../routeTypes';
import { defineSlice } from '../state';

/** A resident's records by ID. null is the tombstone of a deleted record. */
export const getHealthRecords = defineSlice(
  () => new Map<string, Schemas['HealthRecord'] | null>(),
);

function saveRecord({ state, resident }: FakeRequest, record: Schemas['HealthRecord']): void {
  if (record.date > state.getToday()) {
    throw new FakeProblem(422, 'invalid_input', {
      errors: [{ field: 'date', code: 'in_future', detail: 'date must not be after today' }],
    });
  }
  const stored = getHealthRecords(resident).get(record.id);
  if (stored !== null && record.revision > (stored?.revision ?? 0)) {
    const bmi = record.weightKg && computeBmi(record.weightKg, resident.profile.heightCm);
    getHealthRecords(resident).set(record.id, { ...record, bmi });
  }
}

export const healthRecordRoutes: FakeRoutes = {
  listHealthRecords({ resident, query: { from = '', to = '' } }) {
    const records = [...getHealthRecords(resident).values()]
      .filter(record => record !== null)
      .sort((first, second) => first.date.localeCompare(second.date));
    return {
      records: records.filter(({ date }) => date >= from && date <= to),
      latest: records.at(-1),
    };
  },

  createHealthRecord: request => saveRecord(request, { ...request.body, revision: 1 }),

  updateHealthRecord: request => saveRecord(request, { ...request.body, id: request.id }),

  deleteHealthRecord({ resident, id }) {
    getHealthRecords(resident).set(id, null);
  },
};
