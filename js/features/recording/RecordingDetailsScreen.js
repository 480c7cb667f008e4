import {useState} from 'react';
import {EmptyState, Screen, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SubmitConfirmation} from './SubmitConfirmation';
import {TitleForm} from './TitleForm';

/** The last step before draft `route.params.draftId` is queued. */
export function RecordingDetailsScreen({route}) {
  const {getText} = useLocale();
  const {uploadQueue} = useServices();
  // A snapshot keeps the screen intact while it slides away after the draft is sent or discarded.
  const [draft] = useState(() => uploadQueue.getUpload(route.params.draftId));

  if (!draft) {
    return (
      <Screen header={<TitleBar isModal />}>
        <EmptyState icon="video-off-outline" tone="neutral" title={getText('recording.draftMissing')} />
      </Screen>
    );
  }
  const isNewSop = draft.kind === 'sop' && !draft.replacedSopId;
  return isNewSop ? <TitleForm draft={draft} /> : <SubmitConfirmation draft={draft} />;
}
