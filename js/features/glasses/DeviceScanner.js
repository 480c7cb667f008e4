import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Card, Column, ListRow, ListSection, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {createStyles, RADIUS, SPACING, useTheme} from '../../base/theme';
import {GlassesIllustration} from './GlassesIllustration';

const STEP_KEYS = ['glasses.pairStepPower', 'glasses.pairStepButton', 'glasses.pairStepChoose'];

/** Pairing instructions and the glasses in range. It scans while it is mounted; `onError` must be stable. */
export function DeviceScanner({onSelect, onError}) {
  const {getText} = useLocale();
  const {colors} = useTheme();
  const devices = useNearbyDevices(onError);

  return (
    <>
      <Column gap="md" style={layout.intro}>
        <GlassesIllustration width={180} />
        <Text variant="heading" isCentered>
          {getText('glasses.pairHeading')}
        </Text>
      </Column>
      <Card style={layout.steps}>
        {STEP_KEYS.map((key, index) => (
          <Instruction key={key} position={index + 1} text={getText(key)} />
        ))}
      </Card>
      <ListSection title={getText('glasses.nearby')}>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onPress={() => onSelect(device)} />
        ))}
        {devices.length === 0 && (
          <Row gap="md" style={layout.searching}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text color="secondaryText">{getText('glasses.searching')}</Text>
          </Row>
        )}
      </ListSection>
    </>
  );
}

function useNearbyDevices(onError) {
  const {glasses} = useServices();
  const [devicesById, setDevicesById] = useState({});

  useEffect(() => {
    // Glasses advertise several times a second, and only a change needs a render.
    const addDevice = (device) =>
      setDevicesById((known) => (shallowEqual(known[device.id], device) ? known : {...known, [device.id]: device}));
    const stopScan = glasses.startScan(addDevice, onError);
    return () => {
      stopScan();
    };
  }, [glasses, onError]);

  return Object.values(devicesById);
}

function getDeviceDescription({isSupported, isPairable, pairingCode}, getText) {
  if (!isSupported) {
    return getText('glasses.deviceUnsupported');
  }
  if (!isPairable) {
    return getText('glasses.deviceNotPairable');
  }
  return pairingCode ? getText('glasses.deviceCode', {code: pairingCode}) : getText('glasses.deviceReady');
}

function DeviceRow({device, onPress}) {
  const {getText} = useLocale();
  const canPair = device.isSupported && device.isPairable;
  return (
    <ListRow
      icon="glasses"
      label={device.name}
      description={getDeviceDescription(device, getText)}
      trailingIcon={canPair ? 'chevron-right' : null}
      disabled={!canPair}
      onPress={onPress}
    />
  );
}

function Instruction({position, text}) {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.position}>
        <Text variant="label" color="info" maxFontSizeMultiplier={1.2}>
          {position}
        </Text>
      </View>
      <Text variant="small" style={layout.instruction}>
        {text}
      </Text>
    </Row>
  );
}

const layout = StyleSheet.create({
  intro: {alignItems: 'center', paddingBottom: SPACING.xs},
  steps: {gap: SPACING.md},
  instruction: {flex: 1},
  searching: {minHeight: 56, paddingHorizontal: SPACING.lg},
});

const useStyles = createStyles((colors) => ({
  position: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoContainer,
  },
}));
