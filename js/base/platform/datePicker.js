import dayjs from 'dayjs';
import {useLocale} from '../i18n';
import {useTheme} from '../theme';

/** The system calendar on react-native-modal-datetime-picker. Dates are YYYY-MM-DD, and never pass through UTC. */
export function createDatePicker({DateTimePickerModal, os}) {
  function Dialog({isVisible, date, minimumDate, onConfirm, onCancel}) {
    const {getText, language} = useLocale();
    const {isDark} = useTheme();
    return (
      <DateTimePickerModal
        isVisible={isVisible}
        mode="date"
        display={os === 'ios' ? 'inline' : 'default'}
        date={dayjs(date).toDate()}
        minimumDate={dayjs(minimumDate).toDate()}
        locale={language}
        isDarkModeEnabled={isDark}
        confirmTextIOS={getText('common.done')}
        cancelTextIOS={getText('common.cancel')}
        onConfirm={(chosenDate) => onConfirm(dayjs(chosenDate).format('YYYY-MM-DD'))}
        onCancel={onCancel}
      />
    );
  }

  return {Dialog};
}
