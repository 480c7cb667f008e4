import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {EmptyState, Screen, showToast, SkeletonList, TitleBar, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {useTheme} from '../../base/theme';
import {DeviceScanner} from './DeviceScanner';
import {GlassesIllustration} from './GlassesIllustration';
import {PairedDevice} from './PairedDevice';
import {getBluetoothErrorCode, getErrorCode} from './problems';
import {ProblemState} from './ProblemState';
import {useGlassesState} from './useGlassesState';

/** With the route parameter `shouldReturn`, the screen closes after pairing. */
export function GlassesPairingScreen({navigation, route}) {
  const {getText} = useLocale();
  const {colors} = useTheme();
  const confirmAction = useConfirm();
  const {glasses} = useServices();
  const state = useGlassesState();
  const [isPairing, setIsPairing] = useState(false);
  const [failureCode, setFailureCode] = useState(null);
  const bluetoothErrorCode = getBluetoothErrorCode(state);

  function confirmCode(code) {
    return confirmAction({
      title: getText('glasses.confirmCodeTitle', {code}),
      message: getText('glasses.confirmCodeMessage'),
      confirmLabel: getText('glasses.confirmCode'),
    });
  }

  async function pairDevice(device) {
    if (device.pairingCode && !(await confirmCode(device.pairingCode))) {
      return;
    }
    setIsPairing(true);
    try {
      await glasses.pairDevice(device);
      if (route.params?.shouldReturn && navigation.isFocused()) {
        showToast(getText('glasses.paired'));
        navigation.goBack();
      }
    } catch (error) {
      setFailureCode(getErrorCode(error));
    } finally {
      setIsPairing(false);
    }
  }

  function renderContent() {
    if (bluetoothErrorCode) {
      return <ProblemState code={bluetoothErrorCode} />;
    }
    if (state.device) {
      return <PairedDevice state={state} />;
    }
    if (failureCode) {
      return <ProblemState code={failureCode} onRetry={() => setFailureCode(null)} />;
    }
    if (isPairing) {
      return (
        <EmptyState
          illustration={<GlassesIllustration />}
          title={getText('glasses.pairingTitle')}
          message={getText('glasses.pairingMessage')}
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
        </EmptyState>
      );
    }
    if (state.bluetoothState === 'unknown') {
      return <SkeletonList rowCount={2} />;
    }
    return <DeviceScanner onSelect={pairDevice} onError={setFailureCode} />;
  }

  return <Screen header={<TitleBar title={getText('glasses.pairing')} />}>{renderContent()}</Screen>;
}
