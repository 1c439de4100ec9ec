import type { FakeRoutes } from '../routeTypes';
import { activityRoutes } from './activity';
import { noticeRoutes } from './notices';
import { pointRoutes } from './points';
import { profileRoutes } from './profile';
import { walkRoutes } from './walks';

export const routes: FakeRoutes = {
  ...activityRoutes,
  ...noticeRoutes,
  ...pointRoutes,
  ...profileRoutes,
  ...walkRoutes,
};
