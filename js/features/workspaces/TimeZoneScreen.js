import {rawTimeZones} from '@vvo/tzdb';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {updateWorkspace} from '../../base/api/workspaces';
import {ChoiceRow, Column, EmptyState, Screen, SearchField, Text, TitleBar} from '../../base/components';
import {getDeviceTimeZone, useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useWorkspaceMutation} from './queries';
import {useWorkspace} from './useWorkspace';

const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();

export function formatTimeZone(name) {
  return name.replaceAll('_', ' ');
}

/** Returns the zones whose names, country or main cities contain `query`. Those in `firstNames` come first. */
export function findTimeZones(query, firstNames) {
  const firstZones = [...new Set(firstNames)].map((name) => ({
    group: [],
    mainCities: [],
    ...rawTimeZones.find(({group}) => group.includes(name)),
    name,
  }));
  return [...firstZones, ...rawTimeZones.filter(({name}) => !firstNames.includes(name))].filter(
    ({name, countryName, group, mainCities}) =>
      normalizeText([name, countryName, ...group, ...mainCities].join(' ')).includes(normalizeText(query.trim())),
  );
}

export function TimeZoneScreen({navigation}) {
  const {getText} = useLocale();
  const [query, setQuery] = useState('');
  const timeZone = useWorkspace()?.timeZone;
  const update = useWorkspaceMutation(updateWorkspace, {onSuccess: () => navigation.goBack()});
  const header = (
    <Column gap="sm" style={styles.header}>
      <Text variant="small" color="secondaryText">
        {getText('workspaces.timeZoneHint')}
      </Text>
      <SearchField label={getText('workspaces.searchTimeZones')} value={query} onChangeText={setQuery} />
    </Column>
  );
  return (
    <Screen header={<TitleBar title={getText('workspaces.timeZone')} />} isScrollable={false}>
      {header}
      <FlatList
        role="radiogroup"
        aria-label={getText('workspaces.timeZone')}
        data={findTimeZones(query, [timeZone, getDeviceTimeZone()].filter(Boolean))}
        keyExtractor={({name}) => name}
        renderItem={({item: {name, mainCities}}) => (
          <ChoiceRow
            label={formatTimeZone(name)}
            description={mainCities.join(', ')}
            isChecked={name === timeZone}
            isDisabled={update.isPending}
            onPress={() => update.mutate({timeZone: name})}
          />
        )}
        ListEmptyComponent={<EmptyState icon="earth" tone="neutral" title={getText('workspaces.noTimeZones')} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  list: {paddingBottom: SPACING.xxl},
});
