import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {removeMember, setMemberRole} from '../../base/api/workspaces';
import {
  Column,
  Icon,
  IconBadge,
  ListRow,
  ListSection,
  Row,
  Sheet,
  showToast,
  Text,
  Touchable,
  useConfirm,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useWorkspaceMutation} from './queries';
import {RolePicker} from './RolePicker';
import {useHasPermission} from './useWorkspace';

const getMemberName = ({displayName, email}) => displayName || email;

/** The members. Whoever may manage them taps one to change their role or remove them. */
export function MemberList({members}) {
  const {getText} = useLocale();
  const confirmAction = useConfirm();
  const ownUserId = useSelector(selectUserId);
  const canManage = useHasPermission('manageMembers') && members.length > 1;
  const [openMember, setOpenMember] = useState(null);
  const isOwnSheet = openMember?.userId === ownUserId;
  const roleChange = useWorkspaceMutation(setMemberRole, {onSuccess: () => showToast(getText('workspaces.roleSaved'))});
  const removal = useWorkspaceMutation(removeMember);

  function confirmOwnRoleChange() {
    return confirmAction({
      title: getText('workspaces.ownRoleTitle'),
      message: getText('workspaces.ownRoleMessage'),
      confirmLabel: getText('workspaces.changeRole'),
    });
  }

  async function changeRole(role) {
    setOpenMember(null);
    if (role !== openMember.role && (!isOwnSheet || (await confirmOwnRoleChange()))) {
      roleChange.mutate({userId: openMember.userId, role});
    }
  }

  async function confirmRemoval() {
    const name = getMemberName(openMember);
    setOpenMember(null);
    const isConfirmed = await confirmAction({
      title: getText('workspaces.removeTitle', {name}),
      message: getText('workspaces.removeMessage'),
      confirmLabel: getText('workspaces.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(openMember.userId, {onSuccess: () => showToast(getText('workspaces.removed', {name}))});
    }
  }

  return (
    <ListSection title={getText('workspaces.members')}>
      {members.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          isOwn={member.userId === ownUserId}
          onPress={canManage ? () => setOpenMember(member) : undefined}
        />
      ))}
      {openMember && (
        <Sheet isVisible onClose={() => setOpenMember(null)} title={getMemberName(openMember)} hasPadding={false}>
          <RolePicker selectedRole={openMember.role} onSelect={changeRole} />
          {!isOwnSheet && (
            <ListRow
              icon="account-remove-outline"
              label={getText('workspaces.removeMember')}
              isDestructive
              trailingIcon={null}
              onPress={confirmRemoval}
            />
          )}
        </Sheet>
      )}
    </ListSection>
  );
}

function MemberRow({member, isOwn, onPress}) {
  const {getText} = useLocale();
  const Container = onPress ? Touchable : Row;
  const name = getMemberName(member);
  return (
    <Container testID="member-row" onPress={onPress} style={styles.row}>
      <IconBadge icon="account" tone={isOwn ? 'primary' : 'info'} size={36} />
      <Column isFlexible>
        <Text variant="title" numberOfLines={2}>
          {isOwn ? getText('workspaces.you', {name}) : name}
        </Text>
        <Text variant="small" color="secondaryText" numberOfLines={2}>
          {[getText(`workspaces.role.${member.role}`), member.displayName && member.email].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-right" color="secondaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
