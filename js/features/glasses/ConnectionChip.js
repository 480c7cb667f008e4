import {useSelector} from 'react-redux';
import {Chip} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {selectGlasses} from './glassesSlice';

const LOW_BATTERY_PERCENT = 20;

export function isBatteryLow({batteryPercent, isCharging}) {
  return batteryPercent <= LOW_BATTERY_PERCENT && !isCharging;
}

/** Returns the string key of the connection's one- or two-word status. */
export function getConnectionLabelKey({device, bluetoothState, connectionStatus}) {
  if (!device) {
    return 'glasses.notPaired';
  }
  if (bluetoothState === 'off') {
    return 'glasses.bluetoothOff';
  }
  return {connected: 'glasses.connected', connecting: 'glasses.connecting'}[connectionStatus] ?? 'glasses.notConnected';
}

export function ConnectionChip({style}) {
  const {getText} = useLocale();
  const state = useSelector(selectGlasses);
  const {batteryPercent} = state.deviceStatus;

  if (state.connectionStatus !== 'connected') {
    return <Chip icon="bluetooth-off" label={getText(getConnectionLabelKey(state))} style={style} />;
  }
  const isLow = isBatteryLow(state.deviceStatus);
  const labelKey = batteryPercent === undefined ? 'glasses.connected' : 'glasses.connectedWithBattery';
  return (
    <Chip
      icon={isLow ? 'battery-low' : 'bluetooth-connect'}
      tone={isLow ? 'warning' : 'success'}
      label={getText(labelKey, {percent: batteryPercent})}
      style={style}
    />
  );
}
