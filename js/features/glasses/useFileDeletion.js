import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {showToast, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {getFileName} from './fileLabels';
import {getErrorCode, getProblemTexts} from './problems';

/** The selection among `files` and its deletion. Files that could not be deleted stay selected. */
export function useFileDeletion({files, updateFiles}) {
  const locale = useLocale();
  const {getText} = locale;
  const confirmAction = useConfirm();
  const {glasses} = useServices();
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedFiles = files.filter((file) => selectedIds.includes(file.fileId));

  const {mutate, data, error, isPending} = useMutation({
    mutationFn: (filesToDelete) => glasses.deleteFiles(filesToDelete),
    networkMode: 'always',
    onSuccess({deletedFiles, failedFiles}) {
      const deletedIds = deletedFiles.map((file) => file.fileId);
      updateFiles((listedFiles) => listedFiles.filter((file) => !deletedIds.includes(file.fileId)));
      if (failedFiles.length === 0) {
        showToast(getText('glasses.deleted', {count: deletedFiles.length}));
      }
    },
  });

  async function deleteSelection() {
    const isConfirmed = await confirmAction({
      title: getText('glasses.deleteTitle', {count: selectedFiles.length}),
      message: getText('glasses.deleteMessage'),
      confirmLabel: getText('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(selectedFiles);
    }
  }

  function getFailure() {
    if (data?.failedFiles.length > 0) {
      return {
        title: getText('glasses.deleteFailed', {count: data.failedFiles.length}),
        message: data.failedFiles.map((file) => getFileName(file, locale)).join('\n'),
      };
    }
    return error && getProblemTexts(getErrorCode(error), getText);
  }

  const isAllSelected = selectedFiles.length === files.length;
  return {
    selectedIds,
    selectedCount: selectedFiles.length,
    isAllSelected,
    isDeleting: isPending,
    failure: getFailure(),
    toggleFile: ({fileId}) =>
      setSelectedIds((ids) => (ids.includes(fileId) ? ids.filter((id) => id !== fileId) : [...ids, fileId])),
    toggleAll: () => setSelectedIds(isAllSelected ? [] : files.map((file) => file.fileId)),
    deleteSelection,
  };
}
