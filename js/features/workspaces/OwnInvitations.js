import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {setWorkspaceId} from '../../base/api/sessionSlice';
import {acceptInvitation, declineInvitation, fetchOwnInvitations} from '../../base/api/workspaces';
import {Button, Card, Column, IconBadge, Row, showToast, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useWorkspaceList, useWorkspaceMutation} from './queries';
import {getWorkspaceName} from './useWorkspace';

/** A card for each invitation to the user's address. `style` applies to each card. */
export function OwnInvitations({style}) {
  const {data: invitations = []} = useWorkspaceList('ownInvitations', fetchOwnInvitations);
  return invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} style={style} />);
}

function InvitationCard({invitation: {id, workspaceName, inviterName, role}, style}) {
  const {getText} = useLocale();
  const dispatch = useDispatch();
  const name = getWorkspaceName({name: workspaceName}, getText);
  const roleName = getText(`workspaces.role.${role}`);
  const acceptance = useWorkspaceMutation((api) => acceptInvitation(api, id), {
    onSuccess(workspace) {
      dispatch(setWorkspaceId(workspace.id));
      showToast(getText('workspaces.joined', {name}));
    },
  });
  const refusal = useWorkspaceMutation((api) => declineInvitation(api, id));
  const buttonProps = {size: 'compact', isDisabled: acceptance.isPending || refusal.isPending, style: styles.button};
  return (
    <Card style={[styles.card, style]}>
      <Row gap="md">
        <IconBadge icon="account-group-outline" size={44} />
        <Column isFlexible>
          <Text variant="title">{getText('workspaces.joinTitle', {name})}</Text>
          <Text variant="small" color="secondaryText">
            {inviterName ? getText('workspaces.invitedBy', {name: inviterName, role: roleName}) : roleName}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          label={getText('workspaces.decline')}
          variant="tonal"
          onPress={() => refusal.mutate()}
          {...buttonProps}
        />
        <Button
          label={getText('workspaces.join')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          {...buttonProps}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.md}, button: {flex: 1}});
