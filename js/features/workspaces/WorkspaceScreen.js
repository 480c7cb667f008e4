import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {fetchMembers, removeMember, updateWorkspace} from '../../base/api/workspaces';
import {
  Button,
  ChoiceRow,
  ListRow,
  ListSection,
  QueryLoader,
  Screen,
  TitleBar,
  useConfirm,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {InvitationList} from './InvitationList';
import {MemberList} from './MemberList';
import {useWorkspaceList, useWorkspaceMutation} from './queries';
import {formatTimeZone} from './TimeZoneScreen';
import {getWorkspaceName, useHasPermission, useWorkspace} from './useWorkspace';

export function WorkspaceScreen({navigation}) {
  const {getText} = useLocale();
  const workspace = useWorkspace();
  const canManageMembers = useHasPermission('manageMembers');
  const canManageWorkspace = useHasPermission('manageWorkspace');
  const result = useWorkspaceList('members', fetchMembers);
  // It is null while the screen closes after a sign-out.
  if (!workspace) {
    return null;
  }
  const title = getWorkspaceName(workspace, getText);
  const footer = canManageMembers && (
    <Button
      label={getText('workspaces.invite')}
      icon="account-plus-outline"
      onPress={() => navigation.navigate('InviteMember')}
    />
  );
  return (
    <QueryLoader result={result} title={title}>
      {(members) => (
        <Screen header={<TitleBar title={title} />} footer={footer}>
          {canManageWorkspace && <WorkspaceOptions workspace={workspace} hasOtherMembers={members.length > 1} />}
          <MemberList members={members} />
          {canManageMembers && <InvitationList />}
          {members.length > 1 && <LeaveSection workspaceName={title} />}
        </Screen>
      )}
    </QueryLoader>
  );
}

function WorkspaceOptions({workspace, hasOtherMembers}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const update = useWorkspaceMutation(updateWorkspace);
  const {requiresSecondApprover} = update.isPending ? update.variables : workspace;
  return (
    <ListSection>
      <ListRow
        icon="domain"
        label={getText('workspaces.name')}
        description={getWorkspaceName(workspace, getText)}
        onPress={() => navigation.navigate('WorkspaceName')}
      />
      <ListRow
        icon="format-letter-case"
        label={getText('workspaces.glossary')}
        description={getText('workspaces.termCount', {count: workspace.glossary.length})}
        onPress={() => navigation.navigate('Glossary')}
      />
      <ListRow
        icon="earth"
        label={getText('workspaces.timeZone')}
        description={workspace.timeZone ? formatTimeZone(workspace.timeZone) : getText('workspaces.noTimeZone')}
        onPress={() => navigation.navigate('TimeZone')}
      />
      {(hasOtherMembers || workspace.requiresSecondApprover) && (
        <ChoiceRow
          role="checkbox"
          label={getText('workspaces.secondApprover')}
          description={getText('workspaces.secondApproverHint')}
          isChecked={requiresSecondApprover}
          isDisabled={update.isPending}
          onPress={() => update.mutate({requiresSecondApprover: !requiresSecondApprover})}
        />
      )}
    </ListSection>
  );
}

function LeaveSection({workspaceName}) {
  const {getText} = useLocale();
  const confirmAction = useConfirm();
  const userId = useSelector(selectUserId);
  const leaving = useWorkspaceMutation(removeMember);

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: getText('workspaces.leaveTitle', {name: workspaceName}),
      message: getText('workspaces.leaveMessage'),
      confirmLabel: getText('workspaces.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaving.mutate(userId);
    }
  }

  return (
    <ListSection>
      <ListRow
        icon="exit-to-app"
        label={getText('workspaces.leave')}
        isDestructive
        isDisabled={leaving.isPending}
        trailingIcon={null}
        onPress={confirmLeaving}
      />
    </ListSection>
  );
}
