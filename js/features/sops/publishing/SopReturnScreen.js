import {useForm} from 'react-hook-form';
import {returnSop} from '../../../base/api/sops';
import {FormField, FormScreen, showToast, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useSopCacheUpdate} from '../useSop';

const MAX_COMMENT_LENGTH = 1000;

export function SopReturnScreen({navigation, route}) {
  const {sopId, revision} = route.params;
  const {getText} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sopId);
  const form = useForm({defaultValues: {comment: ''}});

  function handleReturned(sop) {
    navigation.popTo('SopDetail', {sopId});
    updateCachedSop(sop);
    showToast(getText('sops.publishing.returnedToast'));
  }

  return (
    <FormScreen
      title={getText('sops.publishing.returnTitle', {number: revision})}
      form={form}
      saveValues={({comment}) => returnSop(api, sopId, {baseRevision: revision, comment: comment.trim()})}
      onSaved={handleReturned}
      submitLabel={getText('sops.publishing.returnToAuthor')}
    >
      <Text color="secondaryText">{getText('sops.publishing.returnMessage')}</Text>
      <FormField
        control={form.control}
        name="comment"
        label={getText('sops.publishing.returnComment')}
        rules={{validate: (comment) => comment.trim() !== '' || getText('sops.publishing.returnCommentRequired')}}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
