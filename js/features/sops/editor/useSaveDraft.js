import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {Keyboard} from 'react-native';
import {fetchSop, saveSop} from '../../../base/api/sops';
import {selectToken, selectUserId} from '../../../base/api/sessionSlice';
import {showToast} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useWorkspace} from '../../workspaces/useWorkspace';
import {getPublicationMethod} from '../publishing/publication';
import {getSopQueryKey, isSopDeleted, useSopCacheUpdate} from '../useSop';
import {createSaveRequest} from './content';
import {confirmSteps, markValidated, rebaseDraft, selectDraft, selectHasChanges} from './draftsSlice';
import {findProblem} from './validation';

/**
 * Saves the draft as a revision and returns to the SOP. `publishDraft` also confirms flagged steps, and publishes that revision or sends it for
 * approval, as `publicationMethod` says. On any failure the draft stays, and `error` says why.
 */
export function useSaveDraft(sopId) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {api, store, queryClient} = useServices();
  const updateCachedSop = useSopCacheUpdate(sopId);
  const publicationMethod = getPublicationMethod(!useWorkspace()?.requiresSecondApprover);
  const hasChanges = () => selectHasChanges(store.getState(), sopId);
  const closeEditor = () => navigation.popTo('SopDetail', {sopId});

  async function adoptRevision(sop, ancestor) {
    store.dispatch(rebaseDraft({sop, ancestor, userId: selectUserId(store.getState())}));
    await updateCachedSop(sop);
  }

  async function saveChanges(draft) {
    const sop = await saveSop(api, sopId, createSaveRequest(draft));
    // With the sent content as the ancestor, text typed during the request remains a change.
    // A draft that was discarded during the request has none to keep.
    await adoptRevision(sop, hasChanges() ? draft.content : undefined);
    return sop.revision;
  }

  async function sendDraft({draft, isPublishing, publicationFields}) {
    try {
      const revision = hasChanges() ? await saveChanges(draft) : draft.baseRevision;
      if (isPublishing) {
        await adoptRevision(
          await publicationMethod.sendRequest(api, sopId, {baseRevision: revision, ...publicationFields}),
        );
      }
      return revision;
    } catch (error) {
      if (error.code !== 'stale_revision') {
        throw error;
      }
      const sop = await fetchSop(api, sopId);
      await adoptRevision(sop);
      // No change remains when the newer revision is an earlier attempt of this save whose response was lost.
      // It can also hold another member's changes, which must be read before they are published.
      if (hasChanges() || isPublishing) {
        throw error;
      }
      return sop.revision;
    }
  }

  function handleError(error) {
    if (isSopDeleted(error)) {
      queryClient.invalidateQueries({queryKey: getSopQueryKey(sopId)});
    }
    // The screen that shows `error` was left during the request. An expired session has its own toast.
    if (!navigation.isFocused() && selectToken(store.getState())) {
      showToast(getText('sops.editor.saveFailed'), 'error');
    }
  }

  const mutation = useMutation({
    mutationFn: sendDraft,
    onSuccess: (revision, {isPublishing}) =>
      showToast(getText(isPublishing ? publicationMethod.toastKey : 'sops.editor.saved', {number: revision})),
    onError: handleError,
  });

  function closeIfUnchanged() {
    if (!hasChanges()) {
      closeEditor();
    }
  }

  function submitDraft({isPublishing, publicationFields}) {
    if (isPublishing) {
      store.dispatch(confirmSteps({sopId}));
    }
    const draft = selectDraft(store.getState(), sopId);
    Keyboard.dismiss();
    if (mutation.isPending) {
      return;
    }
    if (!hasChanges() && !isPublishing) {
      closeEditor();
    } else if (findProblem(draft.content)) {
      store.dispatch(markValidated({sopId}));
    } else {
      mutation.mutate({draft, isPublishing, publicationFields}, {onSuccess: closeIfUnchanged});
    }
  }

  return {
    saveDraft: () => submitDraft({isPublishing: false}),
    publishDraft: (publicationFields) => submitDraft({isPublishing: true, publicationFields}),
    publicationMethod,
    isSaving: mutation.isPending,
    error: mutation.error,
    dismissError: mutation.reset,
  };
}
