import {StyleSheet} from 'react-native';
import {Banner, Button, Card, Icon, ListRow, ListSection, Row, Text, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {ConnectionChip, isBatteryLow} from './ConnectionChip';
import {GlassesIllustration} from './GlassesIllustration';
import {getConnectionErrorCode, getProblemTexts} from './problems';

/** The paired glasses' status and the Forget action. `state` is the store's glasses state. */
export function PairedDevice({state}) {
  const {getText} = useLocale();
  const confirmAction = useConfirm();
  const {glasses} = useServices();
  const {device, deviceStatus, connectionStatus} = state;
  const errorCode = getConnectionErrorCode(state);
  const problem = errorCode && getProblemTexts(errorCode, getText);

  async function forgetDevice() {
    const isConfirmed = await confirmAction({
      title: getText('glasses.forgetTitle'),
      message: getText('glasses.forgetMessage'),
      confirmLabel: getText('glasses.forgetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await glasses.forgetDevice();
    }
  }

  return (
    <>
      <Card style={styles.summary}>
        <GlassesIllustration isDimmed={problem !== null} />
        <Text variant="heading" isCentered>
          {device.name}
        </Text>
        <ConnectionChip style={styles.chip} />
      </Card>
      {problem ? (
        <>
          <Banner icon="alert-outline" message={problem.title} detail={problem.message} />
          <Button
            icon="refresh"
            label={getText('common.retry')}
            isLoading={connectionStatus === 'connecting'}
            onPress={() => glasses.reconnect()}
          />
        </>
      ) : (
        <DeviceDetails deviceStatus={deviceStatus} />
      )}
      <Text variant="small" color="secondaryText" style={styles.note}>
        {getText('glasses.reconnectNote')}
      </Text>
      <ListSection>
        <ListRow
          isDestructive
          icon="link-variant-off"
          label={getText('glasses.forget')}
          trailingIcon={null}
          onPress={forgetDevice}
        />
      </ListSection>
    </>
  );
}

function DeviceDetails({deviceStatus}) {
  const {getText} = useLocale();
  const {batteryPercent, isCharging, firmwareVersion} = deviceStatus;
  const batteryKey = isCharging ? 'glasses.batteryCharging' : 'glasses.batteryPercent';
  return (
    <>
      {isBatteryLow(deviceStatus) && <Banner icon="battery-low" message={getText('glasses.batteryWarning')} />}
      <ListSection>
        {batteryPercent !== undefined && (
          <DetailRow
            icon={isCharging ? 'battery-charging' : 'battery'}
            label={getText('glasses.battery')}
            value={getText(batteryKey, {percent: batteryPercent})}
          />
        )}
        {firmwareVersion ? <DetailRow icon="chip" label={getText('glasses.firmware')} value={firmwareVersion} /> : null}
      </ListSection>
    </>
  );
}

function DetailRow({icon, label, value}) {
  return (
    <Row accessible style={styles.detail}>
      <Icon name={icon} />
      <Row isFlexible isWrapping style={styles.detailTexts}>
        <Text>{label}</Text>
        <Text color="secondaryText">{value}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl},
  chip: {alignSelf: 'center'},
  note: {paddingHorizontal: SPACING.xs},
  detail: {gap: 14, minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  detailTexts: {justifyContent: 'space-between'},
});
