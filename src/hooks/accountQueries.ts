import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountSummary, issueRecoveryCode, issueTransferCode } from '../api/account';
import type { ApiClient } from '../api/client';
import { updateProfile } from '../api/profile';
import type { Schemas } from '../api/types';
import { queryRoots } from '../lib/query/roots';
import { useProfile, useProgramQuery } from './profileQueries';
import { useAccount } from './services';

const accountKeys = {
  summary: [...queryRoots.account, 'summary'] as const,
  transferCode: [...queryRoots.account, 'transferCode'] as const,
  isSuggestionClosed: [...queryRoots.account, 'isSuggestionClosed'] as const,
};

const suggestionStorageKey = 'recovery-suggestion-closed';

function createSummaryQuery(api: ApiClient) {
  return queryOptions({ queryKey: accountKeys.summary, queryFn: () => getAccountSummary(api) });
}

export function useAccountSummaryQuery() {
  return useQuery({ ...createSummaryQuery(useAccount().api), staleTime: 0 });
}

/** The resident's municipality with its districts, terms and contact details. */
export function useOwnMunicipality() {
  const query = useProgramQuery();
  const { municipality: code } = useProfile();
  return { query, municipality: query.data?.municipalities.find(other => other.code === code) };
}

export function useUpdateProfileMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (fields: Schemas['ProfileFields']) => updateProfile(api, fields),
    onSuccess(profile) {
      queryClient.setQueryData(queryRoots.profile, profile);
      void queryClient.invalidateQueries({ queryKey: queryRoots.ranking });
    },
  });
}

/** The code stays in memory, so that the resident can leave its screen and come back. */
export function useTransferCode() {
  const { api, queryClient, synchronize } = useAccount();
  const { data: transferCode } = useQuery<Schemas['TransferCode'] | null>({
    queryKey: accountKeys.transferCode,
    queryFn: skipToken,
    meta: { persist: false },
  });
  const issue = useMutation({
    async mutationFn() {
      await synchronize();
      // Even a request whose response is lost cancels the previous code.
      queryClient.setQueryData(accountKeys.transferCode, null);
      queryClient.setQueryData(accountKeys.transferCode, await issueTransferCode(api));
    },
  });
  return { transferCode, issue };
}

export function useIssueRecoveryCodeMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => issueRecoveryCode(api),
    onSuccess() {
      queryClient.setQueryData(
        createSummaryQuery(api).queryKey,
        summary => summary && { ...summary, hasRecoveryCode: true },
      );
    },
  });
}

/** Due until the resident answers it or has a recovery code. */
export function useRecoverySuggestion() {
  const { api, storage, queryClient } = useAccount();
  const { data: isClosed = true } = useQuery({
    queryKey: accountKeys.isSuggestionClosed,
    queryFn: async () => (await storage.getItem(suggestionStorageKey)) !== null,
    meta: { persist: false },
  });
  // Only this phone can create a code, and that updates the cache, so the server is asked once.
  const { data: summary } = useQuery({
    ...createSummaryQuery(api),
    enabled: query => !isClosed && query.state.data === undefined,
  });
  const hasRecoveryCode = summary?.hasRecoveryCode;
  const { mutate: close } = useMutation({
    mutationFn() {
      queryClient.setQueryData(accountKeys.isSuggestionClosed, true);
      return storage.setItem(suggestionStorageKey, 'true');
    },
  });
  useEffect(() => {
    if (hasRecoveryCode && !isClosed) {
      close();
    }
  }, [hasRecoveryCode, isClosed, close]);
  return { isDue: !isClosed && hasRecoveryCode === false, close: () => close() };
}
