import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ListRow, Sheet} from '../../base/components';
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
          <ListRow
            key={label}
            role="radio"
            aria-checked={language === chosenLanguage}
            icon={language === chosenLanguage ? 'radiobox-marked' : 'radiobox-blank'}
            label={label}
            trailingIcon={null}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
