import {FormField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

export const DEFAULT_PASS_MARK = 70;
const PASS_MARK_PATTERN = /^\s*(0*(100|\d{1,2})\s*%?\s*)?$/;

export function parsePassMark(text) {
  return text.trim() === '' ? DEFAULT_PASS_MARK : parseInt(text, 10);
}

/** The form's `passMark` field, as text. */
export function PassMarkField({control}) {
  const {getText} = useLocale();
  return (
    <FormField
      control={control}
      name="passMark"
      label={getText('assessments.create.passMark')}
      hint={getText('assessments.create.passMarkHint')}
      rules={{pattern: {value: PASS_MARK_PATTERN, message: getText('assessments.create.passMarkInvalid')}}}
      inputMode="numeric"
    />
  );
}
