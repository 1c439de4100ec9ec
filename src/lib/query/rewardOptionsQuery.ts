import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { listRewardOptions } from '../../api/exchanges';
import { queryRoots } from './roots';

export function createRewardOptionsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryRoots.rewardOptions,
    queryFn: async () => (await listRewardOptions(api)).options,
  });
}
