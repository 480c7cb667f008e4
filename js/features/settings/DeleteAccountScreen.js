import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {deleteUser} from '../../base/api/account';
import {endSession, selectWorkspaces} from '../../base/api/sessionSlice';
import {useUser} from '../../base/api/useUser';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Icon,
  Row,
  Screen,
  showToast,
  Text,
  TitleBar,
  useConfirm,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {useUnsentCount} from '../uploads/useUploads';
import {getWorkspaceName} from '../workspaces/useWorkspace';

export function DeleteAccountScreen() {
  const {getText} = useLocale();
  const {api, uploadQueue} = useServices();
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const user = useUser();
  const workspaces = useSelector(selectWorkspaces);
  const unsentCount = useUnsentCount();

  const deletion = useMutation({
    async mutationFn(userId) {
      await deleteUser(api);
      dispatch(endSession());
      showToast(getText('settings.accountDeleted'));
      await uploadQueue.discardForAccount(userId);
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: getText('settings.deleteTitle'),
      message: getText('settings.deleteMessage', {email: user.email}),
      confirmLabel: getText('settings.deleteForever'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(user.id);
    }
  }

  const getName = (workspace) => getWorkspaceName(workspace, getText);
  const teams = workspaces.filter(({memberCount}) => memberCount > 1);
  const lastAdminTeam =
    deletion.error?.code === 'last_admin' && teams.find(({id}) => id === deletion.error.body.workspaceId);
  const soloLosses = [
    user?.sopCount > 0 && {
      icon: 'book-open-variant-outline',
      text: getText('settings.lossSops', {count: user.sopCount}),
    },
    {icon: 'clipboard-check-outline', text: getText('settings.lossAssessments')},
    {icon: 'link-variant-off', text: getText('settings.lossLinks')},
  ];
  const workspaceLosses = workspaces
    .filter(({memberCount}) => memberCount === 1)
    .map((workspace) => ({icon: 'domain', text: getText('settings.lossWorkspace', {name: getName(workspace)})}));
  const losses = [
    ...(teams.length === 0 && workspaces.length <= 1 ? soloLosses : workspaceLosses),
    {icon: 'video-off-outline', text: getText('settings.lossAttempts')},
    unsentCount > 0 && {icon: 'cloud-off-outline', text: getText('settings.lossUnsent', {count: unsentCount})},
  ].filter(Boolean);

  return (
    <Screen
      header={<TitleBar title={getText('settings.deleteAccount')} />}
      footer={
        <>
          {lastAdminTeam ? (
            <Banner
              isAlert
              tone="error"
              icon="account-key-outline"
              message={getText('settings.lastAdmin', {name: getName(lastAdminTeam)})}
            />
          ) : (
            <ErrorBanner error={deletion.error} />
          )}
          <Button
            label={getText('settings.deleteMyAccount')}
            icon="trash-can-outline"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text variant="heading">{getText('settings.lossTitle')}</Text>
      <Card style={styles.losses}>
        {losses.map(({icon, text}) => (
          <Row key={text} gap="md">
            <Icon name={icon} color="error" />
            <Text style={styles.lossText}>{text}</Text>
          </Row>
        ))}
      </Card>
      <Banner tone="info" icon="information-outline" message={getText('settings.keptScores')} />
      {teams.map((team) => (
        <Banner
          key={team.id}
          tone="info"
          icon="account-group-outline"
          message={getText('settings.keptWorkspace', {name: getName(team)})}
        />
      ))}
      <Text variant="small" color="secondaryText">
        {getText('settings.lossAdvice')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({losses: {gap: SPACING.lg}, lossText: {flex: 1}});
