import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Button, Column, EmptyState, IconButton, PagedList, Row, SearchField, useSearch} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {CardRow} from '../CardRow';
import {FilterButton, useGroupOptions} from '../FilterButton';
import {usePrinting} from '../linkDelivery';
import {useGroups, useTraineePages} from '../queries';
import {TraineeRow} from '../TraineeRow';
import {RosterActions} from './RosterActions';

const INACTIVE_FILTER = 'inactive';

/** The workspace's people, with search, a group filter, and the ways to add and assign them. */
export function Roster() {
  const {getText} = useLocale();
  const {searchText, onChangeSearchText, query} = useSearch();
  const [filter, setFilter] = useState();
  const printing = usePrinting();
  const filterOptions = [...useGroupOptions(), {value: INACTIVE_FILTER, label: getText('trainees.inactivePeople')}];
  const group = useGroups().data?.find(({id}) => id === filter);
  const isInactive = filter === INACTIVE_FILTER;
  const result = useTraineePages({query, groupId: group?.id, isActive: isInactive ? false : undefined});
  const trainees = listPageItems(result.data);

  const header = (
    <Column gap="sm" style={styles.header}>
      <RosterActions group={group} />
      <SearchField label={getText('trainees.search')} value={searchText} onChangeText={onChangeSearchText} />
      <Row style={styles.filters}>
        <FilterButton
          title={getText('trainees.groups.group')}
          options={filterOptions}
          value={isInactive ? filter : group?.id}
          onChange={setFilter}
        />
        {!isInactive && !query && trainees.length > 0 && (
          <IconButton
            icon="printer-outline"
            color="primary"
            label={getText('trainees.link.printCards')}
            isDisabled={printing.isPending}
            onPress={() => printing.mutate({type: 'cards', groupId: group?.id})}
          />
        )}
      </Row>
    </Column>
  );
  const emptyState =
    query || group || isInactive ? (
      <EmptyState icon="account-search-outline" tone="neutral" title={getText('trainees.noMatches')} />
    ) : (
      <EmptyRoster />
    );
  return (
    <PagedList
      result={result}
      data={trainees}
      renderItem={({item, index}) => (
        <CardRow index={index} count={trainees.length}>
          <TraineeRow trainee={item} />
        </CardRow>
      )}
      ListHeaderComponent={header}
      emptyState={emptyState}
      contentStyle={styles.list}
    />
  );
}

function EmptyRoster() {
  const navigation = useNavigation();
  const {getText} = useLocale();
  return (
    <EmptyState
      icon="account-group-outline"
      title={getText('trainees.emptyTitle')}
      message={getText('trainees.emptyMessage')}
    >
      <Button label={getText('trainees.import.title')} onPress={() => navigation.navigate('ImportTrainees')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  header: {paddingBottom: SPACING.xs},
  filters: {justifyContent: 'space-between', marginTop: -SPACING.xs},
});
