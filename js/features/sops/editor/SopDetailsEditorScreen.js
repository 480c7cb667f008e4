import {Screen, TextField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createFieldProps} from './createFieldProps';
import {updateDetails} from './draftsSlice';
import {EditorBar} from './EditorBar';
import {FlaggedStepsNote} from './FlaggedStepsNote';
import {PublishButton} from './PublishButton';
import {useDraft} from './useDraft';
import {useSaveDraft} from './useSaveDraft';
import {validateDetails} from './validation';

export function SopDetailsEditorScreen({route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const saving = useSaveDraft(sopId);
  if (!draft) {
    return null;
  }
  const form = {
    values: draft.content,
    errors: draft.isValidated ? validateDetails(draft.content) : {},
    onChange: (changes) => editDraft(updateDetails, {changes}),
    getText,
  };
  return (
    <Screen header={<EditorBar title={getText('sops.editor.details')} draft={draft} saving={saving} />}>
      <TextField label={getText('sops.editor.titleField')} {...createFieldProps(form, 'title')} />
      <TextField label={getText('sops.editor.purpose')} multiline {...createFieldProps(form, 'purpose')} />
      <TextField
        label={getText('sops.detail.tools')}
        hint={getText('sops.editor.toolsHint')}
        multiline
        {...createFieldProps(form, 'tools')}
      />
      <TextField label={getText('sops.editor.description')} multiline {...createFieldProps(form, 'description')} />
      <FlaggedStepsNote steps={draft.content.steps} />
      <PublishButton sopId={sopId} draft={draft} saving={saving} variant="outline" />
    </Screen>
  );
}
