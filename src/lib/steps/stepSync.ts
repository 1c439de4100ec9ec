import type { Schemas } from '../../api/types';
import { keepLargerCounts } from '../../models/activity';
import {
  addDays,
  getDayStartMs,
  getEarlierDate,
  getLaterDate,
  listDates,
  msPerDay,
} from '../../models/dates';
import type { HealthStore } from '../../native/healthStore';
import type { KeyValueStorage } from '../../native/storage';
import { createStoredValue } from '../../stores/storedValue';
import { coalesceRuns } from '../coalesce';
import type { Outbox } from '../outbox/outbox';
import { isAllowed, type PermissionService } from '../permissions';
import type { ProgramClock } from '../programClock';
import { enqueueActivity } from './activityQueue';
import type { PedometerCounter } from './pedometerCounter';

type StepCount = Schemas['StepCount'];

const usualDayCount = 7;
const maxDayCount = 30;
// The server refuses a day above either limit. Capping keeps the day's points.
const maxStepsPerDay = 100_000;
const maxDistancePerDayM = 200_000;

interface StepLog {
  /** The largest count of each recent date that was put in the outbox. */
  queuedCounts: StepCount[];
  /** The newest date on which a complete read of the health store found steps. */
  lastHealthDate?: string;
  /** True when the last complete read found no steps in the usual window. */
  isHealthStoreEmpty: boolean;
  /** The profile's stepResendRequestedAt when queuedCounts were last sent again. */
  handledResendRequestedAt?: string;
}

interface StepSyncOptions {
  healthStore: HealthStore;
  pedometerCounter: PedometerCounter;
  permissions: PermissionService;
  clock: ProgramClock;
  storage: KeyValueStorage;
  outbox: Outbox;
  getProfile(): Promise<Schemas['Profile']>;
}

export function createStepSync(options: StepSyncOptions) {
  const { healthStore, pedometerCounter, permissions, clock, storage, outbox } = options;
  const log = createStoredValue<StepLog>(storage, 'step-log', {
    queuedCounts: [],
    isHealthStoreEmpty: false,
  });

  /** Resolves to undefined when the read fails: a failed read is not a zero. */
  async function readHealthCount(date: string): Promise<StepCount | undefined> {
    const startMs = getDayStartMs(date, clock.getUtcOffsetMinutes());
    const totals = await healthStore.readTotals(startMs, startMs + msPerDay).catch(() => undefined);
    return (
      totals && {
        date,
        steps: Math.round(totals.steps),
        distanceM: Math.round(totals.distanceM),
        source: 'health',
      }
    );
  }

  function chooseCount(
    date: string,
    healthCount: StepCount | undefined,
    isSensorOnly: boolean,
  ): StepCount {
    // An estimate could count again the steps that the health store has on a neighboring date.
    const includesEstimate = isSensorOnly && !healthCount?.steps;
    const sensorCount = pedometerCounter.getCount(date, { includesEstimate });
    const count = healthCount && healthCount.steps >= sensorCount.steps ? healthCount : sensorCount;
    const distanceM = count.distanceM && Math.min(count.distanceM, maxDistancePerDayM);
    return { ...count, steps: Math.min(count.steps, maxStepsPerDay), distanceM };
  }

  async function queueIncreases(counts: StepCount[], firstDate: string) {
    const queued = log.getState().queuedCounts.filter(count => count.date >= firstDate);
    const increases = counts.filter(
      count => count.steps > (queued.find(({ date }) => date === count.date)?.steps ?? 0),
    );
    if (increases.length > 0) {
      // The outbox is written first: after a crash in between, the days are only queued again.
      await enqueueActivity(outbox, increases);
      await log.update({ queuedCounts: keepLargerCounts([...queued, ...increases]) });
    }
  }

  /** A server that was restored from a backup lacks counts that it once acknowledged. */
  async function resendIfRequested(requestedAt: string | undefined) {
    const { queuedCounts, handledResendRequestedAt } = log.getState();
    if (requestedAt && requestedAt !== handledResendRequestedAt) {
      await enqueueActivity(outbox, queuedCounts);
      await log.update({ handledResendRequestedAt: requestedAt });
    }
  }

  /** Returns undefined unless every date was read. */
  function summarizeHealthCounts(counts: (StepCount | undefined)[], usualFirstDate: string) {
    if (counts.length === 0 || !counts.every(Boolean)) {
      return undefined;
    }
    const lastHealthDate =
      counts.filter(count => count?.steps).at(-1)?.date ?? log.getState().lastHealthDate;
    return { lastHealthDate, isHealthStoreEmpty: (lastHealthDate ?? '') < usualFirstDate };
  }

  async function readAndQueue() {
    await permissions.refresh();
    const { health, motion } = permissions.store.getState();
    if (isAllowed(motion)) {
      await pedometerCounter.sample();
    }
    const { registeredOn, stepResendRequestedAt } = await options.getProfile();
    await resendIfRequested(stepResendRequestedAt);
    const firstAcceptedDate = addDays(registeredOn, 1 - usualDayCount);
    const today = clock.getToday();
    const usualFirstDate = addDays(today, 1 - usualDayCount);
    const firstDate = getLaterDate(addDays(today, 1 - maxDayCount), firstAcceptedDate);
    const firstUnsyncedDate = getEarlierDate(
      log.getState().lastHealthDate ?? firstDate,
      usualFirstDate,
    );
    const dates = listDates(getLaterDate(firstUnsyncedDate, firstDate), today);

    const healthCounts = isAllowed(health) ? await Promise.all(dates.map(readHealthCount)) : [];
    const coverage = summarizeHealthCounts(healthCounts, usualFirstDate);
    const isSensorOnly = isAllowed(health)
      ? coverage?.isHealthStoreEmpty === true
      : health !== undefined;
    await queueIncreases(
      dates.map((date, index) => chooseCount(date, healthCounts[index], isSensorOnly)),
      firstDate,
    );
    if (coverage) {
      await log.update(coverage);
    }
  }

  return {
    log,
    /** Reads recent steps and puts each day that grew in the outbox. */
    sync: coalesceRuns(readAndQueue),
    /** Forgets days that a wrong phone clock dated too early to store, so that a later sync sends them. */
    async requeueFutureDays({ rejected }: Schemas['ActivityUploadResult']) {
      const dates = rejected.filter(day => day.error.code === 'in_future').map(day => day.date);
      if (dates.length > 0) {
        await log.update({
          queuedCounts: log.getState().queuedCounts.filter(count => !dates.includes(count.date)),
        });
      }
    },
  };
}
