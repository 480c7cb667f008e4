import {StyleSheet} from 'react-native';
import {Button, Card, Chip, Column, IconBadge, Row, Screen, Text, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {usePlatform} from '../../base/platform/PlatformContext';
import {SPACING} from '../../base/theme';

const DESCRIPTIONS = {
  camera: {icon: 'video-outline', titleKey: 'recording.camera', reasonKey: 'recording.cameraReason'},
  microphone: {icon: 'microphone-outline', titleKey: 'recording.microphone', reasonKey: 'recording.microphoneReason'},
};
const MESSAGE_KEYS = {
  denied: 'recording.permissionMessage',
  blocked: 'recording.permissionBlockedMessage',
  unavailable: 'recording.permissionUnavailableMessage',
};

/** Explains why the recorder needs the camera and microphone, then asks for them or leads to Settings. */
export function PermissionsNotice({statusByKind, onRequest}) {
  const {getText} = useLocale();
  const {permissions} = usePlatform();
  const statuses = Object.values(statusByKind);
  const status = ['unavailable', 'blocked', 'denied'].find((candidate) => statuses.includes(candidate));
  const footers = {
    denied: <Button label={getText('common.continue')} onPress={onRequest} />,
    blocked: (
      <Button label={getText('common.openSettings')} icon="cog-outline" onPress={() => permissions.openSettings()} />
    ),
  };

  return (
    <Screen header={<TitleBar isModal />} footer={footers[status]}>
      <Column gap="sm" style={styles.introduction}>
        <Text variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {getText('recording.permissionTitle')}
        </Text>
        <Text color="secondaryText">{getText(MESSAGE_KEYS[status])}</Text>
      </Column>
      {Object.entries(statusByKind).map(([kind, kindStatus]) => (
        <PermissionCard key={kind} kind={kind} status={kindStatus} />
      ))}
    </Screen>
  );
}

function PermissionCard({kind, status}) {
  const {icon, titleKey, reasonKey} = DESCRIPTIONS[kind];
  const {getText} = useLocale();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={icon} />
        <Column gap="xs" isFlexible>
          <Text variant="title">{getText(titleKey)}</Text>
          <Text variant="small" color="secondaryText">
            {getText(reasonKey)}
          </Text>
          {status === 'granted' && (
            <Chip tone="success" icon="check-circle" label={getText('recording.permissionGranted')} />
          )}
          {status === 'blocked' && <Chip tone="error" icon="cancel" label={getText('recording.permissionOff')} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({introduction: {paddingBottom: SPACING.md}});
