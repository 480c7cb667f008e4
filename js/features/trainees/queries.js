import {useFocusEffect} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {createPagedQueryOptions} from '../../base/api/pagedQuery';
import {
  fetchGroups,
  fetchQualifications,
  fetchTrainee,
  fetchTraineePage,
  fetchTrainingRecords,
} from '../../base/api/trainees';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';

/** People, assessments and reports share one root, because a change to any of them shows in the others. */
export const ROOT_KEY = 'assessments';

export function useTraineePages({query, groupId, isActive} = {}) {
  const {api} = useServices();
  const filter = {query: query || undefined, groupId, isActive};
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'roster', filter],
    ...createPagedQueryOptions((page) => fetchTraineePage(api, {...filter, ...page})),
    placeholderData: keepPreviousData,
  });
}

export function useGroups() {
  const {api} = useServices();
  return useQuery({queryKey: [ROOT_KEY, 'groups'], queryFn: () => fetchGroups(api)});
}

/** The query of `{trainee, qualifications, records}`. */
export function useTraineeProfile(traineeId) {
  const {api} = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'trainee', traineeId],
    async queryFn() {
      const [trainee, qualifications, records] = await Promise.all([
        fetchTrainee(api, traineeId),
        fetchQualifications(api, traineeId),
        fetchTrainingRecords(api, traineeId),
      ]);
      return {trainee, qualifications, records};
    },
  });
}

/** Returns a function that refetches every query in use under ROOT_KEY, and resolves when they are current. */
export function useTrainingRefresh() {
  const {queryClient} = useServices();
  return () => queryClient.invalidateQueries({queryKey: [ROOT_KEY]});
}

/** Refetches the queries under ROOT_KEY whenever the screen comes into view. A request that is under way is kept. */
export function useRefreshOnFocus() {
  const {queryClient} = useServices();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({queryKey: [ROOT_KEY]}, {cancelRefetch: false});
    }, [queryClient]),
  );
}

/** Returns a function that calls `sendRequest(api, variables)`, then refetches the queries under ROOT_KEY. */
export function useTrainingRequest(sendRequest) {
  const {api} = useServices();
  const refreshTraining = useTrainingRefresh();
  return async function changeTraining(variables) {
    const result = await sendRequest(api, variables);
    await refreshTraining();
    return result;
  };
}

/** useTrainingRequest as a mutation. Its error is a toast, and so is the optional `successMessage`. */
export function useTrainingMutation(sendRequest, successMessage) {
  const {getErrorText} = useLocale();
  return useMutation({
    mutationFn: useTrainingRequest(sendRequest),
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
}
