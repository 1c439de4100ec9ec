import { useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { getProgram, register } from '../api/profile';
import type { Schemas } from '../api/types';
import { createProfileQuery } from '../lib/query/profileQuery';
import { queryRoots } from '../lib/query/roots';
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
  const { publicApi, session } = useServices();
  return useMutation({
    mutationFn: (registration: Schemas['Registration']) =>
      session.signIn('registration', idempotencyKey =>
        register(publicApi, registration, idempotencyKey),
      ),
  });
}
