import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, EmptyState, showToast, useAnnouncement} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {selectGlasses} from './glassesSlice';
import {getConnectionErrorCode, getProblemTexts, PROBLEMS} from './problems';

const REMEDIES_ON_OTHER_SCREENS = ['openSettings', 'openFiles', 'openPairing', 'pair'];

/**
 * Explains the problem `code` and offers its remedy. `onRetry` repeats the failed operation, and `dismissal`
 * (`{label, onPress}`) leaves the state.
 */
export function ProblemState({code, onRetry, dismissal}) {
  const {getText} = useLocale();
  // Android reveals a blocked permission only in the result of a request.
  const [isLocationBlocked, setIsLocationBlocked] = useState(false);
  const shownCode = code === 'location_required' && isLocationBlocked ? 'location_denied' : code;
  const {icon, tone, remedy} = PROBLEMS[shownCode];
  const {title, message} = getProblemTexts(shownCode, getText);
  const remedyButtons = useRemedyButtons({code, onRetry, onLocationBlocked: () => setIsLocationBlocked(true)});
  const canRetryAfterRemedy = onRetry && REMEDIES_ON_OTHER_SCREENS.includes(remedy);
  useAnnouncement(title);

  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      {remedy && <Button {...remedyButtons[remedy]} />}
      {canRetryAfterRemedy && <Button {...remedyButtons.retry} variant="outline" />}
      {dismissal && <Button {...dismissal} variant={remedy ? 'text' : 'primary'} />}
    </EmptyState>
  );
}

function useRemedyButtons({code, onRetry, onLocationBlocked}) {
  const {getText} = useLocale();
  const navigation = useNavigation();
  const {glasses, platform, store} = useServices();
  const isConnecting = useSelector((state) => selectGlasses(state).connectionStatus === 'connecting');

  async function retryOperation() {
    await glasses.reconnect();
    if (getConnectionErrorCode(selectGlasses(store.getState())) === code) {
      showToast(getText('glasses.stillNotConnected'), 'info');
    } else {
      onRetry?.();
    }
  }

  async function allowLocation() {
    if ((await platform.permissions.request('location')) === 'blocked') {
      onLocationBlocked();
    } else {
      onRetry();
    }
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
