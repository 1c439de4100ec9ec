import type { FakeRoutes } from '../routeTypes';
import { activityRoutes } from './activity';
import { noticeRoutes } from './notices';
import { pointRoutes } from './points';

export const homeRoutes: FakeRoutes = {
  getHome: request => ({
    profile: request.resident.profile,
    points: pointRoutes.getPoints(request),
    notices: noticeRoutes.listNotices(request),
    activity: activityRoutes.listActivity(request),
  }),
};
