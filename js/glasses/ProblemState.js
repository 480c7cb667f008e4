import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, EmptyState} from '../components';
import {useLocale} from '../i18n';
import {useServices} from '../ServicesContext';
import {selectGlasses} from './glassesSlice';
import {getProblemTexts, PROBLEMS} from './problems';

/**
 * Explains the problem `code` and offers its remedy. `onRetry` repeats the failed operation, and `dismissal`
 * (`{label, onPress}`) leaves the state.
 */
export function ProblemState({code, onRetry, dismissal}) {
  const {getText} = useLocale();
  const {icon, tone, remedy} = PROBLEMS[code];
  const {title, message} = getProblemTexts(code, getText);
  const remedyButtons = useRemedyButtons(onRetry);
  const canRetryAfterRemedy = onRetry && (remedy === 'openSettings' || remedy === 'openFiles');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      {remedy && <Button {...remedyButtons[remedy]} />}
      {canRetryAfterRemedy && <Button {...remedyButtons.retry} variant="outline" />}
      {dismissal && <Button {...dismissal} variant={remedy ? 'text' : 'primary'} />}
    </EmptyState>
  );
}

function useRemedyButtons(onRetry) {
  const {getText} = useLocale();
  const navigation = useNavigation();
  const {glasses, platform} = useServices();
  const isConnecting = useSelector((state) => selectGlasses(state).connectionStatus === 'connecting');

  async function retryOperation() {
    await glasses.reconnect();
    onRetry?.();
  }

  async function allowLocation() {
    const status = await platform.permissions.request('location');
    // Android reveals a blocked permission only here, and shows no prompt for it.
    await (status === 'blocked' ? platform.permissions.openSettings() : retryOperation());
  }

  const retry = {label: getText('common.retry'), icon: 'refresh', isLoading: isConnecting, onPress: retryOperation};
  return {
    retry,
    resumeImport: {...retry, label: getText('glasses.resumeImport')},
    allowBluetooth: {label: getText('glasses.allowBluetooth'), onPress: () => glasses.requestBluetoothPermission()},
    allowLocation: {label: getText('common.continue'), onPress: allowLocation},
    openSettings: {label: getText('common.openSettings'), onPress: () => platform.permissions.openSettings()},
    pair: {label: getText('glasses.pair'), onPress: () => navigation.navigate('GlassesPairing', {shouldReturn: true})},
    openPairing: {label: getText('glasses.pairing'), onPress: () => navigation.navigate('GlassesPairing')},
    openFiles: {label: getText('glasses.files'), onPress: () => navigation.navigate('GlassesFiles')},
  };
}
