import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useSignOut} from '../auth/useSignOut';
import {useUser} from '../../base/api/useUser';
import {
  Card,
  Column,
  Icon,
  IconBadge,
  ListRow,
  ListSection,
  Screen,
  TabHeader,
  Text,
  useConfirm,
} from '../../base/components';
import {GlassesSettingsSection} from '../glasses/GlassesSettingsSection';
import {useLocale} from '../../base/i18n';
import {LANGUAGE_NAMES} from '../../base/i18n/stringTable';
import {PlanCard} from '../plan/PlanCard';
import {selectChangedSopDrafts} from '../sops/editor/draftsSlice';
import {SPACING} from '../../base/theme';
import {useUnsentCount} from '../uploads/useUploads';
import {OwnInvitations} from '../workspaces/OwnInvitations';
import {WorkspaceSection} from '../workspaces/WorkspaceSection';
import {LanguageSheet} from './LanguageSheet';

export function SettingsScreen({navigation}) {
  const {getText, language} = useLocale();
  const user = useUser();
  const unsentCount = useUnsentCount();
  const editedSopCount = useSelector((state) => Object.keys(selectChangedSopDrafts(state)).length);
  const confirmAction = useConfirm();
  const signOut = useSignOut();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  async function confirmSignOut() {
    const paragraphs = [
      editedSopCount > 0 && getText('settings.signOutUnsaved', {count: editedSopCount}),
      unsentCount > 0 ? getText('settings.signOutUnsent', {count: unsentCount}) : getText('settings.signOutMessage'),
    ];
    const isConfirmed = await confirmAction({
      title: getText('settings.signOutTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: getText('auth.signOut'),
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <Screen header={<TabHeader title={getText('common.settingsTab')} />}>
      <Card onPress={() => navigation.navigate('Name')} style={styles.profile}>
        <IconBadge icon="account" tone="primary" />
        <Column isFlexible>
          <Text variant="title" numberOfLines={2}>
            {user?.displayName || getText('settings.addName')}
          </Text>
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {user?.email}
          </Text>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Card>
      <OwnInvitations />
      <WorkspaceSection />
      <PlanCard />
      <GlassesSettingsSection />
      <ListSection title={getText('settings.account')}>
        <ListRow
          icon="translate"
          label={getText('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          icon="lock-outline"
          label={getText(user?.hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow icon="logout" label={getText('auth.signOut')} onPress={confirmSignOut} />
        <ListRow
          icon="trash-can-outline"
          label={getText('settings.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({profile: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md}});
