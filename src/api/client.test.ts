import { EventEmitter, once } from 'node:events';

import { createRegistration } from '../../dev/testing/sampleData';
import { createTestPhone } from '../../dev/testing/testPhone';
import { msPerDay } from '../models/dates';
import { getProgram, register } from './profile';

afterEach(() => jest.useRealTimers());

test('a request times out after 15 seconds', async () => {
  const { backend, services } = await createTestPhone();
  const requests = new EventEmitter();
  backend.intercept(() => requests.emit('received'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const onError = jest.fn();
  const request = getProgram(services.publicApi).catch(onError);
  await once(requests, 'received');

  await jest.advanceTimersByTimeAsync(14_900);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  await request;

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'no_response' }));
});

test('a 422 response carries its field errors', async () => {
  const { services } = await createTestPhone();
  const request = register(services.publicApi, { ...createRegistration(), heightCm: 20 }, 'key');
  await expect(request).rejects.toMatchObject({
    code: 'invalid_input',
    fieldErrors: [{ field: 'heightCm' }],
  });
});

test('a Wi-Fi sign-in page is not taken for an answer', async () => {
  const { backend, services } = await createTestPhone();
  backend.intercept((_request, response) => {
    response.removeHeader('X-Server-Time');
    response.end('<html>Sign in</html>');
  });
  await expect(getProgram(services.publicApi)).rejects.toMatchObject({ code: 'no_response' });
});

test('a response that waited for a suspended app does not set the clock back', async () => {
  const { backend, services } = await createTestPhone();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  backend.intercept((_request, _response, respond) => {
    jest.setSystemTime(Date.now() + msPerDay);
    void respond();
  });
  await getProgram(services.publicApi);
  expect(services.clock.getToday()).toBe('2027-01-16');
});
