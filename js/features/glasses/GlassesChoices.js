import {useNavigation} from '@react-navigation/native';
import {Banner, Chip} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {usePlatform} from '../../base/platform/PlatformContext';
import {SourceCard} from '../recording/SourceCard';
import {ConnectionChip} from './ConnectionChip';
import {getBluetoothErrorCode, getProblemTexts} from './problems';
import {useGlassesState} from './useGlassesState';

/** The two ways to get a video for `target` from the glasses. */
export function GlassesChoices({target}) {
  const {getText} = useLocale();
  const navigation = useNavigation();
  const {permissions} = usePlatform();
  const state = useGlassesState();
  const isDenied = state.bluetoothState === 'unauthorized';
  const isDisabled = isDenied || state.bluetoothState === 'unsupported';
  const problem = isDisabled ? getProblemTexts(getBluetoothErrorCode(state), getText) : null;
  const reasonChip = problem && <Chip icon="bluetooth-off" tone="warning" label={problem.title} />;

  return (
    <>
      <SourceCard
        icon="glasses"
        title={getText('glasses.recordTitle')}
        description={getText('glasses.recordDescription')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('GlassesRecorder', {target})}
      >
        {reasonChip ?? <ConnectionChip />}
      </SourceCard>
      <SourceCard
        icon="image-multiple-outline"
        title={getText('glasses.pickTitle')}
        description={getText('glasses.pickDescription')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('GlassesGallery', {target})}
      >
        {reasonChip}
      </SourceCard>
      {isDenied && (
        <Banner
          message={problem.message}
          action={{label: getText('common.openSettings'), onPress: () => permissions.openSettings()}}
        />
      )}
    </>
  );
}
