import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ChoiceRow, Sheet} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {LANGUAGE_NAMES} from '../../base/i18n/stringTable';
import {selectLanguage, setLanguage} from './preferencesSlice';

export function LanguageSheet({isVisible, onClose}) {
  const {getText} = useLocale();
  const dispatch = useDispatch();
  const chosenLanguage = useSelector(selectLanguage);
  const choices = [[null, getText('settings.deviceLanguage')], ...Object.entries(LANGUAGE_NAMES)];

  function chooseLanguage(language) {
    dispatch(setLanguage(language));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={getText('settings.language')} hasPadding={false}>
      <View role="radiogroup">
        {choices.map(([language, label]) => (
          <ChoiceRow
            key={label}
            isChecked={language === chosenLanguage}
            label={label}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
