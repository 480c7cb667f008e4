import {useForm} from 'react-hook-form';
import {applyOutline} from '../../base/api/sops';
import {FormScreen, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {cleanOutline, OutlineField} from '../recording/OutlineField';
import {discardChanges, selectHasChanges} from './editor/draftsSlice';
import {useConfirmReplacement} from './editor/useConfirmReplacement';
import {useSopCacheUpdate} from './useSop';

/** Replaces the steps of an SOP by pasted ones, whose clips the server then finds. */
export function SopOutlineScreen({navigation, route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {api, store} = useServices();
  const confirmReplacement = useConfirmReplacement(sopId);
  const updateCachedSop = useSopCacheUpdate(sopId);
  const form = useForm({defaultValues: {outline: ''}});
  const hasChanges = () => selectHasChanges(store.getState(), sopId);

  async function sendOutline({outline}) {
    const question = {
      title: getText('imports.replaceStepsTitle'),
      message: getText('imports.outlineMessage'),
      confirmLabel: getText('imports.useSteps'),
    };
    return !hasChanges() || (await confirmReplacement(question))
      ? applyOutline(api, sopId, cleanOutline(outline))
      : null;
  }

  function showSop(sop) {
    if (hasChanges()) {
      store.dispatch(discardChanges({sopId}));
    }
    updateCachedSop(sop);
    navigation.popTo('SopDetail', {sopId});
  }

  return (
    <FormScreen
      title={getText('imports.pasteSteps')}
      form={form}
      saveValues={sendOutline}
      onSaved={showSop}
      submitLabel={getText('imports.useSteps')}
    >
      <Text color="secondaryText">{getText('imports.outlineMessage')}</Text>
      <OutlineField control={form.control} isRequired />
    </FormScreen>
  );
}
