import {useState} from 'react';
import {Button, Chip, Column, ListSection, QueryLoader, Screen, SectionTitle, Text, TitleBar} from '../../components';
import {GlassesChoices} from '../../glasses/GlassesChoices';
import {GlassesRecordingPrompt} from '../../glasses/GlassesRecordingPrompt';
import {useLocale} from '../../i18n';
import {StepPlayer} from '../../sops/player/StepPlayer';
import {StepCard} from '../../sops/StepCard';
import {ToolChips} from '../../sops/ToolChips';
import {ConnectionBanner} from '../../uploads/ConnectionBanner';
import {UploadCard} from '../../uploads/UploadCard';
import {useUploads} from '../../uploads/useUploads';
import {AttemptRow} from '../AttemptRow';
import {useInvite} from '../queries';
import {AttemptFeedback} from './AttemptFeedback';
import {Briefing} from './Briefing';

/** What an invite link opens, signed in or not. A recording on this phone stays reachable whatever the link's state. */
export function InviteScreen({
  navigation,
  route: {
    params: {token},
  },
}) {
  const {getText} = useLocale();
  const result = useInvite(token);
  const uploads = useUploads({kind: 'attempt', inviteToken: token});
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
      {(invite) => (
        <InviteDetail
          token={token}
          invite={invite}
          uploads={uploads}
          uploadCards={uploadCards}
          navigation={navigation}
        />
      )}
    </QueryLoader>
  );
}

export function InvitePlayerScreen({navigation, route: {params}}) {
  const result = useInvite(params.token);
  return (
    <QueryLoader result={result}>
      {(invite) => (
        <StepPlayer sop={invite} isCached onRefreshUrl={result.refetch} onClose={() => navigation.goBack()} />
      )}
    </QueryLoader>
  );
}

function InviteDetail({token, invite, uploads, uploadCards, navigation}) {
  const {title, revision, steps} = invite;
  const {getText, formatDate} = useLocale();
  const [chosenAttemptId, setChosenAttemptId] = useState(null);
  const attempts = invite.attempts.filter((attempt) => !uploads.some((upload) => upload.id === attempt.id));
  const shownAttempt = attempts.find(({id}) => id === chosenAttemptId) ?? attempts[0];
  const remainingCount =
    invite.remainingAttemptCount - uploads.filter(({status, isCreated}) => status === 'queued' && !isCreated).length;
  const canRecord = invite.isScoringAvailable && remainingCount > 0;
  const target = {kind: 'attempt', inviteToken: token, revision, steps, title};

  const header = (
    <>
      <TitleBar title={getText('assessments.assessment')} />
      <ConnectionBanner />
    </>
  );
  const recordLabel = getText(
    attempts.length + uploads.length > 0 ? 'assessments.invite.recordAgain' : 'assessments.invite.record',
  );
  const footer = canRecord && (
    <Button
      label={recordLabel}
      icon="record-circle-outline"
      onPress={() => navigation.navigate('Recorder', {target})}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text color="secondaryText">{getText('assessments.invite.forTrainee', {name: invite.traineeName})}</Text>
      </Column>
      <GlassesRecordingPrompt inviteToken={token} />
      {uploadCards}
      {attempts.length > 1 && (
        <ListSection title={getText('assessments.list.own')}>
          {attempts.map((attempt) => (
            <AttemptRow
              key={attempt.id}
              avatarText={attempt.number}
              title={formatDate(attempt.createdAt)}
              attempt={attempt}
              onPress={() => setChosenAttemptId(attempt.id)}
            />
          ))}
        </ListSection>
      )}
      {shownAttempt && <AttemptFeedback attempt={shownAttempt} invite={invite} />}
      <Briefing invite={invite} remainingCount={remainingCount} />
      <Button
        label={getText('assessments.invite.watch')}
        icon="play"
        variant="tonal"
        onPress={() => navigation.navigate('InvitePlayer', {token})}
      />
      <SectionTitle>{getText('common.stepCount', {count: steps.length})}</SectionTitle>
      {invite.reviewedAt === null && (
        <Chip tone="warning" icon="creation" label={getText('assessments.invite.draft')} />
      )}
      {invite.purpose ? <Text variant="small">{invite.purpose}</Text> : null}
      <ToolChips tools={invite.tools} />
      {steps.map((step, index) => (
        <StepCard key={step.id} step={step} index={index} isCached />
      ))}
      {canRecord && (
        <>
          <SectionTitle>{getText('assessments.invite.glasses')}</SectionTitle>
          <GlassesChoices target={target} />
        </>
      )}
    </Screen>
  );
}
