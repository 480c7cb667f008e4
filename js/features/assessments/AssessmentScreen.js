import {useState} from 'react';
import {deleteAssessment, renewInvite, revokeInvite} from '../../base/api/assessments';
import {
  Button,
  Card,
  Chip,
  Column,
  EmptyState,
  IconButton,
  QueryLoader,
  Row,
  Screen,
  Text,
  TitleBar,
} from '../../base/components';
import {ShareSheet} from '../../base/components/share';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {AttemptList} from './AttemptList';
import {useAssessment, useAssessmentRefresh} from './queries';
import {useDeletion} from './useDeletion';

/** One trainee's invite and attempts. With `isSharing`, it opens on the invite link. */
export function AssessmentScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  return (
    <QueryLoader result={useAssessment(params.assessmentId)} title={getText('assessments.assessment')}>
      {(assessment) => (
        <AssessmentDetail assessment={assessment} isInitiallySharing={params.isSharing} navigation={navigation} />
      )}
    </QueryLoader>
  );
}

function AssessmentDetail({assessment, isInitiallySharing = false, navigation}) {
  const {id, traineeName, sopTitle, passMark, inviteUrl, attempts, createdAt} = assessment;
  const {getText, formatDate} = useLocale();
  const {api} = useServices();
  const refreshAssessments = useAssessmentRefresh();
  const confirmDeletion = useDeletion();
  const [isSharing, setIsSharing] = useState(isInitiallySharing);
  const createInvite = () => renewInvite(api, id).then(refreshAssessments);

  function removeAssessment() {
    confirmDeletion({
      title: getText('assessments.detail.deleteTitle'),
      message: getText('assessments.detail.deleteMessage', {name: traineeName}),
      sendRequest: () => deleteAssessment(api, id),
    });
  }

  return (
    <Screen
      header={
        <TitleBar
          title={getText('assessments.assessment')}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={getText('assessments.detail.delete')}
              onPress={removeAssessment}
            />
          }
        />
      }
      footer={
        <Button
          label={getText('assessments.detail.inviteLink')}
          icon="link-variant"
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <Card>
        <Column gap="sm">
          <Text variant="heading">{traineeName}</Text>
          <Text color="secondaryText">{sopTitle}</Text>
          <Row isWrapping>
            <Chip icon="flag-checkered" label={getText('assessments.passMarkValue', {passMark})} />
            <Chip icon="calendar-outline" label={getText('assessments.list.invited', {date: formatDate(createdAt)})} />
            {!inviteUrl && (
              <Chip icon="link-variant-off" tone="warning" label={getText('assessments.detail.revoked')} />
            )}
          </Row>
        </Column>
      </Card>
      {attempts.length === 0 ? (
        <EmptyState
          icon="email-fast-outline"
          title={getText('assessments.outcome.noAttempt')}
          message={getText('assessments.detail.noAttemptMessage')}
        />
      ) : (
        <AttemptList
          title={getText('assessments.detail.attempts')}
          attempts={attempts}
          onSelect={(attemptId) => navigation.navigate('Result', {attemptId})}
        />
      )}
      <ShareSheet
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
        title={getText('assessments.detail.shareTitle', {name: traineeName})}
        description={getText('assessments.detail.shareDescription', {count: assessment.attemptLimit})}
        url={inviteUrl}
        subject={sopTitle}
        onCreate={createInvite}
        onRotate={createInvite}
        onStop={() => revokeInvite(api, id).then(refreshAssessments)}
      />
    </Screen>
  );
}
