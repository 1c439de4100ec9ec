import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../../src/api/types';
import { FakeProblem, type FakeRoutes } from '../routeTypes';
import { defineSlice, type FakeResident, type FakeState } from '../state';

type Notice = Schemas['Notice'];

const pageSize = 20;

function createNotice(title: string, publishedAt: string): Notice {
  const text = 'The new 3 km course is open. It has benches and no stairs.';
  return { id: randomUUID(), title, excerpt: text, body: [{ text }], publishedAt, read: false };
}

/** Newest first. Every resident sees all of them. */
export const getNotices = defineSlice<Notice[]>(() => []);
export const getNoticeReads = defineSlice(() => new Set<string>());
export const getPushTokens = defineSlice<Schemas['PushToken'][]>(() => []);

export function publishNotice(
  state: FakeState,
  title: string,
  fields: Partial<Notice> = {},
): Notice {
  const notice = { ...createNotice(title, new Date(state.now()).toISOString()), ...fields };
  getNotices(state).unshift(notice);
  return notice;
}

function listForResident(state: FakeState, resident: FakeResident): Notice[] {
  return getNotices(state).map(notice => ({
    ...notice,
    read: getNoticeReads(resident).has(notice.id),
  }));
}

export const noticeRoutes = {
  listNotices({ state, resident, query }) {
    const notices = listForResident(state, resident);
    const start = Number(query.cursor ?? 0);
    const end = start + pageSize;
    return {
      notices: notices.slice(start, end),
      unreadCount: notices.filter(notice => !notice.read).length,
      nextCursor: end < notices.length ? String(end) : undefined,
    };
  },

  getNotice({ state, resident, id }) {
    const notice = listForResident(state, resident).find(candidate => candidate.id === id);
    if (!notice) {
      throw new FakeProblem(404, 'not_found');
    }
    return notice;
  },

  markNoticeRead({ resident, id }) {
    getNoticeReads(resident).add(id);
  },

  updatePushToken({ resident, body }) {
    getPushTokens(resident).push(body);
  },
} satisfies FakeRoutes;
