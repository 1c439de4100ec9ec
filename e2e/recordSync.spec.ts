// Interleaves writes, airplane mode, network faults and process death at random,
// then compares the Go server's tables with what the resident last did.
import { randomUUID } from 'node:crypto';

import { createUniformGenerator } from '../dev/random';
import type { HealthRecord, HealthRecordWrite } from '../src/models/records/healthRecord';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';
import { waitUntilSent } from './support/records';

const seeds = [1, 2, 3];
const stepCount = 80;

interface SentRequest {
  method: string;
  path: string;
  body: unknown;
}

/** Drops a quarter of the write requests, and the responses to another quarter. */
async function injectNetworkFaults({ page }: PreviewApp, drawUniform: () => number) {
  const network = { isFaulty: true, lostResponseCount: 0, requests: [] as SentRequest[] };
  await page.route('**/health-records{,/*}', async route => {
    const request = route.request();
    const path = new URL(request.url()).pathname;
    network.requests.push({
      method: request.method(),
      path,
      body: request.postDataJSON() ?? undefined,
    });
    const roll = network.isFaulty ? drawUniform() : 1;
    if (roll < 0.25) {
      await route.fetch();
      network.lostResponseCount += 1;
    }
    await (roll < 0.5 ? route.abort() : route.continue());
  });
  return network;
}

function drawWrite(records: HealthRecord[], drawUniform: () => number): HealthRecordWrite {
  const drawInteger = (count: number) => Math.floor(drawUniform() * count);
  const fields = { date: `2027-01-1${drawInteger(6)}`, weightKg: 50 + drawInteger(300) / 10 };
  // Favors the newest records, whose earlier writes may still be waiting.
  const existing = records.at(-1 - drawInteger(3));
  const roll = drawUniform();
  if (!existing || roll < 0.4) {
    return { kind: 'createHealthRecord', record: { ...fields, id: randomUUID(), revision: 1 } };
  }
  return roll < 0.8
    ? {
        kind: 'updateHealthRecord',
        record: { ...existing, ...fields, revision: existing.revision + 1 },
      }
    : { kind: 'deleteHealthRecord', record: existing };
}

function enqueueWrite({ page }: PreviewApp, write: HealthRecordWrite) {
  return page.evaluate(
    item => window.preview.services.session.getAccount()?.outbox.enqueue(item),
    write,
  );
}

/** Retries now instead of after the backoff. */
function flushOutbox({ page }: PreviewApp) {
  return page.evaluate(() => window.preview.services.session.getAccount()?.outbox.flush());
}

for (const seed of seeds) {
  test(`the server ends with every write exactly once (seed ${seed})`, async ({ app, server }) => {
    const drawUniform = createUniformGenerator(seed);
    const { token } = await app.installRegistered();
    const network = await injectNetworkFaults(app, createUniformGenerator(seed + seeds.length));
    const expectedById = new Map<string, HealthRecord>();

    for (let step = 0; step < stepCount; step += 1) {
      const roll = drawUniform();
      if (roll < 0.6) {
        const write = drawWrite([...expectedById.values()], drawUniform);
        await enqueueWrite(app, write);
        if (write.kind === 'deleteHealthRecord') {
          expectedById.delete(write.record.id);
        } else {
          expectedById.set(write.record.id, write.record);
        }
      } else if (roll < 0.75) {
        await app.setPhone({ isOnline: drawUniform() < 0.6 });
      } else if (roll < 0.9) {
        await flushOutbox(app);
      } else {
        await app.restart();
        await app.page.getByRole('tablist').waitFor();
      }
    }
    network.isFaulty = false;
    await app.setPhone({ isOnline: true });
    await flushOutbox(app);
    await waitUntilSent(app);

    const listStored = async () =>
      new Set(
        await server.query(
          'SELECT id, revision::integer, date::text, weight_kg AS "weightKg" FROM health_records',
        ),
      );
    expect(network.lostResponseCount).toBeGreaterThan(0);
    expect(await listStored()).toEqual(new Set(expectedById.values()));

    // Every request arrives once more, late and in reverse order.
    for (const { method, path, body } of network.requests.reverse()) {
      await server.send(method, path, { token, body });
    }
    expect(await listStored()).toEqual(new Set(expectedById.values()));
  });
}
