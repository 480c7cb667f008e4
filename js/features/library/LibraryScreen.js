import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {EmptyState, PagedList, Screen, SEARCH_DELAY_MS} from '../../base/components';
import {GlassesRecordingPrompt} from '../glasses/GlassesRecordingPrompt';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useTags} from '../sops/tags/useTags';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {UploadCard} from '../uploads/UploadCard';
import {useMergedUploads, useUsedSopCount} from '../uploads/useUploads';
import {OwnInvitations} from '../workspaces/OwnInvitations';
import {EmptyLibrary} from './EmptyLibrary';
import {KeptSopPrompt} from './KeptSopPrompt';
import {LibraryCard} from './LibraryCard';
import {LibraryHeader} from './LibraryHeader';
import {TagBar} from './tags/TagBar';
import {TagFilter} from './tags/TagFilter';
import {useOfflineSops} from './useOfflineSops';
import {useSopList} from './useSopList';

const getRowKey = ({upload, sop}) => (upload ? `upload ${upload.id}` : sop.id);
const renderRow = ({item}) => (item.upload ? <UploadCard upload={item.upload} /> : <LibraryCard sop={item.sop} />);

const listRows = (uploads, sops) => [...uploads.map((upload) => ({upload})), ...sops.map((sop) => ({sop}))];

export function LibraryScreen({navigation}) {
  const {getText} = useLocale();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const [filterName, setFilterName] = useState('all');
  const publishingState = filterName === 'all' ? undefined : filterName;
  const {data: tags = []} = useTags();
  const [selectedTagId, setSelectedTagId] = useState(null);
  // A tag that has been deleted stops filtering.
  const tag = tags.find(({id}) => id === selectedTagId);
  const tagId = tag?.id;
  const isFiltered = query !== '' || filterName !== 'all' || tag !== undefined;
  const {sops: onlineSops, result} = useSopList(query, {publishingState, tagId, isPolled: useIsFocused()});
  const offlineSops = useOfflineSops({query, publishingState, tagId});
  const sops = offlineSops ?? onlineSops;
  const merged = useMergedUploads(sops, {kind: 'sop'});
  const rows = useMemo(
    () => (isFiltered ? listRows([], sops) : listRows(merged.uploads, merged.rows)),
    [isFiltered, merged, sops],
  );
  const isListEmpty = rows.length === 0 && result.data !== undefined && !result.isPlaceholderData;
  // The count includes archived SOPs, which only their filter lists.
  const hasSops = useUsedSopCount() > 0;
  const isLibraryEmpty = isListEmpty && !isFiltered && !hasSops;
  const openNewSop = () => navigation.navigate('NewSop');

  const emptyState = isLibraryEmpty ? (
    <EmptyLibrary onRecord={openNewSop} />
  ) : (
    <EmptyState
      icon={query ? 'magnify' : 'filter-outline'}
      title={getText(query ? 'library.noMatchesTitle' : 'library.noneInFilterTitle')}
      message={getText(query ? 'library.noMatchesMessage' : 'library.noneInFilterMessage', {query})}
    />
  );
  const header = (
    <LibraryHeader
      isLibraryEmpty={isLibraryEmpty}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      filterName={filterName}
      onSelectFilter={setFilterName}
      tagFilter={tags.length > 0 && <TagFilter tags={tags} selectedTag={tag} onSelect={setSelectedTagId} />}
      onAdd={openNewSop}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ConnectionBanner />
      <KeptSopPrompt />
      {tag && <TagBar tag={tag} onClear={() => setSelectedTagId(null)} />}
      <PagedList
        result={result}
        data={rows}
        isLocal={offlineSops !== null}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <OwnInvitations style={styles.prompt} />
            <GlassesRecordingPrompt style={styles.prompt} />
          </>
        }
        emptyState={emptyState}
        offlineNote={getText('library.offlineNote')}
        contentStyle={styles.content}
      />
    </Screen>
  );
}

// The list's header is usually empty, but still adds one gap.
const styles = StyleSheet.create({content: {paddingTop: SPACING.xs}, prompt: {marginTop: SPACING.md}});
