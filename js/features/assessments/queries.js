import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {fetchAssessment, fetchAssessmentPage, fetchChecklist, fetchInvite} from '../../base/api/assessments';
import {fetchAttempt, fetchOwnAttemptPage} from '../../base/api/attempts';
import {createPagedQueryOptions, listPageItems} from '../../base/api/pagedQuery';
import {fetchAttentionPage, fetchMissedSteps, fetchTrainingTotals} from '../../base/api/reports';
import {useServices} from '../../base/ServicesContext';
import {ROOT_KEY, useTrainingRefresh} from '../trainees/queries';

const PROCESSING_POLL_INTERVAL_MS = 1500;
// Trainees submit and managers confirm from other devices.
const IDLE_POLL_INTERVAL_MS = 20_000;

const getAttemptKey = (attemptId) => [ROOT_KEY, 'attempt', attemptId];

/** Returns a `refetchInterval` for a focused screen. `listAttempts` picks the attempts out of the query's data. */
export function usePolling(listAttempts = () => []) {
  function getPollInterval({state: {data, error}}) {
    if (!data || error?.status === 404) {
      return false;
    }
    if (error) {
      return IDLE_POLL_INTERVAL_MS;
    }
    const isProcessing = listAttempts(data).some((attempt) => attempt.status === 'processing');
    return (isProcessing ? PROCESSING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS) * (data.pages?.length ?? 1);
  }
  return useIsFocused() && getPollInterval;
}

export function useAssessmentPages({toReview}) {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'list', toReview],
    ...createPagedQueryOptions((page) => fetchAssessmentPage(api, {toReview, ...page})),
    refetchInterval: usePolling((data) => listPageItems(data).flatMap(({attempt}) => attempt ?? [])),
    meta: {isAvailableOffline: true},
  });
}

export function useAttentionPages(reason) {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'attention', {reason}],
    // Later pages keep the reason that the server chose for the first.
    queryFn: ({pageParam, signal}) => fetchAttentionPage(api, {...pageParam, signal}),
    initialPageParam: {reason},
    getNextPageParam: (page) => (page.nextCursor ? {reason: page.reason, cursor: page.nextCursor} : null),
    placeholderData: keepPreviousData,
    refetchInterval: usePolling(),
  });
}

export function useTrainingTotals(groupId) {
  const {api} = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'totals', {groupId}],
    queryFn: () => fetchTrainingTotals(api, groupId),
    refetchInterval: usePolling(),
  });
}

export function useMissedSteps(sopId) {
  const {api} = useServices();
  return useQuery({queryKey: [ROOT_KEY, 'missedSteps', sopId], queryFn: () => fetchMissedSteps(api, sopId)});
}

/** The checklist of one observation. It is never refetched, so its steps do not change under the manager's verdicts. */
export function useChecklist(assessmentId, observationId) {
  const {api} = useServices();
  return useQuery({
    queryKey: ['checklist', observationId],
    queryFn: () => fetchChecklist(api, assessmentId),
    staleTime: 'static',
  });
}

export function useOwnAttemptPages() {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'own'],
    ...createPagedQueryOptions((page) => fetchOwnAttemptPage(api, page)),
    refetchInterval: usePolling(listPageItems),
  });
}

export function useAssessment(assessmentId) {
  const {api} = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'assessment', assessmentId],
    queryFn: () => fetchAssessment(api, assessmentId),
    refetchInterval: usePolling((assessment) => assessment.attempts),
  });
}

export function useAttempt(attemptId) {
  const {api} = useServices();
  return useQuery({
    queryKey: getAttemptKey(attemptId),
    queryFn: () => fetchAttempt(api, attemptId),
    refetchInterval: usePolling((attempt) => [attempt]),
  });
}

export function useInvite(token) {
  const {api} = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'invite', token],
    queryFn: () => fetchInvite(api, token),
    refetchInterval: usePolling((invite) => invite.attempts),
    meta: {isAvailableOffline: true},
  });
}

/** A mutation of one attempt. `sendRequest(api, attemptId, variables)` resolves with the updated attempt. */
export function useAttemptMutation(attemptId, sendRequest) {
  const {api, queryClient} = useServices();
  const refreshTraining = useTrainingRefresh();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, attemptId, variables),
    // Quick changes to several verdicts are applied in the order in which they were made.
    scope: {id: attemptId},
    onSuccess(attempt) {
      queryClient.setQueryData(getAttemptKey(attemptId), attempt);
      refreshTraining();
    },
  });
}
