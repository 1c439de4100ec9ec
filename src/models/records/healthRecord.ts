import type { Schemas } from '../../api/types';
import { getMonth } from '../months';

export interface HealthRecord extends Readonly<Schemas['HealthRecord']> {
  /** Set while the server does not have this version. */
  readonly unsentStatus?: 'waiting' | 'rejected';
}

export interface HealthRecordList {
  /** One month's records, oldest first. */
  records: HealthRecord[];
  /** The newest record of any month. */
  latest?: HealthRecord;
}

/** An outbox write. This is a stored format. A deletion carries the version that was deleted. */
export interface HealthRecordWrite {
  kind: 'createHealthRecord' | 'updateHealthRecord' | 'deleteHealthRecord';
  record: HealthRecord;
}

/** The server's formula, rounded to one decimal, to show a BMI before the record is sent. */
export function computeBmi(weightKg: number, heightCm: number): number {
  const tenthsPerKgPerSquareCm = 100_000;
  return Math.round((weightKg * tenthsPerKgPerSquareCm) / (heightCm * heightCm)) / 10;
}

/**
 * Uses the time, so that an edit made on an outdated cached copy still
 * outranks the stored revision and is not ignored as a late request.
 */
export function computeNextRevision(revision: number, nowMs: number): number {
  return Math.max(revision + 1, Math.round(nowMs));
}

/** Returns the list of month as it will be once the server has the writes. */
export function applyWrites(
  { records, latest }: HealthRecordList,
  month: string,
  writes: HealthRecordWrite[],
): HealthRecordList {
  // A Map keeps the order of first insertion, which is the server's order within a date.
  const recordsById = new Map(
    (latest ? [...records, latest] : records).map(record => [record.id, record]),
  );
  for (const { kind, record } of writes) {
    if (kind === 'deleteHealthRecord') {
      recordsById.delete(record.id);
    } else if (record.revision >= (recordsById.get(record.id)?.revision ?? 0)) {
      recordsById.set(record.id, record);
    }
  }
  const sorted = [...recordsById.values()].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  return {
    records: sorted.filter(record => getMonth(record.date) === month),
    latest: sorted.at(-1),
  };
}
