import { createObjectStorage } from '../../../dev/standIns/storage';
import type { Device } from '../../native/device';
import { createProgramClock } from '../programClock';
import { createPedometerCounter } from './pedometerCounter';

/** A counter in the background whose sensor reports nothing. */
function createSilentCounter(platform: Device['platform']) {
  const storage = createObjectStorage({});
  const subscribe = () => () => {};
  return createPedometerCounter(
    { platform, pedometer: { subscribe }, isForeground: { get: () => false, subscribe } },
    createProgramClock({ now: () => 0, storage }),
    storage,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a background sample on Android ends while timers are stopped', async () => {
  await expect(createSilentCounter('android').sample()).resolves.toBeUndefined();
});

test('a background sample on iOS waits for a reading until its timeout', async () => {
  const onFinish = jest.fn();
  void createSilentCounter('ios').sample().then(onFinish);
  await jest.advanceTimersByTimeAsync(1999);
  expect(onFinish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFinish).toHaveBeenCalled();
});
