import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createHealthRecordsQuery,
  enqueueHealthRecordWrite,
  isHealthRecordWrite,
} from '../lib/healthRecords';
import type { OutboxEntry } from '../lib/outbox/entries';
import { applyWrites, type HealthRecordWrite } from '../models/records/healthRecord';
import { useOutboxEntries } from './outbox';
import { useAccount } from './services';

function listUnsentWrites(entries: OutboxEntry[]): HealthRecordWrite[] {
  return entries.flatMap(({ write, rejection }) =>
    isHealthRecordWrite(write)
      ? { ...write, record: { ...write.record, unsentStatus: rejection ? 'rejected' : 'waiting' } }
      : [],
  );
}

/** The server's records of month, with this phone's unsent changes applied. */
export function useHealthRecords(month: string) {
  const query = useQuery(createHealthRecordsQuery(useAccount().api, month));
  const entries = useOutboxEntries();
  const list = useMemo(
    () => applyWrites(query.data ?? { records: [] }, month, listUnsentWrites(entries)),
    [query.data, month, entries],
  );
  return { query, ...list };
}

/** Succeeds once the write is stored on the phone. */
export function useHealthRecordMutation() {
  const { outbox } = useAccount();
  return useMutation({
    mutationFn: (write: HealthRecordWrite) => enqueueHealthRecordWrite(outbox, write),
  });
}
