import {useState} from 'react';
import {Button, Column, QueryLoader, Screen, SectionTitle, Text, TitleBar} from '../../../base/components';
import {GlassesChoices} from '../../glasses/GlassesChoices';
import {GlassesRecordingPrompt} from '../../glasses/GlassesRecordingPrompt';
import {useLocale} from '../../../base/i18n';
import {ConnectionBanner} from '../../uploads/ConnectionBanner';
import {UploadCard} from '../../uploads/UploadCard';
import {isQueued} from '../../uploads/uploadMachine';
import {useInviteUploads} from '../../uploads/useUploads';
import {AttemptList} from '../AttemptList';
import {findLatestAttempt} from '../outcomes';
import {useInvite} from '../queries';
import {AttemptFeedback} from './AttemptFeedback';
import {Briefing} from './Briefing';
import {InviteSteps} from './InviteSteps';
import {StudyInvite} from './StudyInvite';

/** What an invite link opens, signed in or not. A recording on this phone stays reachable whatever the link's state. */
export function InviteScreen({
  navigation,
  route: {
    params: {token, attemptId},
  },
}) {
  const {getText} = useLocale();
  const result = useInvite(token);
  const {uploads, rows: attempts} = useInviteUploads(token, result);
  const uploadCards = uploads.map((upload) => <UploadCard key={upload.id} upload={upload} />);
  const notFound = {
    title: getText('assessments.invite.revokedTitle'),
    message: getText('assessments.invite.revokedMessage'),
  };
  return (
    <QueryLoader
      result={result}
      title={getText('assessments.assessment')}
      notFound={notFound}
      persistentContent={uploadCards}
    >
      {(invite) =>
        ['read', 'observed'].includes(invite.method) ? (
          <StudyInvite token={token} invite={invite} />
        ) : (
          <InviteDetail
            token={token}
            initialAttemptId={attemptId}
            invite={invite}
            attempts={attempts}
            uploads={uploads}
            uploadCards={uploadCards}
            navigation={navigation}
          />
        )
      }
    </QueryLoader>
  );
}

/** The server counts an attempt once it has the video, so the videos queued on this phone are subtracted. */
function countRemainingAttempts({remainingAttemptCount}, uploads) {
  return remainingAttemptCount - uploads.filter(isQueued).length;
}

function InviteDetail({token, initialAttemptId, invite, attempts, uploads, uploadCards, navigation}) {
  const {title, revision, steps} = invite;
  const {getText} = useLocale();
  const [chosenAttemptId, setChosenAttemptId] = useState(initialAttemptId);
  const shownAttempt = attempts.find(({id}) => id === chosenAttemptId) ?? findLatestAttempt(attempts);
  const remainingCount = countRemainingAttempts(invite, uploads);
  const canRecord = invite.isScoringAvailable && remainingCount > 0;
  const target = {kind: 'attempt', assessmentId: invite.assessmentId, inviteToken: token, revision, steps, title};

  function openRecorder() {
    setChosenAttemptId(undefined);
    navigation.navigate('Recorder', {target});
  }

  const header = (
    <>
      <TitleBar title={getText('assessments.assessment')} />
      <ConnectionBanner />
    </>
  );
  const recordLabel = getText(
    attempts.length + uploads.length > 0 ? 'assessments.invite.recordAgain' : 'assessments.invite.record',
  );
  const footer = canRecord && <Button label={recordLabel} icon="record-circle-outline" onPress={openRecorder} />;
  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text color="secondaryText">{getText('assessments.invite.forTrainee', {name: invite.traineeName})}</Text>
      </Column>
      <GlassesRecordingPrompt attemptTarget={target} />
      {uploadCards}
      {attempts.length > 1 && (
        <AttemptList title={getText('assessments.list.own')} attempts={attempts} onSelect={setChosenAttemptId} />
      )}
      {shownAttempt && <AttemptFeedback attempt={shownAttempt} invite={invite} />}
      <Briefing invite={invite} remainingCount={remainingCount} />
      <InviteSteps token={token} invite={invite} />
      {canRecord && (
        <>
          <SectionTitle>{getText('assessments.invite.glasses')}</SectionTitle>
          <GlassesChoices target={target} />
        </>
      )}
    </Screen>
  );
}
