import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../../api/client';
import { listExchanges } from '../../api/exchanges';
import { updatePushToken } from '../../api/notices';
import { getProfile } from '../../api/profile';
import type { Schemas } from '../../api/types';
import type { Device } from '../../native/device';
import type { KeyValueStorage } from '../../native/storage';
import { exchangesSettledKey } from '../exchangeRequest';
import type { PermissionService } from '../permissions';
import type { ProgramClock } from '../programClock';
import { createNoticeListQuery, updateOfflineNotices } from '../query/noticeQueries';
import { createProfileQuery } from '../query/profileQuery';
import { createAnnouncer } from './announcer';
import { createExpiryReminders } from './expiryReminders';
import { createRefetchGate } from './refetchGate';
import { staleQueriesByMessage } from './staleQueries';

const sentTokenKey = 'sent-push-token';

interface PushOptions {
  api: ApiClient;
  sessionToken: string;
  device: Device;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  permissions: PermissionService;
  clock: ProgramClock;
  i18n: I18n;
}

/** Turns one account's live messages into refetches and notifications. */
export function createPush({ sessionToken, device, ...options }: PushOptions) {
  const { api, queryClient, storage } = options;
  const { notifier } = device;
  const gateway = device.createPushGateway(device, sessionToken);
  const announcer = createAnnouncer({ ...options, notifier });
  const expiryReminders = createExpiryReminders({ ...options, notifier });
  const refetchTimers = new Set<ReturnType<typeof setTimeout>>();
  const refetchGate = createRefetchGate(queryClient, device.isForeground);

  async function sendPushToken() {
    const token = await gateway.register();
    if (token !== (await storage.getItem(sentTokenKey))) {
      await updatePushToken(api, { token, platform: device.platform });
      await storage.setItem(sentTokenKey, token);
    }
  }

  async function catchUpNotices() {
    const { pages } = await queryClient.fetchInfiniteQuery(createNoticeListQuery(api));
    const notices = pages.flatMap(page => page.notices);
    await Promise.all([
      announcer.announceNotices(notices),
      updateOfflineNotices(api, queryClient, notices),
    ]);
  }

  async function catchUpExchanges() {
    if (await storage.getItem(exchangesSettledKey)) {
      return;
    }
    const { exchanges } = await listExchanges(api);
    await announcer.announceExchanges(exchanges);
    if (exchanges.every(({ status }) => status !== 'requested')) {
      await storage.setItem(exchangesSettledKey, 'true');
    }
  }

  /** Does what the messages of a time without a socket would have done. It never rejects: the next run tries again. */
  async function catchUp(): Promise<void> {
    await Promise.allSettled([
      catchUpNotices(),
      catchUpExchanges(),
      expiryReminders.refresh(),
      // The profile can ask for steps to be sent again, also on a phone whose app is never opened.
      queryClient.fetchQuery(createProfileQuery(api)),
      sendPushToken(),
    ]);
  }

  async function refetch({ type }: Schemas['LiveMessage']) {
    // A message type from a newer server has no entry.
    for (const queryKey of staleQueriesByMessage[type] ?? []) {
      void queryClient.invalidateQueries({ queryKey });
    }
    if (type === 'ready') {
      refetchGate.open();
      await catchUp();
    } else if (type === 'notice_published') {
      await catchUpNotices();
    } else if (type === 'session_revoked') {
      // The 401 that follows signs the app out, as it does for any request.
      await getProfile(api);
    }
  }

  function handleMessage(message: Schemas['LiveMessage']) {
    void Promise.allSettled([announcer.announceMessage(message)]);
    const timer = setTimeout(
      () => {
        refetchTimers.delete(timer);
        void Promise.allSettled([refetch(message)]);
      },
      Math.random() * (message.refetchWindowMs ?? 0),
    );
    refetchTimers.add(timer);
  }

  return {
    catchUp,
    load: announcer.load,
    onOpen: gateway.onOpen,
    /** The returned function also removes the account's notifications from the phone. */
    start(): () => void {
      const subscriptions = [
        refetchGate.start(),
        gateway.onMessage(handleMessage),
        expiryReminders.start(),
      ];
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        refetchTimers.forEach(clearTimeout);
        announcer.stop();
        // Neither stored fact holds if the account is used on another phone and then comes back.
        void Promise.allSettled([
          notifier.cancelAll(),
          storage.removeMany([sentTokenKey, exchangesSettledKey]),
        ]);
      };
    },
  };
}
