import {useMemo, useState} from 'react';
import {useDebounce} from 'use-debounce';
import {EmptyState, ErrorState, FloatingButton, Screen, SkeletonList, TabHeader} from '../components';
import {useLocale} from '../i18n';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {useUploads} from '../uploads/useUploads';
import {EmptyLibrary} from './EmptyLibrary';
import {LibraryList} from './LibraryList';
import {PlanCounter} from './PlanCounter';
import {SearchField} from './SearchField';
import {useSopList} from './useSopList';

const SEARCH_DELAY_MS = 250;

/** A recording on this phone stands in for its SOP until the server has stored the video. */
function mergeRows(uploads, sops) {
  const uploadIds = new Set(uploads.map((upload) => upload.id));
  return [
    ...uploads.map((upload) => ({upload})),
    ...sops.filter((sop) => !uploadIds.has(sop.id)).map((sop) => ({sop})),
  ];
}

export function LibraryScreen({navigation}) {
  const {getText} = useLocale();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const {sops, result} = useSopList(query);
  const uploads = useUploads({kind: 'sop'});
  const rows = useMemo(() => mergeRows(query ? [] : uploads, sops), [query, uploads, sops]);
  const isLibraryEmpty = rows.length === 0 && query === '' && result.data !== undefined && !result.isPlaceholderData;
  const openNewSop = () => navigation.navigate('NewSop');

  function renderEmptyState() {
    if (isLibraryEmpty) {
      return <EmptyLibrary onRecord={openNewSop} />;
    }
    if (result.error) {
      return <ErrorState error={result.error} onRetry={result.refetch} />;
    }
    if (result.isPending || result.isPlaceholderData) {
      return <SkeletonList />;
    }
    return (
      <EmptyState
        icon="magnify"
        title={getText('library.noMatchesTitle')}
        message={getText('library.noMatchesMessage', {query})}
      />
    );
  }

  const header = (
    <TabHeader title={getText('common.libraryTab')} actions={<PlanCounter />}>
      {!isLibraryEmpty && <SearchField value={searchText} onChangeText={setSearchText} />}
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ConnectionBanner />
      <LibraryList rows={rows} result={result} emptyState={renderEmptyState()} hasFloatingButton={!isLibraryEmpty} />
      {!isLibraryEmpty && <FloatingButton label={getText('library.newSop')} onPress={openNewSop} />}
    </Screen>
  );
}
