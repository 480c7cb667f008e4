import {useForm} from 'react-hook-form';
import {renameTag} from '../../../base/api/tags';
import {FormField, FormScreen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {MAX_TAG_NAME_LENGTH} from '../../sops/tags/tagNames';

export function TagNameScreen({route}) {
  const {tag} = route.params;
  const {getText, getErrorText} = useLocale();
  const {api, queryClient} = useServices();
  const form = useForm({defaultValues: {name: tag.name}});

  async function saveName({name}) {
    try {
      const renamedTag = await renameTag(api, tag.id, name);
      await queryClient.invalidateQueries();
      return renamedTag;
    } catch (error) {
      if (error.code !== 'tag_name_in_use') {
        throw error;
      }
      form.setError('name', {message: getErrorText(error)});
      return null;
    }
  }

  return (
    <FormScreen title={getText('tags.rename')} form={form} saveValues={saveName}>
      <FormField
        control={form.control}
        name="name"
        label={getText('tags.name')}
        rules={{validate: (name) => name.trim() !== '' || getText('tags.nameRequired')}}
        maxLength={MAX_TAG_NAME_LENGTH}
        autoFocus
      />
    </FormScreen>
  );
}
