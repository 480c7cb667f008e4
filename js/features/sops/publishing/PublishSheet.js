import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {Banner, Sheet, showToast, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {getSopQueryKey, useSopCacheUpdate} from '../useSop';
import {getPublicationMethod, listFlaggedIds} from './publication';
import {PublicationForm} from './PublicationForm';

/** Confirms publishing the latest revision, or sending it for approval. */
export function PublishSheet({sop, isVisible, onClose}) {
  const {getText} = useLocale();
  const typedNote = useRef('');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={getText('sops.publishing.publishTitle')}>
      <PublishSheetContent sop={sop} typedNote={typedNote} onClose={onClose} />
    </Sheet>
  );
}

function PublishSheetContent({sop, typedNote, onClose}) {
  const {getText} = useLocale();
  const {api, queryClient} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  // A revision that arrives while the sheet covers the steps has not been read.
  const [baseRevision] = useState(sop.revision);
  const method = getPublicationMethod(sop.canPublish);
  const flaggedCount = listFlaggedIds(sop.steps).length;

  const publication = useMutation({
    mutationFn: (fields) => method.sendRequest(api, sop.id, {baseRevision, ...fields}),
    async onSuccess(updatedSop) {
      typedNote.current = '';
      await updateCachedSop(updatedSop);
      showToast(getText(method.toastKey, {number: updatedSop.revision}));
      onClose();
    },
    onError: () => queryClient.invalidateQueries({queryKey: getSopQueryKey(sop.id)}),
  });

  return (
    <>
      <Text color="secondaryText">{getText(method.messageKey)}</Text>
      {flaggedCount > 0 && (
        <Banner icon="help-circle-outline" message={getText('sops.publishing.flagsCleared', {count: flaggedCount})} />
      )}
      <PublicationForm
        isFirstPublication={sop.publishedRevision === null}
        typedNote={typedNote}
        error={publication.error}
        label={getText(method.labelKey)}
        icon={method.icon}
        isLoading={publication.isPending}
        onSubmit={publication.mutate}
      />
    </>
  );
}
