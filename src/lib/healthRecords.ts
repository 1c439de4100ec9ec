import { queryOptions, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { listHealthRecords } from '../api/healthRecords';
import { getMonthEnd, getMonthStart } from '../models/months';
import {
  applyWrites,
  type HealthRecordList,
  type HealthRecordWrite,
} from '../models/records/healthRecord';
import type { Outbox } from './outbox/outbox';
import type { OutboxWrite } from './outbox/writes';
import { queryRoots } from './query/roots';

/** Each month is its own query, so the length of the history never affects a screen. */
export function createHealthRecordsQuery(api: ApiClient, month: string) {
  return queryOptions({
    queryKey: [...queryRoots.healthRecords, month],
    queryFn: () => listHealthRecords(api, getMonthStart(month), getMonthEnd(month)),
  });
}

export function isHealthRecordWrite(write: OutboxWrite): write is HealthRecordWrite {
  return (
    write.kind === 'createHealthRecord' ||
    write.kind === 'updateHealthRecord' ||
    write.kind === 'deleteHealthRecord'
  );
}

/** Removes the refused writes that a later version of their record has replaced. */
async function discardSupersededWrites(outbox: Outbox, { kind, record }: HealthRecordWrite) {
  const superseded = outbox.store
    .getState()
    .entries.filter(
      ({ write, rejection }) =>
        rejection &&
        isHealthRecordWrite(write) &&
        write.record.id === record.id &&
        (kind === 'deleteHealthRecord' || write.record.revision < record.revision),
    );
  await Promise.all(superseded.map(entry => outbox.discard(entry.id)));
}

export async function enqueueHealthRecordWrite(outbox: Outbox, write: HealthRecordWrite) {
  await outbox.enqueue(write);
  await discardSupersededWrites(outbox, write);
}

/** Copies a sent write into the cached months, which may not be fetched again before going offline. */
export async function handleSentHealthRecord(
  queryClient: QueryClient,
  outbox: Outbox,
  write: HealthRecordWrite,
) {
  const filters = { queryKey: queryRoots.healthRecords };
  // A response that is on its way may predate the write.
  await queryClient.cancelQueries(filters);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
    queryClient.setQueryData<HealthRecordList>(
      queryKey,
      list => list && applyWrites(list, String(queryKey.at(-1)), [write]),
      { updatedAt: state.dataUpdatedAt },
    );
  }
  await discardSupersededWrites(outbox, write);
}
