import type { QueryKey } from '@tanstack/react-query';

import { uploadActivity } from '../../api/activity';
import type { ApiClient } from '../../api/client';
import {
  createHealthRecord,
  deleteHealthRecord,
  updateHealthRecord,
} from '../../api/healthRecords';
import { markNoticeRead } from '../../api/notices';
import type { Schemas } from '../../api/types';
import { createWalk, deleteWalk } from '../../api/walks';
import type { HealthRecordWrite } from '../../models/records/healthRecord';
import { queryRoots } from '../query/roots';

/** A change that is stored on the phone until the server has it. This is a stored format. */
export type OutboxWrite =
  | HealthRecordWrite
  | { kind: 'uploadActivity'; days: Schemas['StepCount'][] }
  | { kind: 'markNoticeRead'; noticeId: string }
  | { kind: 'createWalk'; walk: Schemas['Walk'] }
  | { kind: 'deleteWalk'; walkId: string };

interface WritePlan {
  /** Writes with the same recordKey are sent in order. */
  recordKey: string;
  /** Set for every write of a record whose upload can be too large for a slow connection. */
  isSentLast?: true;
  /** The queries that are out of date once the write is sent. */
  staleQueries: QueryKey[];
  send(api: ApiClient): Promise<unknown>;
}

const healthRecordSenders = { createHealthRecord, updateHealthRecord, deleteHealthRecord };

export function planWrite(write: OutboxWrite): WritePlan {
  switch (write.kind) {
    case 'createHealthRecord':
    case 'updateHealthRecord':
    case 'deleteHealthRecord':
      return {
        recordKey: `healthRecord/${write.record.id}`,
        // The profile holds the latest weight.
        staleQueries: [queryRoots.healthRecords, queryRoots.profile],
        send: api => healthRecordSenders[write.kind](api, write.record),
      };
    case 'createWalk':
      return {
        recordKey: `walk/${write.walk.id}`,
        isSentLast: true,
        staleQueries: [queryRoots.walks],
        send: api => createWalk(api, write.walk),
      };
    case 'deleteWalk':
      return {
        recordKey: `walk/${write.walkId}`,
        isSentLast: true,
        staleQueries: [queryRoots.walks],
        send: api => deleteWalk(api, write.walkId),
      };
    case 'uploadActivity':
      return {
        recordKey: 'activity',
        // Screens merge the phone's own counts, so the upload changes nothing that they show.
        staleQueries: [],
        send: api => uploadActivity(api, write.days),
      };
    case 'markNoticeRead':
      return {
        recordKey: `notices/${write.noticeId}`,
        staleQueries: [queryRoots.notices],
        send: api => markNoticeRead(api, write.noticeId),
      };
  }
}
