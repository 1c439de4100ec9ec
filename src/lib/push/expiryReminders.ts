import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../../api/client';
import { createFormatter } from '../../i18n/format';
import { planExpiryReminders, reminderDayCounts } from '../../models/expiryReminders';
import type { Notifier } from '../../native/notifier';
import { coalesceRuns } from '../coalesce';
import type { PermissionService } from '../permissions';
import type { ProgramClock } from '../programClock';
import { createPointsQuery } from '../query/pointsQuery';
import { createProfileQuery } from '../query/profileQuery';
import { createRewardOptionsQuery } from '../query/rewardOptionsQuery';

interface ExpiryReminderOptions {
  api: ApiClient;
  queryClient: QueryClient;
  notifier: Notifier;
  permissions: PermissionService;
  clock: ProgramClock;
  i18n: I18n;
}

const formatReminderId = (daysLeft: number) => `expiry-${daysLeft}`;

/** Keeps the phone's scheduled reminders in line with the cached balance. */
export function createExpiryReminders(options: ExpiryReminderOptions) {
  const { api, queryClient, notifier, permissions, clock, i18n } = options;
  const t = i18n.getFixedT(null, 'notices');
  const pointsQuery = createPointsQuery(api);
  let isStopped = false;

  async function replaceReminders() {
    const summary = queryClient.getQueryData(pointsQuery.queryKey);
    if (!summary) {
      return;
    }
    const { municipality } = await queryClient.ensureQueryData(createProfileQuery(api));
    const rewardOptions = await queryClient.ensureQueryData(
      createRewardOptionsQuery(api, municipality),
    );
    if (isStopped) {
      return;
    }
    // Cancelling also removes a reminder that is showing, so it is not done before every schedule.
    if (!rewardOptions.some(option => option.pointsPerUnit <= summary.balance)) {
      await Promise.all(reminderDayCounts.map(formatReminderId).map(id => notifier.cancel(id)));
      return;
    }
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    const { formatDate } = createFormatter(i18n.language, utcOffsetMinutes);
    const reminders = planExpiryReminders(summary.expiresOn, clock.now(), utcOffsetMinutes);
    for (const { daysLeft, delayMs } of reminders) {
      await notifier.schedule(
        {
          id: formatReminderId(daysLeft),
          title: t('expiry.title', { daysLeft }),
          body: t('expiry.body', { date: formatDate(summary.expiresOn, 'dayMonth') }),
          target: { name: 'Exchange' },
          channel: { id: 'points', name: t('pointsChannel') },
        },
        delayMs,
      );
    }
  }

  // After a failure the next fetch of the balance tries again.
  const reschedule = coalesceRuns(() => replaceReminders().catch(() => {}));

  return {
    /** Fetches the balance first, for when no screen does. */
    async refresh() {
      await queryClient.fetchQuery(pointsQuery);
      await reschedule();
    },
    start(): () => void {
      const observer = new QueryObserver(queryClient, {
        ...pointsQuery,
        enabled: false,
        notifyOnChangeProps: ['dataUpdatedAt'],
      });
      const subscriptions = [
        observer.subscribe(reschedule),
        // iOS refuses to schedule before notifications are allowed.
        permissions.store.subscribe((current, previous) => {
          if (current.notifications !== previous.notifications) {
            void reschedule();
          }
        }),
      ];
      i18n.on('languageChanged', reschedule);
      return () => {
        isStopped = true;
        i18n.off('languageChanged', reschedule);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
