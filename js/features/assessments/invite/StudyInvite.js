import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {acknowledgeInvite} from '../../../base/api/assessments';
import {Banner, Button, Card, Column, ErrorBanner, Row, Screen, Text, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {SPACING} from '../../../base/theme';
import {useTrainingRefresh} from '../../trainees/queries';
import {METHOD_STYLES, StatusChips} from '../../trainees/statuses';
import {ConnectionBanner} from '../../uploads/ConnectionBanner';
import {findLatestAttempt} from '../outcomes';
import {AttemptFeedback} from './AttemptFeedback';
import {InviteSteps} from './InviteSteps';

/** The invite of a read or observed assessment, which takes no video. */
export function StudyInvite({token, invite}) {
  const {title, traineeName, method, attempts, acknowledgedAt, revision} = invite;
  const {getText} = useLocale();
  const [openedRevision] = useState(revision);
  const attempt = findLatestAttempt(attempts);
  const isOpen = invite.status !== 'qualified';
  const header = (
    <>
      <TitleBar title={getText('assessments.assessment')} />
      <ConnectionBanner />
    </>
  );
  return (
    // A new revision starts again at the top.
    <Screen key={revision} header={header}>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text color="secondaryText">{getText('assessments.invite.forTrainee', {name: traineeName})}</Text>
      </Column>
      <Row gap="xs" isWrapping>
        <StatusChips qualification={invite} />
      </Row>
      {revision !== openedRevision && <Banner isAlert icon="update" message={getText('assessments.invite.changed')} />}
      {isOpen && (
        <Banner
          tone="info"
          icon={METHOD_STYLES[method].icon}
          message={getText(`assessments.invite.instruction.${method}`)}
        />
      )}
      {attempt && <AttemptFeedback attempt={attempt} invite={invite} />}
      <InviteSteps token={token} invite={invite} />
      {method === 'read' &&
        (acknowledgedAt ? (
          <Acknowledged date={acknowledgedAt} />
        ) : (
          <AcknowledgementCard token={token} invite={invite} />
        ))}
    </Screen>
  );
}

function Acknowledged({date}) {
  const {getText, formatDate} = useLocale();
  return (
    <Banner
      tone="success"
      icon="check-circle"
      message={getText('assessments.invite.acknowledgedOn', {date: formatDate(date)})}
    />
  );
}

function AcknowledgementCard({token, invite: {traineeName, revision, isScoringAvailable}}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const acknowledgement = useMutation({
    mutationFn: () => acknowledgeInvite(api, token, revision),
    onSettled: useTrainingRefresh(),
  });
  if (!isScoringAvailable) {
    return <Banner icon="pause-circle-outline" message={getText('assessments.invite.acknowledgingPaused')} />;
  }
  return (
    <Card style={styles.card}>
      <Text>{getText('assessments.invite.statement', {name: traineeName, number: revision})}</Text>
      <ErrorBanner error={acknowledgement.error} />
      <Button
        label={getText('assessments.invite.acknowledge')}
        icon="check"
        isLoading={acknowledgement.isPending}
        onPress={() => acknowledgement.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.md}});
