import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, ChoiceRow, ErrorBanner, Sheet, showToast, Text, TextField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {getSopQueryKey, useSopCacheUpdate} from '../useSop';
import {getPublicationMethod, listFlaggedIds} from './publication';

const MAX_CHANGE_NOTE_LENGTH = 1000;

/** Confirms publishing the latest revision, or sending it for approval. */
export function PublishSheet({sop, isVisible, onClose}) {
  const {getText} = useLocale();
  // The note outlasts a tap beside the sheet, which closes it.
  const typedNote = useRef('');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={getText('sops.publishing.publishTitle')}>
      <PublishForm sop={sop} typedNote={typedNote} onClose={onClose} />
    </Sheet>
  );
}

function PublishForm({sop, typedNote, onClose}) {
  const {getText} = useLocale();
  const {api, queryClient} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  // A revision that arrives while the sheet covers the steps has not been read.
  const [baseRevision] = useState(sop.revision);
  const [changeNote, setChangeNote] = useState(typedNote.current);
  const [requiresRetraining, setRequiresRetraining] = useState(false);
  const method = getPublicationMethod(sop.canPublish);
  const flaggedCount = listFlaggedIds(sop.steps).length;

  function updateChangeNote(text) {
    typedNote.current = text;
    setChangeNote(text);
  }

  const publication = useMutation({
    mutationFn: () =>
      method.sendRequest(api, sop.id, {baseRevision, changeNote: changeNote.trim() || undefined, requiresRetraining}),
    async onSuccess(updatedSop) {
      updateChangeNote('');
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
      {sop.publishedRevision !== null && (
        <>
          <TextField
            label={getText('sops.publishing.changeNote')}
            value={changeNote}
            onChangeText={updateChangeNote}
            maxLength={MAX_CHANGE_NOTE_LENGTH}
          />
          <ChoiceRow
            role="checkbox"
            isChecked={requiresRetraining}
            label={getText('sops.publishing.retraining')}
            description={getText('sops.publishing.retrainingHint')}
            onPress={() => setRequiresRetraining(!requiresRetraining)}
            style={styles.option}
          />
        </>
      )}
      <ErrorBanner error={publication.error} />
      <Button
        label={getText(method.labelKey)}
        icon={method.icon}
        isLoading={publication.isPending}
        onPress={() => publication.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({option: {paddingHorizontal: 0, paddingVertical: 0}});
