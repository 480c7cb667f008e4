import {useSelector} from 'react-redux';
import {Button, EmptyState, SkeletonList} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {UploadCard} from '../../uploads/UploadCard';
import {useMergedUploads} from '../../uploads/useUploads';
import {selectHasChanges} from '../editor/draftsSlice';
import {ProcessingCard} from './ProcessingCard';

/** The state of an SOP that has no steps yet: uploading, processing or failed. */
export function PendingSop({sop, actions, openEditor}) {
  const {getText} = useLocale();
  const upload = useMergedUploads([sop], {kind: 'sop'}).uploads.find(({id}) => id === sop.id);
  if (upload) {
    return <UploadCard upload={upload} />;
  }
  if (sop.status === 'uploading') {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={getText('library.waitingForVideo')}
        message={getText('sops.detail.uploadingMessage')}
      />
    );
  }
  if (sop.status === 'failed') {
    return <GenerationFailure sop={sop} actions={actions} openEditor={openEditor} />;
  }
  return (
    <>
      <ProcessingCard sop={sop} />
      <SkeletonList rowCount={3} />
    </>
  );
}

function GenerationFailure({sop, actions, openEditor}) {
  const {getText, getErrorText} = useLocale();
  const hasChanges = useSelector((state) => selectHasChanges(state, sop.id));
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={getErrorText({code: sop.errorCode})}
      message={getText(sop.canRetry ? 'sops.detail.failedMessage' : 'sops.detail.videoMissingMessage')}
    >
      {sop.canRetry && <Button label={getText('common.retry')} icon="refresh" onPress={actions.retryGeneration} />}
      {!sop.canRetry && sop.canDelete && (
        <Button
          label={getText('sops.detail.delete')}
          icon="delete-outline"
          variant="outline"
          onPress={actions.confirmDeletion}
        />
      )}
      {sop.videoUrl && (
        <Button
          label={getText(hasChanges ? 'sops.detail.continueWriting' : 'sops.detail.writeSteps')}
          icon="pencil-outline"
          variant="outline"
          onPress={() => openEditor()}
        />
      )}
    </EmptyState>
  );
}
