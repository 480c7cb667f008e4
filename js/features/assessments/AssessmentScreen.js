import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {deleteAssessment, renewInvite, revokeInvite} from '../../base/api/assessments';
import {
  Banner,
  Button,
  Card,
  Chip,
  Column,
  Icon,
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
import {useTrainingRequest} from '../trainees/queries';
import {METHOD_STYLES, StatusChips, StyledChip} from '../trainees/statuses';
import {useDeletion} from '../trainees/useDeletion';
import {AssessmentOptions} from './AssessmentOptions';
import {AttemptList} from './AttemptList';
import {getPendingStyle} from './outcomes';
import {useAssessment} from './queries';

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
  const {id, traineeName, sopTitle, method, inviteUrl} = assessment;
  const {getText} = useLocale();
  const services = useServices();
  const confirmDeletion = useDeletion();
  const [isSharing, setIsSharing] = useState(isInitiallySharing);
  const createInvite = useTrainingRequest((api) => renewInvite(api, id));
  const stopInvite = useTrainingRequest((api) => revokeInvite(api, id));

  function removeAssessment() {
    confirmDeletion({
      title: getText('assessments.detail.deleteTitle'),
      message: getText('assessments.detail.deleteMessage', {name: traineeName}),
      sendRequest: () => deleteAssessment(services.api, id),
    });
  }

  const deleteButton = (
    <IconButton icon="trash-can-outline" label={getText('assessments.detail.delete')} onPress={removeAssessment} />
  );
  const isObserved = method === 'observed';
  const footer = (
    <Row isWrapping>
      <Button
        label={getText('assessments.detail.inviteLink')}
        icon={isObserved ? null : 'link-variant'}
        variant={isObserved ? 'outline' : 'primary'}
        onPress={() => setIsSharing(true)}
        style={styles.button}
      />
      {isObserved && (
        <Button
          label={getText('assessments.observation.start')}
          onPress={() => navigation.navigate('Observation', {assessmentId: id})}
          style={styles.button}
        />
      )}
    </Row>
  );
  return (
    <Screen header={<TitleBar title={getText('assessments.assessment')} actions={deleteButton} />} footer={footer}>
      <SummaryCard assessment={assessment} />
      <Results assessment={assessment} onSelect={(attemptId) => navigation.navigate('Result', {attemptId})} />
      <AssessmentOptions assessment={assessment} />
      <ShareSheet
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
        title={getText('assessments.detail.shareTitle', {name: traineeName})}
        description={getText(`assessments.detail.shareDescription.${method}`, {count: assessment.attemptLimit})}
        url={inviteUrl}
        subject={sopTitle}
        onCreate={createInvite}
        onRotate={createInvite}
        onStop={stopInvite}
      />
    </Screen>
  );
}

function SummaryCard({assessment}) {
  const {traineeName, sopTitle, method, passMark, inviteUrl, createdAt} = assessment;
  const {getText, formatDate} = useLocale();
  return (
    <Card>
      <Column gap="sm">
        <Text variant="heading">{traineeName}</Text>
        <Text color="secondaryText">{sopTitle}</Text>
        <Row gap="xs" isWrapping>
          <StatusChips qualification={assessment} />
          <StyledChip {...METHOD_STYLES[method]} />
          {method !== 'read' && <Chip icon="flag-checkered" label={getText('assessments.passMarkValue', {passMark})} />}
          <Chip icon="email-outline" label={getText('assessments.list.invited', {date: formatDate(createdAt)})} />
          {!inviteUrl && <Chip icon="link-variant-off" tone="warning" label={getText('assessments.detail.revoked')} />}
        </Row>
      </Column>
    </Card>
  );
}

function Results({assessment: {method, attempts, acknowledgements}, onSelect}) {
  const {getText, formatDateTime} = useLocale();
  if (attempts.length > 0) {
    return <AttemptList title={getText('assessments.detail.attempts')} attempts={attempts} onSelect={onSelect} />;
  }
  if (acknowledgements.length > 0) {
    return (
      <Card>
        <Column gap="md">
          {acknowledgements.map(({revision, createdAt}) => (
            <Row key={createdAt} gap="md">
              <Icon name="check-circle" color="success" />
              <Column isFlexible>
                <Text variant="title">{getText('assessments.detail.acknowledged', {number: revision})}</Text>
                <Text variant="small" color="secondaryText">
                  {formatDateTime(createdAt)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    );
  }
  const {icon, labelKey} = getPendingStyle({method});
  return (
    <Banner
      tone="info"
      icon={icon}
      message={getText(labelKey)}
      detail={getText(`assessments.detail.pendingMessage.${method}`)}
    />
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});
