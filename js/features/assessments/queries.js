import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  fetchAssessment,
  fetchAssessmentPage,
  fetchInvite,
  fetchSkillsMatrixPage,
  fetchTraineeNames,
} from '../../base/api/assessments';
import {fetchAttempt, fetchOwnAttemptPage} from '../../base/api/attempts';
import {createPagedQueryOptions, listPageItems} from '../../base/api/pagedQuery';
import {useServices} from '../../base/ServicesContext';

const ROOT_KEY = 'assessments';
const PROCESSING_POLL_INTERVAL_MS = 1500;
// Trainees submit and managers confirm from other devices.
const IDLE_POLL_INTERVAL_MS = 20_000;

const getAttemptKey = (attemptId) => [ROOT_KEY, 'attempt', attemptId];

/** Returns a `refetchInterval` for a focused screen. `listAttempts` picks the attempts out of the query's data. */
function usePolling(listAttempts) {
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

export function useSkillsMatrixPages() {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'matrix'],
    ...createPagedQueryOptions((page) => fetchSkillsMatrixPage(api, page)),
    refetchInterval: usePolling((data) =>
      listPageItems(data).flatMap(({cells}) => cells.flatMap(({attempt}) => attempt ?? [])),
    ),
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

export function useTraineeNames() {
  const {api} = useServices();
  return useQuery({queryKey: [ROOT_KEY, 'trainees'], queryFn: () => fetchTraineeNames(api)}).data ?? [];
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

/** Returns a function that refetches every assessment query in use, and resolves when they are current. */
export function useAssessmentRefresh() {
  const {queryClient} = useServices();
  return () => queryClient.invalidateQueries({queryKey: [ROOT_KEY]});
}

/** Refetches the assessment queries whenever the screen comes into view. A request that is under way is kept. */
export function useRefreshOnFocus() {
  const {queryClient} = useServices();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({queryKey: [ROOT_KEY]}, {cancelRefetch: false});
    }, [queryClient]),
  );
}

/** A mutation of one attempt. `sendRequest(api, attemptId, variables)` resolves with the updated attempt. */
export function useAttemptMutation(attemptId, sendRequest) {
  const {api, queryClient} = useServices();
  const refreshAssessments = useAssessmentRefresh();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, attemptId, variables),
    // Quick changes to several verdicts are applied in the order in which they were made.
    scope: {id: attemptId},
    onSuccess(attempt) {
      queryClient.setQueryData(getAttemptKey(attemptId), attempt);
      refreshAssessments();
    },
  });
}
