import { getHealthRecords } from '../../dev/fakeBackend/routes/healthRecords';
import { createRegisteredPhone, type TestPhone } from '../../dev/testing/testPhone';
import type { HealthRecordWrite } from '../models/records/healthRecord';
import { createHealthRecordsQuery, enqueueHealthRecordWrite } from './healthRecords';

const record = {
  id: '0194a3c2-7b1e-7c55-9d0a-3f6e8b2a4c10',
  revision: 1,
  date: '2027-01-10',
  weightKg: 65,
};
const futureRecord = { ...record, date: '2027-01-16' };

/** Makes the writes in airplane mode, then reconnects and sends them. */
async function sendAfterOffline(testPhone: TestPhone, writes: HealthRecordWrite[]) {
  const { outbox } = testPhone.getAccount();
  testPhone.phone.setState({ isOnline: false });
  for (const write of writes) {
    await enqueueHealthRecordWrite(outbox, write);
  }
  testPhone.phone.setState({ isOnline: true });
  await outbox.flush();
}

test('a record added, edited and deleted offline ends deleted', async () => {
  const testPhone = await createRegisteredPhone();
  const edited = { ...record, revision: 2, weightKg: 64 };
  await sendAfterOffline(testPhone, [
    { kind: 'createHealthRecord', record },
    { kind: 'updateHealthRecord', record: edited },
    { kind: 'deleteHealthRecord', record: edited },
  ]);
  expect(getHealthRecords(testPhone.getResident()).get(record.id)).toBeNull();
});

test('a sent record is in its cached month without another fetch', async () => {
  const testPhone = await createRegisteredPhone();
  const { api, queryClient } = testPhone.getAccount();
  const query = createHealthRecordsQuery(api, '2027-01');
  await queryClient.fetchQuery(query);
  await sendAfterOffline(testPhone, [{ kind: 'createHealthRecord', record }]);
  expect(queryClient.getQueryData(query.queryKey)?.records).toEqual([record]);
});

test('a refused write is dropped once a later version is accepted', async () => {
  const testPhone = await createRegisteredPhone();
  await sendAfterOffline(testPhone, [
    { kind: 'createHealthRecord', record: futureRecord },
    { kind: 'updateHealthRecord', record: { ...record, revision: 2 } },
  ]);
  expect(testPhone.getAccount().outbox.store.getState().entries).toEqual([]);
});

test('a refused edit is kept when an earlier version is accepted', async () => {
  const testPhone = await createRegisteredPhone();
  await sendAfterOffline(testPhone, [
    { kind: 'updateHealthRecord', record: { ...futureRecord, revision: 2 } },
    { kind: 'createHealthRecord', record },
  ]);
  expect(testPhone.getAccount().outbox.store.getState().entries).toHaveLength(1);
});
