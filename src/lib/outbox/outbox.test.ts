import type { ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { createObjectStorage } from '../../../dev/standIns/storage';
import { createOutbox } from './outbox';
import type { OutboxWrite } from './writes';

function createWrite(steps: number): OutboxWrite {
  return { kind: 'uploadActivity', days: [{ date: '2027-01-15', steps, source: 'health' }] };
}

function setUpOutbox(storage = createObjectStorage()) {
  const send = jest.fn().mockResolvedValue({});
  const outbox = createOutbox({ api: { send } as ApiClient, storage, onSent: async () => {} });
  const listSentSteps = () => send.mock.calls.map(([, , request]) => request.data.days[0].steps);
  return { outbox, send, storage, listSentSteps };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a write survives process death and keeps its order', async () => {
  const before = setUpOutbox();
  before.send.mockRejectedValue(new ApiError('offline'));
  for (let steps = 1; steps <= 11; steps += 1) {
    await before.outbox.enqueue(createWrite(steps));
  }
  before.outbox.stop();

  const after = setUpOutbox(before.storage);
  await after.outbox.load();
  await after.outbox.flush();

  expect(after.listSentSteps()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('enqueue rejects when the write cannot be stored', async () => {
  const { outbox } = setUpOutbox({
    ...createObjectStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  });
  await expect(outbox.enqueue(createWrite(1))).rejects.toThrow('disk full');
});

test('a failed write is retried without another trigger', async () => {
  const { outbox, send } = setUpOutbox();
  send.mockRejectedValueOnce(new ApiError('unavailable'));
  await outbox.enqueue(createWrite(1));
  await jest.advanceTimersByTimeAsync(2000);
  expect(outbox.store.getState().entries).toEqual([]);
});

test('a retry waits for Retry-After', async () => {
  const { outbox, send } = setUpOutbox();
  const problem = {
    title: '',
    status: 429,
    code: 'rate_limited',
    detail: '',
    retryAfterSeconds: 60,
  } as const;
  send.mockRejectedValue(new ApiError('rate_limited', problem));
  await outbox.enqueue(createWrite(1));
  await jest.advanceTimersByTimeAsync(59_000);
  expect(send).toHaveBeenCalledTimes(1);
});

test('a later write does not overtake a failing write of the same record', async () => {
  const { outbox, send, listSentSteps } = setUpOutbox();
  send.mockRejectedValue(new ApiError('internal'));
  await outbox.enqueue(createWrite(1));
  await outbox.enqueue(createWrite(2));
  await outbox.flush();
  expect(listSentSteps()).not.toContain(2);
});

test('a refused write is kept for the resident and blocks nothing', async () => {
  const { outbox, send } = setUpOutbox();
  send.mockRejectedValueOnce(new ApiError('invalid_input'));
  await outbox.enqueue(createWrite(1));
  await outbox.enqueue(createWrite(2));
  await outbox.flush();
  expect(outbox.store.getState().entries).toMatchObject([
    { write: createWrite(1), rejection: { code: 'invalid_input' } },
  ]);
});

test('a walk that is too large for a slow connection does not hold back steps', async () => {
  const { outbox, send } = setUpOutbox();
  send.mockImplementation(async (_method, path) => {
    if (path === '/walks') {
      throw new ApiError('no_response');
    }
  });
  await outbox.enqueue({ kind: 'createWalk', walk: { id: 'long-walk' } as Schemas['Walk'] });
  await outbox.enqueue(createWrite(1));
  await outbox.flush();
  expect(outbox.store.getState().entries).toMatchObject([{ write: { kind: 'createWalk' } }]);
});
