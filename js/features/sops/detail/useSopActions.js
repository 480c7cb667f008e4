import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {archiveSop, deleteSop, regenerateSop, unarchiveSop} from '../../../base/api/sops';
import {showToast, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {removeDraft, selectHasChanges} from '../editor/draftsSlice';
import {useConfirmReplacement} from '../editor/useConfirmReplacement';
import {exportSopPdf} from '../pdf/exportSopPdf';
import {getSopQueryKey, useSopCacheUpdate} from '../useSop';
import {removeLocalCopies} from './removeLocalCopies';

/** The commands of the detail screen. One runs at a time, and `busyMessage` describes it. */
export function useSopActions(sop) {
  const navigation = useNavigation();
  const locale = useLocale();
  const services = useServices();
  const confirmAction = useConfirm();
  const confirmReplacement = useConfirmReplacement(sop.id);
  const updateCachedSop = useSopCacheUpdate(sop.id);
  const {getText, getErrorText} = locale;
  const {api, store, queryClient, platform, uploadQueue} = services;
  const {mutate, isPending, variables} = useMutation({
    mutationFn: ({runCommand}) => runCommand(),
    onError(error, {failureMessage}) {
      showToast(failureMessage ?? getErrorText(error), 'error');
      queryClient.invalidateQueries({queryKey: getSopQueryKey(sop.id)});
    },
  });

  function startCommand(command) {
    if (!isPending) {
      mutate(command);
    }
  }

  function startGeneration() {
    startCommand({
      busyMessage: getText('sops.detail.starting'),
      async runCommand() {
        await updateCachedSop(await regenerateSop(api, sop.id));
        store.dispatch(removeDraft({sopId: sop.id}));
      },
    });
  }

  function retryGeneration() {
    if (selectHasChanges(store.getState(), sop.id)) {
      confirmRegeneration();
    } else {
      startGeneration();
    }
  }

  function exportPdf() {
    startCommand({
      busyMessage: getText('sops.pdf.preparing'),
      failureMessage: getText('sops.pdf.failed'),
      runCommand: () => exportSopPdf({api, cachedSop: sop, platform, locale}),
    });
  }

  async function removeSop() {
    await deleteSop(api, sop.id);
    await Promise.all([uploadQueue.removeUpload(sop.id), removeLocalCopies(services, sop.id)]).catch(
      platform.crashReports.recordError,
    );
    navigation.popToTop();
    showToast(getText('sops.detail.deleted'));
  }

  function archive() {
    startCommand({
      busyMessage: getText('sops.detail.saving'),
      async runCommand() {
        await updateCachedSop(await archiveSop(api, sop.id));
        showToast(getText('sops.publishing.archivedToast'));
      },
    });
  }

  function unarchive() {
    startCommand({
      busyMessage: getText('sops.detail.saving'),
      runCommand: async () => updateCachedSop(await unarchiveSop(api, sop.id)),
    });
  }

  async function confirmArchiving() {
    const isConfirmed = await confirmAction({
      title: getText('sops.publishing.archiveTitle', {title: sop.title}),
      message: getText('sops.publishing.archiveMessage'),
      confirmLabel: getText('sops.publishing.archive'),
    });
    if (isConfirmed) {
      archive();
    }
  }

  async function offerArchiving() {
    const isConfirmed = await confirmAction({
      title: getText('sops.publishing.archiveInsteadTitle'),
      message: `${getText('sops.publishing.archiveInsteadMessage')}\n\n${getText('sops.publishing.archiveMessage')}`,
      confirmLabel: getText('sops.publishing.archive'),
      destructiveAlternative: {label: getText('sops.publishing.deleteAnyway'), onPress: confirmDeletion},
    });
    if (isConfirmed) {
      archive();
    }
  }

  async function confirmRegeneration() {
    const isConfirmed = await confirmReplacement({
      title: getText('sops.detail.regenerateTitle'),
      message: getText('sops.detail.regenerateMessage'),
      confirmLabel: getText('sops.detail.regenerate'),
    });
    if (isConfirmed) {
      startGeneration();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: getText('sops.detail.deleteTitle', {title: sop.title}),
      message: getText('sops.detail.deleteMessage'),
      confirmLabel: getText('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      startCommand({busyMessage: getText('sops.detail.deleting'), runCommand: removeSop});
    }
  }

  const busyMessage = isPending ? variables.busyMessage : null;
  return {
    busyMessage,
    retryGeneration,
    exportPdf,
    confirmRegeneration,
    confirmArchiving,
    unarchive,
    confirmDeletion: sop.hasConfirmedResults && !sop.archivedAt ? offerArchiving : confirmDeletion,
  };
}
