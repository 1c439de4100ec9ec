import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { getPoints } from '../../api/points';
import { queryRoots } from './roots';

export function createPointsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...queryRoots.points, 'summary'],
    queryFn: () => getPoints(api),
  });
}
