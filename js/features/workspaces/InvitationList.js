import {useState} from 'react';
import {createInvitation, fetchInvitations, revokeInvitation} from '../../base/api/workspaces';
import {ListRow, ListSection, MenuSheet, showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useWorkspaceList, useWorkspaceMutation} from './queries';

/** The invitations that the workspace has sent and that nobody has accepted yet. */
export function InvitationList() {
  const {getText, formatDate} = useLocale();
  const {data: invitations = []} = useWorkspaceList('invitations', fetchInvitations);
  const [openInvitation, setOpenInvitation] = useState(null);
  const resending = useWorkspaceMutation(createInvitation, {
    onSuccess: ({email}) => showToast(getText('workspaces.invitationSent', {email})),
  });
  const revocation = useWorkspaceMutation(revokeInvitation, {
    onSuccess: () => showToast(getText('workspaces.revoked')),
  });
  if (invitations.length === 0) {
    return null;
  }
  const menuItems = [
    {label: getText('workspaces.resend'), icon: 'email-sync-outline', onPress: () => resending.mutate(openInvitation)},
    {
      label: getText('workspaces.revoke'),
      icon: 'email-remove-outline',
      isDestructive: true,
      onPress: () => revocation.mutate(openInvitation.id),
    },
  ];
  return (
    <ListSection title={getText('workspaces.invitations')}>
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          icon="email-outline"
          label={invitation.email}
          description={getText('workspaces.invitationExpiry', {
            role: getText(`workspaces.role.${invitation.role}`),
            date: formatDate(invitation.expiresAt),
          })}
          onPress={() => setOpenInvitation(invitation)}
        />
      ))}
      <MenuSheet
        isVisible={openInvitation !== null}
        onClose={() => setOpenInvitation(null)}
        title={openInvitation?.email}
        items={menuItems}
      />
    </ListSection>
  );
}
