import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { getHealthRecords } from '../fakeBackend/routes/healthRecords';
import { press, renderApp } from './renderApp';
import { createRegisteredPhone, type TestPhone } from './testPhone';

/** Opens the Records tab of a resident whose records are already on the backend. */
export async function openRecords(
  records: Schemas['HealthRecordFields'][] = [],
): Promise<TestPhone> {
  const testPhone = await createRegisteredPhone();
  for (const fields of records) {
    const id = randomUUID();
    getHealthRecords(testPhone.getResident()).set(id, { ...fields, id, revision: 1 });
  }
  renderApp(testPhone);
  await press('Records', 'tab');
  return testPhone;
}

export function listStoredRecords(testPhone: TestPhone): Schemas['HealthRecord'][] {
  return [...getHealthRecords(testPhone.getResident()).values()].filter(record => record !== null);
}
