import {useSelector} from 'react-redux';
import {useIsOffline} from '../../../base/api/connectionSlice';
import {Banner} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {selectHasChanges} from '../editor/draftsSlice';
import {ProcessingCard} from './ProcessingCard';
import {ReviewNotices} from './ReviewNotices';

/** What the author should know about an SOP that has steps. */
export function SopNotices({sop, actions, openEditor}) {
  const {getText, getErrorText} = useLocale();
  const isOffline = useIsOffline();
  const hasChanges = useSelector((state) => selectHasChanges(state, sop.id));
  if (isOffline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={getText('sops.detail.offline')}
        detail={getText('sops.editor.needsConnection')}
      />
    );
  }
  if (sop.status === 'processing') {
    return <ProcessingCard sop={sop} />;
  }
  return (
    <>
      {sop.status === 'failed' && (
        <Banner
          isAlert
          tone="error"
          icon="alert-circle-outline"
          message={getErrorText({code: sop.errorCode})}
          detail={getText('sops.detail.stepsKept')}
          action={{label: getText('common.retry'), onPress: actions.retryGeneration}}
        />
      )}
      {hasChanges ? (
        <Banner
          tone="info"
          icon="pencil-outline"
          message={getText('sops.detail.unsavedChanges')}
          action={{label: getText('common.continue'), onPress: () => openEditor()}}
        />
      ) : (
        <ReviewNotices sop={sop} onReview={actions.confirmReview} openEditor={openEditor} />
      )}
    </>
  );
}
