import {useState} from 'react';
import {useUser} from '../../base/api/useUser';
import {AddButton, FilterTabs, SearchField, TabHeader} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useUsedSopCount} from '../uploads/useUploads';
import {getWorkspaceName, useHasSeveralWorkspaces, useWorkspace} from '../workspaces/useWorkspace';
import {WorkspaceSheet} from '../workspaces/WorkspaceSheet';

/** `filterName` is 'all' or a publishing state. An empty Library has no search, filters or add button. */
export function LibraryHeader({
  isLibraryEmpty,
  searchText,
  onChangeSearchText,
  filterName,
  onSelectFilter,
  tagFilter,
  onAdd,
}) {
  const {getText} = useLocale();
  const workspace = useWorkspace();
  const canSwitch = useHasSeveralWorkspaces() && workspace !== null;
  const [isSwitching, setIsSwitching] = useState(false);
  const limit = useUser()?.sopLimit;
  const count = useUsedSopCount();
  const tabs = [
    {name: 'all', label: getText('library.allFilter')},
    {name: 'draft', label: getText('library.draftFilter')},
    workspace?.memberCount > 1 && {name: 'waiting', label: getText('library.waitingFilter')},
    {name: 'published', label: getText('library.publishedFilter')},
    {name: 'archived', label: getText('library.archivedFilter')},
  ].filter(Boolean);

  return (
    <TabHeader
      title={canSwitch ? getWorkspaceName(workspace, getText) : getText('common.libraryTab')}
      titleAction={canSwitch && {hint: getText('workspaces.switch'), onPress: () => setIsSwitching(true)}}
      subtitle={getText(limit ? 'library.freeCount' : 'library.proCount', {count, limit})}
      actions={
        !isLibraryEmpty && (
          <>
            {tagFilter}
            <AddButton label={getText('library.newSop')} onPress={onAdd} />
          </>
        )
      }
    >
      {!isLibraryEmpty && (
        <>
          <SearchField label={getText('library.search')} value={searchText} onChangeText={onChangeSearchText} />
          <FilterTabs tabs={tabs} selectedName={filterName} onSelect={onSelectFilter} />
        </>
      )}
      <WorkspaceSheet isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </TabHeader>
  );
}
