import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../base/i18n';
import {GlassesChoices} from '../glasses/GlassesChoices';
import {PickerCard} from '../recording/PickerCard';
import {SourceCard} from '../recording/SourceCard';

/** Every way to get an author's video for `target`. `maxCount` limits how many can be chosen from the phone at once. */
export function VideoSources({target, maxCount}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  return (
    <>
      <SourceCard
        icon="cellphone"
        title={getText('recording.phoneTitle')}
        description={getText('recording.phoneDescription')}
        onPress={() => navigation.navigate('Recorder', {target})}
      />
      <GlassesChoices target={target} />
      <PickerCard target={target} maxCount={maxCount} />
    </>
  );
}
