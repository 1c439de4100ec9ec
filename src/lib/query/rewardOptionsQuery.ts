import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { listRewardOptions } from '../../api/exchanges';
import type { Schemas } from '../../api/types';
import { queryRoots } from './roots';

export function createRewardOptionsQuery(
  api: ApiClient,
  municipality: Schemas['MunicipalityCode'],
) {
  return queryOptions({
    queryKey: [...queryRoots.rewardOptions, municipality],
    queryFn: async () => (await listRewardOptions(api)).options,
  });
}
