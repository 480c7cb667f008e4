import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {EmptyState, FloatingButton, PagedList, Screen, TabHeader} from '../../base/components';
import {GlassesRecordingPrompt} from '../glasses/GlassesRecordingPrompt';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {UploadCard} from '../uploads/UploadCard';
import {useMergedUploads} from '../uploads/useUploads';
import {EmptyLibrary} from './EmptyLibrary';
import {LibraryCard} from './LibraryCard';
import {PlanCounter} from './PlanCounter';
import {SearchField} from './SearchField';
import {useOfflineSops} from './useOfflineSops';
import {SEARCH_DELAY_MS, useSopList} from './useSopList';

const getRowKey = ({upload, sop}) => (upload ?? sop).id;
const renderRow = ({item}) => (item.upload ? <UploadCard upload={item.upload} /> : <LibraryCard sop={item.sop} />);

const listRows = (uploads, sops) => [...uploads.map((upload) => ({upload})), ...sops.map((sop) => ({sop}))];

export function LibraryScreen({navigation}) {
  const {getText} = useLocale();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const {sops: onlineSops, result} = useSopList(query, {isPolled: useIsFocused()});
  const offlineSops = useOfflineSops({query});
  const sops = offlineSops ?? onlineSops;
  const merged = useMergedUploads(sops, {kind: 'sop'});
  const rows = useMemo(
    () => (query ? listRows([], sops) : listRows(merged.uploads, merged.rows)),
    [query, merged, sops],
  );
  const isLibraryEmpty = rows.length === 0 && query === '' && result.data !== undefined && !result.isPlaceholderData;
  const openNewSop = () => navigation.navigate('NewSop');

  const emptyState = isLibraryEmpty ? (
    <EmptyLibrary onRecord={openNewSop} />
  ) : (
    <EmptyState
      icon="magnify"
      title={getText('library.noMatchesTitle')}
      message={getText('library.noMatchesMessage', {query})}
    />
  );
  const header = (
    <TabHeader title={getText('common.libraryTab')} actions={<PlanCounter />}>
      {!isLibraryEmpty && <SearchField value={searchText} onChangeText={setSearchText} />}
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ConnectionBanner />
      <PagedList
        result={result}
        data={rows}
        isLocal={offlineSops !== null}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={<GlassesRecordingPrompt style={styles.prompt} />}
        emptyState={emptyState}
        offlineNote={getText('library.offlineNote')}
        hasFloatingButton={!isLibraryEmpty}
        contentStyle={styles.content}
      />
      {!isLibraryEmpty && <FloatingButton label={getText('library.newSop')} onPress={openNewSop} />}
    </Screen>
  );
}

// The list's header is usually empty, but still adds one gap.
const styles = StyleSheet.create({content: {paddingTop: SPACING.xs}, prompt: {marginTop: SPACING.md}});
