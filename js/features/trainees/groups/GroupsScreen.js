import {Button, EmptyState, ListRow, ListSection, QueryLoader, Screen, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useGroups} from '../queries';

export function GroupsScreen({navigation}) {
  const {getText} = useLocale();
  const title = getText('trainees.groups.title');
  const footer = (
    <Button label={getText('trainees.groups.create')} icon="plus" onPress={() => navigation.navigate('GroupName')} />
  );

  function renderRow({id, name, traineeCount, assignments}) {
    const counts = [
      getText('trainees.personCount', {count: traineeCount}),
      getText('trainees.sopCount', {count: assignments.length}),
    ];
    return (
      <ListRow
        key={id}
        icon="account-group-outline"
        iconColor="primary"
        label={name}
        description={counts.join(' · ')}
        onPress={() => navigation.navigate('Group', {groupId: id})}
      />
    );
  }

  return (
    <QueryLoader result={useGroups()} title={title}>
      {(groups) => (
        <Screen header={<TitleBar title={title} />} footer={footer}>
          {groups.length > 0 ? (
            <ListSection>{groups.map(renderRow)}</ListSection>
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={getText('trainees.groups.emptyTitle')}
              message={getText('trainees.groups.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </QueryLoader>
  );
}
