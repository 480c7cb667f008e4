import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListRow, ListSection} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {describeMembership, getWorkspaceName, useHasSeveralWorkspaces, useWorkspace} from './useWorkspace';
import {WorkspaceSheet} from './WorkspaceSheet';

/** The selected workspace in Settings. */
export function WorkspaceSection() {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const workspace = useWorkspace();
  const canSwitch = useHasSeveralWorkspaces();
  const [isSwitching, setIsSwitching] = useState(false);
  if (!workspace) {
    return null;
  }
  return (
    <ListSection title={getText('workspaces.title')}>
      <ListRow
        icon="account-group-outline"
        label={getWorkspaceName(workspace, getText)}
        description={
          workspace.memberCount > 1 ? describeMembership(workspace, getText) : getText('workspaces.soloSummary')
        }
        onPress={() => navigation.navigate('Workspace')}
      />
      {canSwitch && (
        <ListRow icon="swap-horizontal" label={getText('workspaces.switch')} onPress={() => setIsSwitching(true)} />
      )}
      <WorkspaceSheet isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </ListSection>
  );
}
