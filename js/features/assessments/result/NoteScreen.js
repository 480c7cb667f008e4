import {useLocale} from '../../../base/i18n';
import {RemarkForm} from './RemarkForm';

const MAX_NOTE_LENGTH = 2000;

export function NoteScreen({route: {params}}) {
  const {getText} = useLocale();
  return (
    <RemarkForm
      attemptId={params.attemptId}
      title={getText('assessments.result.note')}
      label={getText('assessments.result.noteLabel')}
      hint={getText('assessments.result.noteHint')}
      initialText={params.managerNote ?? ''}
      maxLength={MAX_NOTE_LENGTH}
      createChanges={(text) => ({managerNote: text || null})}
    />
  );
}
