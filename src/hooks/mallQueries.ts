import { useMutation, useQuery } from '@tanstack/react-query';

import { listMalls, setMallMembership } from '../api/walks';
import { queryRoots } from '../lib/query/roots';
import { useFormatter } from './clock';
import { useAccount } from './services';

export function useMallsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryRoots.malls,
    queryFn: () => listMalls(api),
    select: list => list.malls,
  });
}

/** Returns a function that names a mall. It returns undefined for a mall that is no longer listed. */
export function useMallName(): (mallId: string | undefined) => string | undefined {
  const malls = useMallsQuery().data;
  const { localize } = useFormatter();
  return mallId => {
    const mall = malls?.find(({ id }) => id === mallId);
    return mall && localize(mall.name);
  };
}

export function useMallMembershipMutation(mallId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (isJoined: boolean) => setMallMembership(api, mallId, isJoined),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryRoots.malls }),
  });
}
