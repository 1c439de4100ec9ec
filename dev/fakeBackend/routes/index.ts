import type { FakeRoutes } from '../routeTypes';
import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { eventRoutes } from './events';
import { exchangeRoutes } from './exchanges';
import { healthRecordRoutes } from './healthRecords';
import { homeRoutes } from './home';
import { noticeRoutes } from './notices';
import { pointRoutes } from './points';
import { profileRoutes } from './profile';
import { rankingRoutes } from './ranking';
import { walkRoutes } from './walks';

export const routes: FakeRoutes = {
  ...accountRoutes,
  ...activityRoutes,
  ...exchangeRoutes,
  ...eventRoutes,
  ...healthRecordRoutes,
  ...homeRoutes,
  ...noticeRoutes,
  ...pointRoutes,
  ...profileRoutes,
  ...rankingRoutes,
  ...walkRoutes,
};
