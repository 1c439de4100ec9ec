import type { FakeRoutes } from '../routeTypes';
import { activityRoutes } from './activity';
import { noticeRoutes } from './notices';
import { pointRoutes } from './points';
import { profileRoutes } from './profile';

export const routes: FakeRoutes = {
  ...activityRoutes,
  ...noticeRoutes,
  ...pointRoutes,
  ...profileRoutes,
};
