import {useNavigation} from '@react-navigation/native';
import {ListRow, ListSection} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {getConnectionLabelKey} from './ConnectionChip';
import {getProblemTexts} from './problems';
import {useGlassesState} from './useGlassesState';

export function GlassesSettingsSection() {
  const {getText, formatBytes} = useLocale();
  const navigation = useNavigation();
  const state = useGlassesState();
  const {fileCount, usedBytes} = state.deviceStatus;
  const isDenied = state.bluetoothState === 'unauthorized';

  return (
    <ListSection title={getText('glasses.title')}>
      <ListRow
        icon="glasses"
        label={getText('glasses.pairing')}
        description={isDenied ? getProblemTexts('bluetooth_unauthorized', getText).title : null}
        value={isDenied ? null : getText(getConnectionLabelKey(state))}
        onPress={() => navigation.navigate('GlassesPairing')}
      />
      <ListRow
        icon="folder-play-outline"
        label={getText('glasses.files')}
        value={fileCount > 0 ? `${fileCount} · ${formatBytes(usedBytes)}` : null}
        isDisabled={isDenied}
        onPress={() => navigation.navigate('GlassesFiles')}
      />
    </ListSection>
  );
}
