import {useForm} from 'react-hook-form';
import {updateAttempt} from '../../../base/api/attempts';
import {FormField, FormScreen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAttemptMutation} from '../queries';

/** A screen for one text of the manager. `createChanges(trimmedText)` returns the body of `updateAttempt`. */
export function RemarkForm({attemptId, title, label, hint, initialText, maxLength, createChanges, children}) {
  const {getText} = useLocale();
  const form = useForm({defaultValues: {text: initialText}});
  const update = useAttemptMutation(attemptId, updateAttempt);
  const tooLongMessage = getText('assessments.result.noteTooLong', {limit: maxLength});
  return (
    <FormScreen
      isModal
      title={title}
      form={form}
      saveValues={({text}) => update.mutateAsync(createChanges(text.trim()))}
    >
      {children}
      <FormField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        rules={{maxLength: {value: maxLength, message: tooLongMessage}}}
        multiline
        numberOfLines={8}
        autoFocus
      />
    </FormScreen>
  );
}
