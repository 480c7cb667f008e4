import {useController, useForm} from 'react-hook-form';
import {setSopTags} from '../../../base/api/tags';
import {Button, ChoiceRow, FormField, FormScreen, ListSection, QueryLoader} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {SopLoader} from '../SopLoader';
import {useSopCacheUpdate} from '../useSop';
import {addTypedNames, MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_SOP} from './tagNames';
import {describeTag, useTags} from './useTags';

/** Chooses the SOP's tags, which belong to no revision. */
export function SopTagsScreen({route}) {
  const {getText} = useLocale();
  const result = useTags();
  return (
    <SopLoader sopId={route.params.sopId}>
      {(sop) => (
        <QueryLoader result={result} title={getText('tags.title')}>
          {(tags) => <TagsForm sop={sop} tags={tags} />}
        </QueryLoader>
      )}
    </SopLoader>
  );
}

function TagsForm({sop: {id: sopId, tags: sopTags = []}, tags}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sopId);
  const form = useForm({defaultValues: {names: sopTags.map(({name}) => name), typedText: ''}});
  const {field: namesField} = useController({control: form.control, name: 'names'});
  const names = namesField.value;
  const knownNames = tags.map(({name}) => name);
  const rows = [...names.filter((name) => !knownNames.includes(name)).map((name) => ({name})), ...tags];
  const listNames = (values) => addTypedNames(values.names, values.typedText, knownNames);

  function validateNames(_typedText, values) {
    const allNames = listNames(values);
    if (allNames.some((name) => name.length > MAX_TAG_NAME_LENGTH)) {
      return getText('tags.nameTooLong', {limit: MAX_TAG_NAME_LENGTH});
    }
    return allNames.length <= MAX_TAGS_PER_SOP || getText('tags.tooMany', {limit: MAX_TAGS_PER_SOP});
  }

  async function addTypedTags() {
    if (await form.trigger('typedText')) {
      namesField.onChange(listNames(form.getValues()));
      form.resetField('typedText');
    }
  }

  function toggleName(name) {
    namesField.onChange(names.includes(name) ? names.filter((other) => other !== name) : [...names, name]);
  }

  async function saveTags(values) {
    const updatedSop = await setSopTags(api, sopId, listNames(values));
    await updateCachedSop(updatedSop);
    return updatedSop;
  }

  return (
    <FormScreen title={getText('tags.title')} form={form} saveValues={saveTags}>
      <FormField
        control={form.control}
        name="typedText"
        label={getText('tags.newTag')}
        hint={getText('tags.newTagHint')}
        rules={{validate: validateNames}}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedTags}
      />
      <Button label={getText('tags.add')} icon="plus" variant="tonal" onPress={addTypedTags} />
      {rows.length > 0 && (
        <ListSection>
          {rows.map((tag) => (
            <ChoiceRow
              key={tag.name}
              role="checkbox"
              label={tag.name}
              description={tag.shareUrl && getText('tags.sharedWarning')}
              value={!tag.shareUrl && (tag.id ? describeTag(tag, getText) : getText('tags.new'))}
              isChecked={names.includes(tag.name)}
              onPress={() => toggleName(tag.name)}
            />
          ))}
        </ListSection>
      )}
    </FormScreen>
  );
}
