import {useForm} from 'react-hook-form';
import {updateAttempt} from '../../api/attempts';
import {FormField, FormScreen} from '../../components';
import {useLocale} from '../../i18n';
import {useAttemptMutation} from '../queries';

const MAX_NOTE_LENGTH = 2000;

export function NoteScreen({route: {params}}) {
  const {getText} = useLocale();
  const form = useForm({defaultValues: {managerNote: params.managerNote ?? ''}});
  const update = useAttemptMutation(params.attemptId, updateAttempt);
  return (
    <FormScreen
      isModal
      title={getText('assessments.result.note')}
      form={form}
      saveValues={({managerNote}) => update.mutateAsync({managerNote: managerNote.trim() || null})}
    >
      <FormField
        control={form.control}
        name="managerNote"
        label={getText('assessments.result.noteLabel')}
        hint={getText('assessments.result.noteHint')}
        rules={{
          maxLength: {
            value: MAX_NOTE_LENGTH,
            message: getText('assessments.result.noteTooLong', {limit: MAX_NOTE_LENGTH}),
          },
        }}
        multiline
        numberOfLines={8}
        autoFocus
      />
    </FormScreen>
  );
}
