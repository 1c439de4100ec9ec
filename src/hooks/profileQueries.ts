import { useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { getProgram } from '../api/profile';
import type { Schemas } from '../api/types';
import { createProfileQuery } from '../lib/query/profileQuery';
import { queryRoots } from '../lib/query/roots';
import { registerAccount } from '../lib/session/registration';
import { useAccount, useServices } from './services';

export function useProgramQuery() {
  const { publicApi } = useServices();
  return useQuery({ queryKey: queryRoots.program, queryFn: () => getProgram(publicApi) });
}

export function useProfileQuery() {
  return useQuery(createProfileQuery(useAccount().api));
}

/** The signed-in screens mount only once the profile is cached, so this never suspends. */
export function useProfile(): Schemas['Profile'] {
  return useSuspenseQuery({ ...createProfileQuery(useAccount().api), refetchOnMount: false }).data;
}

export function useRegisterMutation() {
  const services = useServices();
  return useMutation({
    mutationFn: (registration: Schemas['Registration']) => registerAccount(services, registration),
  });
}
