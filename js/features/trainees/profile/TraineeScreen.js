import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Chip,
  Column,
  IconButton,
  ProgressBar,
  QueryLoader,
  Row,
  Screen,
  Text,
  TitleBar,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {Avatar, getInitials} from '../Avatar';
import {usePrinting} from '../linkDelivery';
import {useRefreshOnFocus, useTraineeProfile} from '../queries';
import {describeProgress} from '../TraineeRow';
import {PersonalLinkSheet} from './PersonalLinkSheet';
import {TraineeMenu, useReactivation} from './TraineeMenu';
import {QualificationList, RecordList} from './trainingLists';

/** One person: what they are assigned, their records and their personal link. */
export function TraineeScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  useRefreshOnFocus();
  return (
    <QueryLoader result={useTraineeProfile(params.traineeId)} title={getText('trainees.profile.title')}>
      {(profile) => <TraineeProfile {...profile} navigation={navigation} />}
    </QueryLoader>
  );
}

function TraineeProfile({trainee, qualifications, records, navigation}) {
  const {getText} = useLocale();
  const [openSheet, setOpenSheet] = useState(null);
  const printing = usePrinting();
  const reactivation = useReactivation(trainee);
  const closeSheet = () => setOpenSheet(null);

  const actions = (
    <>
      <IconButton
        icon="printer-outline"
        label={getText('trainees.profile.printRecord')}
        isDisabled={printing.isPending}
        onPress={() => printing.mutate({type: 'record', traineeId: trainee.id})}
      />
      <IconButton icon="dots-vertical" label={getText('common.more')} onPress={() => setOpenSheet('menu')} />
    </>
  );
  const footer = trainee.isActive && (
    <Row isWrapping>
      <Button
        label={getText('trainees.link.title')}
        icon="qrcode"
        variant="outline"
        onPress={() => setOpenSheet('link')}
        style={styles.button}
      />
      <Button
        label={getText('trainees.assign')}
        onPress={() => navigation.navigate('Assign', {trainees: [trainee]})}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen header={<TitleBar title={getText('trainees.profile.title')} actions={actions} />} footer={footer}>
      <SummaryCard trainee={trainee} />
      {!trainee.isActive && (
        <Banner
          icon="account-off-outline"
          message={getText('trainees.profile.inactive')}
          detail={getText('trainees.profile.inactiveDetail')}
          action={{label: getText('trainees.profile.reactivate'), onPress: () => reactivation.mutate()}}
        />
      )}
      <QualificationList qualifications={qualifications} />
      <RecordList records={records} />
      <PersonalLinkSheet trainee={trainee} isVisible={openSheet === 'link'} onClose={closeSheet} />
      <TraineeMenu trainee={trainee} isVisible={openSheet === 'menu'} onClose={closeSheet} />
    </Screen>
  );
}

function SummaryCard({trainee}) {
  const {name, externalId, email, groups, assignedCount, qualifiedCount} = trainee;
  const {getText} = useLocale();
  const progressText = describeProgress(trainee, getText);
  const contactText = [externalId, email].filter(Boolean).join('\n');
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar isLarge text={getInitials(name)} />
        <Column isFlexible>
          <Text variant="heading">{name}</Text>
          {contactText !== '' && (
            <Text variant="small" color="secondaryText">
              {contactText}
            </Text>
          )}
        </Column>
      </Row>
      {groups.length > 0 && (
        <Row gap="xs" isWrapping>
          {groups.map((groupName) => (
            <Chip key={groupName} icon="account-group-outline" label={groupName} />
          ))}
        </Row>
      )}
      {assignedCount > 0 && (
        <Column gap="sm">
          <Text variant="label">{progressText}</Text>
          <ProgressBar progress={qualifiedCount / assignedCount} label={progressText} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg},
});
