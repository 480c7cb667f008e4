/* eslint-env browser */
import {useState} from 'react';
import {Button, Sheet} from '../../js/base/components';
import {useLocale} from '../../js/base/i18n';
import {FONTS, RADIUS, useTheme} from '../../js/base/theme';

const INPUT_STYLE = {padding: 14, fontFamily: FONTS.regular, fontSize: 18, borderRadius: RADIUS.field};

/** The document picker as the browser's file chooser. */
export function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer())});
    });
    input.click();
  });
}

/** The system calendar as the browser's date input. */
export function DateDialog({isVisible, onCancel, ...formProps}) {
  const {getText} = useLocale();
  return (
    <Sheet isVisible={isVisible} onClose={onCancel} title={getText('assessments.dueDate.choose')}>
      <DateForm {...formProps} />
    </Sheet>
  );
}

function DateForm({date, minimumDate, onConfirm}) {
  const {getText} = useLocale();
  const {colors, scheme} = useTheme();
  const [value, setValue] = useState(date);
  return (
    <>
      <input
        type="date"
        aria-label={getText('assessments.dueDate.choose')}
        value={value}
        min={minimumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{...INPUT_STYLE, colorScheme: scheme, border: `1px solid ${colors.outline}`}}
      />
      <Button label={getText('common.done')} isDisabled={value < minimumDate} onPress={() => onConfirm(value)} />
    </>
  );
}
