import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectWorkspaceId, selectWorkspaces, setWorkspaceId} from '../../base/api/sessionSlice';
import {ChoiceRow, Sheet} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {describeMembership, getWorkspaceName} from './useWorkspace';

/** Switches to another of the user's workspaces, which opens its Library. */
export function WorkspaceSheet({isVisible, onClose}) {
  const {getText} = useLocale();
  const dispatch = useDispatch();
  const workspaces = useSelector(selectWorkspaces);
  const selectedId = useSelector(selectWorkspaceId);

  function switchWorkspace(workspaceId) {
    onClose();
    dispatch(setWorkspaceId(workspaceId));
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={getText('workspaces.switch')} hasPadding={false}>
      <View role="radiogroup" aria-label={getText('workspaces.switch')}>
        {workspaces.map((workspace) => (
          <ChoiceRow
            key={workspace.id}
            label={getWorkspaceName(workspace, getText)}
            description={describeMembership(workspace, getText)}
            isChecked={workspace.id === selectedId}
            onPress={() => switchWorkspace(workspace.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
