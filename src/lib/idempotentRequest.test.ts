import { createObjectStorage } from '../../dev/standIns/storage';
import { ApiError, type ApiErrorCode } from '../api/errors';
import { createIdempotentRequest } from './idempotentRequest';

/** Returns a request whose first submission, of "first", has failed with code. */
async function setUpFailedRequest(code: ApiErrorCode) {
  const send = jest.fn(async (request: string, _idempotencyKey: string) => `result of ${request}`);
  send.mockRejectedValueOnce(new ApiError(code));
  const request = createIdempotentRequest(createObjectStorage(), 'pending', send);
  await request.submit('first').catch(() => {});
  return { request, send };
}

test('a request without an answer is replayed with its key before any other', async () => {
  const { request, send } = await setUpFailedRequest('no_response');
  expect(await request.submit('second')).toBe('result of first');
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0]);
});

test.each(['offline', 'not_enough_points'] as const)(
  'a request that failed with %s is not replayed',
  async code => {
    const { request } = await setUpFailedRequest(code);
    expect(await request.submit('second')).toBe('result of second');
  },
);

test('a double tap sends one request', async () => {
  const send = jest.fn().mockResolvedValue('result');
  const request = createIdempotentRequest(createObjectStorage(), 'pending', send);
  await Promise.all([request.submit('first'), request.submit('first')]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('a slow replay does not erase the key of the next submission', async () => {
  const { request, send } = await setUpFailedRequest('no_response');
  send.mockImplementation(async body => {
    if (body === 'first' && send.mock.calls.length === 2) {
      await new Promise(resolve => setImmediate(resolve));
    }
    throw new ApiError(body === 'first' ? 'not_enough_points' : 'no_response');
  });
  await Promise.allSettled([request.resolvePending(), request.submit('second')]);

  send.mockResolvedValue('result of second');
  expect(await request.resolvePending()).toBe('result of second');
});
