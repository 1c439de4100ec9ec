import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { Device } from '../native/device';
import { createExchangeRequest } from './exchangeRequest';
import { handleSentHealthRecord, isHealthRecordWrite } from './healthRecords';
import { createOutbox } from './outbox/outbox';
import { planWrite, type OutboxWrite } from './outbox/writes';
import { isAllowed, type PermissionService } from './permissions';
import type { ProgramClock } from './programClock';
import { createPush } from './push/push';
import { removeEndedWeeks } from './query/activityQuery';
import { createQueryClient } from './query/client';
import { dropLaterPages } from './query/paging';
import { createQueryPersistence } from './query/persistence';
import { createProfileQuery } from './query/profileQuery';
import { createProfileStorage } from './scopedStorage';
import { startAutoSync } from './steps/autoSync';
import { createPedometerCounter } from './steps/pedometerCounter';
import { createStepSync } from './steps/stepSync';
import { startBackgroundWalking } from './walks/background';
import { applySentWalkWrite } from './walks/historyCache';
import { createWalkRecorder } from './walks/recorder';
import { createWalkSensors } from './walks/sensors';

export interface AccountOptions {
  profileId: string;
  /** Signed in as profileId for its whole life. */
  api: ApiClient;
  sessionToken: string;
  device: Device;
  clock: ProgramClock;
  permissions: PermissionService;
  i18n: I18n;
  resolvePendingDeletion(): Promise<void>;
}

export type Account = ReturnType<typeof createAccount>;

/** The services of one signed-in resident. Nothing in them is shared with another account. */
export function createAccount(options: AccountOptions) {
  const { profileId, api, device, clock, permissions, i18n } = options;
  const storage = createProfileStorage(device.storage, profileId);
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence(queryClient, storage);
  const getProfile = () => queryClient.ensureQueryData(createProfileQuery(api));
  const outbox = createOutbox({ api, storage, onSent: handleSentWrite });
  const exchangeRequest = createExchangeRequest(api, storage, queryClient);
  const pedometerCounter = createPedometerCounter(device, clock, storage);
  const stepSync = createStepSync({
    healthStore: device.healthStore,
    pedometerCounter,
    permissions,
    clock,
    storage,
    outbox,
    getProfile,
  });
  const push = createPush({ ...options, storage, queryClient });
  const walkRecorder = createWalkRecorder({
    storage,
    sensors: createWalkSensors(device, () => isAllowed(permissions.store.getState().motion)),
    now: clock.now,
    saveWalk: walk => outbox.enqueue({ kind: 'createWalk', walk }),
  });
  let stopFunctions: (() => void)[] = [];

  async function handleSentWrite(write: OutboxWrite, response: unknown): Promise<void> {
    applySentWalkWrite(queryClient, write);
    if (isHealthRecordWrite(write)) {
      await handleSentHealthRecord(queryClient, outbox, write);
    }
    if (write.kind === 'uploadActivity') {
      await stepSync.requeueFutureDays(response as Schemas['ActivityUploadResult']);
    }
    await Promise.all(
      planWrite(write).staleQueries.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    );
  }

  /** Reads recent steps and sends everything that waits. It never rejects: the next run tries again. */
  async function synchronize(): Promise<void> {
    await Promise.allSettled([
      stepSync.sync(),
      exchangeRequest.deliverPending(),
      options.resolvePendingDeletion(),
    ]);
    await outbox.flush();
  }

  return {
    profileId,
    api,
    storage,
    queryClient,
    outbox,
    exchangeRequest,
    pedometerCounter,
    stepSync,
    walkRecorder,
    push,
    synchronize,

    async load() {
      await Promise.all([
        queryPersistence.restore(),
        outbox.load(),
        pedometerCounter.tally.load(),
        stepSync.log.load(),
        walkRecorder.load(),
        push.load(),
      ]);
      removeEndedWeeks(queryClient, clock.getToday());
      dropLaterPages(queryClient);
    },
    start() {
      stopFunctions = [
        outbox.stop,
        startBackgroundWalking({ recorder: walkRecorder, device, permissions, i18n }),
        push.start(),
        queryPersistence.startSaving(),
        startAutoSync({ device, permissions, pedometerCounter, synchronize }),
      ];
    },
    stop() {
      stopFunctions.forEach(stop => stop());
    },
  };
}
