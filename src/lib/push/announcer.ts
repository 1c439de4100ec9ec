import type { i18n as I18n } from 'i18next';

import type { Schemas } from '../../api/types';
import type { LocalNotification, Notifier } from '../../native/notifier';
import type { KeyValueStorage } from '../../native/storage';
import { createStoredValue } from '../../stores/storedValue';
import type { ProgramClock } from '../programClock';

// After a long absence the list shows the rest.
const maxNotificationsAtOnce = 3;
// More than a page of notices and a page of exchanges together.
const maxRememberedIds = 200;

interface AnnouncerOptions {
  notifier: Notifier;
  storage: KeyValueStorage;
  clock: ProgramClock;
  i18n: I18n;
}

/** Shows one notification for each notice and each exchange decision, however often it is reported. */
export function createAnnouncer({ notifier, storage, clock, i18n }: AnnouncerOptions) {
  const t = i18n.getFixedT(null, 'notices');
  const log = createStoredValue(storage, 'announcements', {
    /** When the account was first opened on this phone. Nothing older is announced. */
    sinceMs: clock.now(),
    announcedIds: [] as string[],
  });
  let isStopped = false;
  const isRecent = (time: string | undefined) => Date.parse(time ?? '') > log.getState().sinceMs;

  /** candidates are newest first. */
  async function showOnce(candidates: LocalNotification[]) {
    const { announcedIds } = log.getState();
    const unannounced = candidates.filter(({ id }) => !announcedIds.includes(id));
    if (isStopped || unannounced.length === 0) {
      return;
    }
    const ids = [...unannounced.map(({ id }) => id), ...announcedIds];
    await log.update({ announcedIds: ids.slice(0, maxRememberedIds) });
    for (const notification of unannounced.slice(0, maxNotificationsAtOnce).reverse()) {
      await notifier.show(notification);
    }
  }

  function describeNotice(noticeId: string, text: Schemas['NotificationText']): LocalNotification {
    return {
      ...text,
      id: noticeId,
      target: { name: 'Notice', params: { noticeId } },
      channel: { id: 'notices', name: t('title') },
    };
  }

  // A lock screen shows this text, so it never has the gift code.
  function describeExchange(
    exchangeId: string,
    status: 'fulfilled' | 'rejected',
  ): LocalNotification {
    return {
      id: exchangeId,
      title: t(`exchange.${status}.title`),
      body: t(`exchange.${status}.body`),
      target: { name: 'ExchangeDetail', params: { exchangeId } },
      channel: { id: 'points', name: t('pointsChannel') },
    };
  }

  return {
    async load() {
      await log.load();
      await log.update({});
    },

    /** A response that arrives after sign-out must neither show nor store anything. */
    stop() {
      isStopped = true;
    },

    async announceMessage({ type, id, notification }: Schemas['LiveMessage']) {
      if (id && notification) {
        await showOnce([describeNotice(id, notification)]);
      } else if (id && (type === 'exchange_fulfilled' || type === 'exchange_rejected')) {
        await showOnce([
          describeExchange(id, type === 'exchange_fulfilled' ? 'fulfilled' : 'rejected'),
        ]);
      }
    },

    announceNotices: (notices: Schemas['NoticeSummary'][]) =>
      showOnce(
        notices
          .filter(notice => !notice.read && isRecent(notice.publishedAt))
          .map(({ id, title, excerpt }) => describeNotice(id, { title, body: excerpt })),
      ),

    announceExchanges: (exchanges: Schemas['Exchange'][]) =>
      showOnce(
        exchanges.flatMap(({ id, status, resolvedAt }) =>
          (status === 'fulfilled' || status === 'rejected') && isRecent(resolvedAt)
            ? [describeExchange(id, status)]
            : [],
        ),
      ),
  };
}
