import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {FormField} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {DraftScreen} from './DraftScreen';
import {TITLE_LENGTH} from './fileTitles';
import {cleanOutline, OutlineField} from './OutlineField';
import {useSubmitDraft} from './useSubmitDraft';

const DESCRIPTION_LENGTH = {min: 0, max: 2000};

// The server stores no NUL, and pasted text can contain one.
const cleanText = (text) => text.replaceAll('\0', '').trim();

function hasLength(text, {min, max}) {
  const characterCount = [...cleanText(text)].length;
  return characterCount >= min && characterCount <= max;
}

/** Names a recorded SOP. What is typed is saved with the draft, so closing the form or the app loses none of it. */
export function TitleForm({draft}) {
  const {getText} = useLocale();
  const {uploadQueue, platform} = useServices();
  const submitDraft = useSubmitDraft(draft);
  const {control, handleSubmit, subscribe} = useForm({
    defaultValues: {title: draft.title, description: draft.description ?? '', outline: draft.outline ?? ''},
  });

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({type, values}) =>
          type === 'change' && uploadQueue.updateDraft(draft.id, {...values}).catch(platform.crashReports.recordError),
      }),
    [subscribe, uploadQueue, platform, draft.id],
  );

  const submitForm = handleSubmit(({title, description, outline}) =>
    submitDraft({title: cleanText(title), description: cleanText(description) || null, outline: cleanOutline(outline)}),
  );

  return (
    <DraftScreen
      draft={draft}
      title={getText('recording.detailsTitle')}
      submitLabel={getText('recording.createSop')}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="title"
        label={getText('recording.titleLabel')}
        hint={getText('recording.titleHint')}
        rules={{validate: (text) => hasLength(text, TITLE_LENGTH) || getText('recording.titleLength', TITLE_LENGTH)}}
        returnKeyType="done"
      />
      <OutlineField control={control} />
      <FormField
        control={control}
        name="description"
        label={getText('recording.descriptionLabel')}
        hint={getText('recording.descriptionHint')}
        rules={{
          validate: (text) =>
            hasLength(text, DESCRIPTION_LENGTH) || getText('recording.descriptionLength', DESCRIPTION_LENGTH),
        }}
        multiline
      />
    </DraftScreen>
  );
}
