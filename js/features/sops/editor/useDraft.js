import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDraft} from './draftsSlice';

/**
 * Returns the draft of an SOP and `editDraft(createAction, payload)`, which dispatches an action of the drafts slice.
 * The draft is undefined while the editor closes after a sign-out.
 */
export function useDraft(sopId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  // A covered screen keeps its draft, so that typing in a step does not re-render the list under it.
  const draft = useSelector(
    (state) => selectDraft(state, sopId),
    (previous, next) => !isFocused || previous === next,
  );
  const editDraft = useCallback(
    (createAction, payload) => dispatch(createAction({sopId, ...payload})),
    [dispatch, sopId],
  );
  return {draft, editDraft};
}
