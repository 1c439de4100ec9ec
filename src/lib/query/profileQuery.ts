import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { getProfile } from '../../api/profile';
import { queryRoots } from './roots';

export function createProfileQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryRoots.profile, queryFn: () => getProfile(api) });
}
