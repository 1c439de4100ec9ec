import type { Schemas } from '../api/types';

/** Joins the loaded pages, and applies the readings that the server does not have yet. */
export function mergeNoticePages(pages: Schemas['NoticePage'][], unsentReadIds: string[]) {
  const fetched = pages.flatMap(page => page.notices);
  const isNewlyRead = ({ id, read }: Schemas['NoticeSummary']) =>
    !read && unsentReadIds.includes(id);
  return {
    notices: fetched.map(notice => (isNewlyRead(notice) ? { ...notice, read: true } : notice)),
    unreadCount: Math.max((pages[0]?.unreadCount ?? 0) - fetched.filter(isNewlyRead).length, 0),
  };
}
