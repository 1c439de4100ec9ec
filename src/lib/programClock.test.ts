import { createObjectStorage } from '../../dev/standIns/storage';
import { startTime } from '../../dev/testing/sampleData';
import { msPerDay } from '../models/dates';
import { createProgramClock } from './programClock';

const startMs = Date.parse(startTime);

/** A clock that has heard startTime from the server, on a phone that was errorMs ahead. */
function setUpClock(errorMs = 0) {
  const phone = { timeMs: startMs + errorMs };
  const clock = createProgramClock({ now: () => phone.timeMs, storage: createObjectStorage() });
  clock.synchronize(startTime);
  return { clock, phone };
}

test("it follows the server's time, not the phone's", () => {
  const { clock, phone } = setUpClock(3 * msPerDay);
  phone.timeMs += 1000;
  expect(clock.now()).toBe(startMs + 1000);
});

test("it stays at the server's last time when the phone's clock is set back", () => {
  const { clock, phone } = setUpClock();
  phone.timeMs -= 365 * msPerDay;
  expect(clock.now()).toBe(startMs);
});

test("it keeps running after the phone's clock is set back", () => {
  const { clock, phone } = setUpClock();
  phone.timeMs -= 365 * msPerDay;
  const firstMs = clock.now();
  phone.timeMs += 60_000;
  expect(clock.now() - firstMs).toBe(60_000);
});

test("it is right again once the phone's clock is restored", () => {
  const { clock, phone } = setUpClock();
  phone.timeMs -= 365 * msPerDay;
  clock.now();
  phone.timeMs = startMs + 60_000;
  expect(clock.now()).toBe(startMs + 60_000);
});
