import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {deleteGroup, updateGroup} from '../../../base/api/trainees';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  ListSection,
  MenuSheet,
  PagedList,
  QueryLoader,
  Row,
  Screen,
  SectionTitle,
  TitleBar,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {SPACING} from '../../../base/theme';
import {CardRow} from '../CardRow';
import {useLinkMailing, usePrinting} from '../linkDelivery';
import {useGroups, useTraineePages, useTrainingMutation} from '../queries';
import {TraineeRow} from '../TraineeRow';
import {useDeletion} from '../useDeletion';
import {AddMembersSheet} from './AddMembersSheet';
import {GroupAssignments} from './GroupAssignments';

/** One group: its members, their links, and the SOPs that a newcomer gets. */
export function GroupScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  const title = getText('trainees.groups.group');

  function renderGroup(groups) {
    const group = groups.find(({id}) => id === params.groupId);
    return group ? (
      <GroupDetail group={group} navigation={navigation} />
    ) : (
      <Screen header={<TitleBar title={title} />}>
        <EmptyState icon="link-variant-off" tone="neutral" title={getText('errors.not_found')} />
      </Screen>
    );
  }

  return (
    <QueryLoader result={useGroups()} title={title}>
      {renderGroup}
    </QueryLoader>
  );
}

function GroupDetail({group, navigation}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const confirmDeletion = useDeletion();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function removeGroup() {
    confirmDeletion({
      title: getText('trainees.groups.deleteTitle', {name: group.name}),
      message: getText('trainees.groups.deleteMessage'),
      sendRequest: () => deleteGroup(api, group.id),
    });
  }

  const menuItems = [
    {
      icon: 'pencil-outline',
      label: getText('trainees.groups.rename'),
      onPress: () => navigation.navigate('GroupName', {group}),
    },
    {icon: 'trash-can-outline', label: getText('trainees.groups.delete'), isDestructive: true, onPress: removeGroup},
  ];
  const menuButton = (
    <IconButton icon="dots-vertical" label={getText('common.more')} onPress={() => setOpenSheet('menu')} />
  );
  const footer = (
    <Row isWrapping>
      <Button
        label={getText('trainees.groups.addPeople')}
        variant="outline"
        onPress={() => setOpenSheet('members')}
        style={styles.button}
      />
      <Button
        label={getText('trainees.assign')}
        onPress={() => navigation.navigate('Assign', {groups: [group]})}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen header={<TitleBar title={group.name} actions={menuButton} />} footer={footer} isScrollable={false}>
      <MemberList group={group} />
      <MenuSheet isVisible={openSheet === 'menu'} onClose={closeSheet} title={group.name} items={menuItems} />
      {openSheet === 'members' && <AddMembersSheet group={group} onClose={closeSheet} />}
    </Screen>
  );
}

function MemberList({group}) {
  const {getText} = useLocale();
  const result = useTraineePages({groupId: group.id});
  const members = listPageItems(result.data);
  const removal = useTrainingMutation(
    (api, traineeId) => updateGroup(api, group.id, {removeTraineeIds: [traineeId]}),
    getText('trainees.groups.removed'),
  );

  function renderMember({item: trainee, index}) {
    return (
      <CardRow index={index} count={members.length}>
        <Row gap="xs">
          <TraineeRow trainee={{...trainee, groups: []}} />
          <IconButton
            icon="account-minus-outline"
            color="secondaryText"
            label={getText('trainees.groups.remove', {name: trainee.name})}
            isDisabled={removal.isPending}
            onPress={() => removal.mutate(trainee.id)}
          />
        </Row>
      </CardRow>
    );
  }

  const hasMembers = group.traineeCount > 0;
  const header = (
    <Column gap="md" style={styles.header}>
      {hasMembers && <LinkSection groupId={group.id} />}
      <GroupAssignments group={group} />
      {hasMembers && <SectionTitle>{getText('trainees.personCount', {count: group.traineeCount})}</SectionTitle>}
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon="account-plus-outline"
      title={getText('trainees.groups.noMembersTitle')}
      message={getText('trainees.groups.noMembersMessage')}
    />
  );
  return (
    <PagedList
      result={result}
      data={members}
      renderItem={renderMember}
      ListHeaderComponent={header}
      emptyState={emptyState}
      contentStyle={styles.list}
    />
  );
}

function LinkSection({groupId}) {
  const {getText} = useLocale();
  const mailing = useLinkMailing();
  const printing = usePrinting();
  return (
    <ListSection>
      <ListRow
        icon="printer-outline"
        label={getText('trainees.link.printCards')}
        description={getText('trainees.link.printCardsHint')}
        trailingIcon="open-in-new"
        isDisabled={printing.isPending}
        onPress={() => printing.mutate({type: 'cards', groupId})}
      />
      <ListRow
        icon="email-outline"
        label={getText('trainees.link.mailAll')}
        description={getText('trainees.link.mailAllHint')}
        trailingIcon={null}
        isDisabled={mailing.isPending}
        onPress={() => mailing.mutate({groupIds: [groupId]})}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
  list: {gap: 0, paddingTop: SPACING.sm},
  header: {paddingBottom: SPACING.sm},
});
