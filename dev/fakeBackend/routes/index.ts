import type { FakeRoutes } from '../routeTypes';
import { activityRoutes } from './activity';
import { pointRoutes } from './points';
import { profileRoutes } from './profile';

export const routes: FakeRoutes = {
  ...activityRoutes,
  ...pointRoutes,
  ...profileRoutes,
};
