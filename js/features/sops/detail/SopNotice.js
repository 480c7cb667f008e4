import {useNavigation} from '@react-navigation/native';
import {useIsOffline} from '../../../base/api/connectionSlice';
import {Banner} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {UploadCard} from '../../uploads/UploadCard';
import {useReplacementUpload} from '../../uploads/useUploads';
import {ReturnNotice} from '../history/RevisionContent';
import {hasUnwrittenSteps} from '../publishing/publication';
import {ProcessingCard} from './ProcessingCard';

const NARRATION_KEYS = {
  absent: 'sops.detail.narrationAbsent',
  unintelligible: 'sops.detail.narrationUnintelligible',
  unavailable: 'sops.detail.narrationUnavailable',
};

/** The most urgent thing to know about an SOP that has steps. Usually there is none. */
export function SopNotice({sop, onRetry}) {
  const {getText, getErrorText} = useLocale();
  const isOffline = useIsOffline();
  const navigation = useNavigation();
  const replacement = useReplacementUpload(sop.id);
  if (replacement) {
    return <UploadCard upload={replacement} />;
  }
  if (isOffline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={getText('sops.detail.offline')}
        detail={getText('sops.editor.needsConnection')}
      />
    );
  }
  if (sop.archivedAt) {
    return <Banner tone="neutral" icon="archive-outline" message={getText('sops.publishing.archivedNotice')} />;
  }
  if (sop.status === 'processing') {
    return <ProcessingCard sop={sop} />;
  }
  if (sop.status === 'failed') {
    return (
      <Banner
        isAlert
        tone="error"
        icon="alert-circle-outline"
        message={getErrorText({code: sop.errorCode})}
        detail={getText('sops.detail.stepsKept')}
        action={{label: getText('common.retry'), onPress: onRetry}}
      />
    );
  }
  if (sop.latest?.returnedAt) {
    return <ReturnNotice revision={sop.latest} />;
  }
  const narrationKey = hasUnwrittenSteps(sop) && NARRATION_KEYS[sop.narrationStatus];
  const action = {
    label: getText('imports.pasteSteps'),
    onPress: () => navigation.navigate('SopOutline', {sopId: sop.id}),
  };
  return narrationKey ? (
    <Banner tone="neutral" icon="microphone-off" message={getText(narrationKey)} action={action} />
  ) : null;
}
