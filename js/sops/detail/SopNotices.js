import {useSelector} from 'react-redux';
import {useIsOffline} from '../../api/connectionSlice';
import {Banner} from '../../components';
import {useLocale} from '../../i18n';
import {selectHasChanges} from '../editor/draftsSlice';
import {ProcessingCard} from './ProcessingCard';

const NARRATION_KEYS = {
  absent: 'sops.detail.narrationAbsent',
  unintelligible: 'sops.detail.narrationUnintelligible',
  unavailable: 'sops.detail.narrationUnavailable',
};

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
        <WordingNotice sop={sop} openEditor={openEditor} />
      )}
    </>
  );
}

function WordingNotice({sop, openEditor}) {
  const {getText} = useLocale();
  const flaggedIds = sop.steps.filter((step) => step.needsReview).map((step) => step.id);
  const narrationKey = NARRATION_KEYS[sop.narrationStatus];
  const explanation = narrationKey && !sop.reviewedAt ? getText(narrationKey) : null;
  if (flaggedIds.length === 0) {
    return explanation && <Banner tone="neutral" icon="microphone-off" message={explanation} />;
  }
  return (
    <Banner
      icon="help-circle-outline"
      message={getText('sops.detail.flaggedCount', {count: flaggedIds.length})}
      detail={explanation}
      action={{label: getText('sops.detail.check'), onPress: () => openEditor({stepId: flaggedIds[0], flaggedIds})}}
    />
  );
}
