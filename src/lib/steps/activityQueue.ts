import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { keepLargerCounts } from '../../models/activity';
import type { Outbox } from '../outbox/outbox';

const daysPerUpload = limits.ActivityUpload.days.maxItems;

/** Queues days together with those still waiting, so that a long time offline is one upload. */
export async function enqueueActivity(outbox: Outbox, days: Schemas['StepCount'][]): Promise<void> {
  const waiting = outbox.store
    .getState()
    .entries.flatMap(({ id, write }) =>
      write.kind === 'uploadActivity' ? [{ id, days: write.days }] : [],
    );
  const merged = keepLargerCounts([...waiting.flatMap(entry => entry.days), ...days]);

  for (let index = 0; index < merged.length; index += daysPerUpload) {
    await outbox.enqueue({
      kind: 'uploadActivity',
      days: merged.slice(index, index + daysPerUpload),
    });
  }
  await Promise.all(waiting.map(entry => outbox.discard(entry.id)));
}
