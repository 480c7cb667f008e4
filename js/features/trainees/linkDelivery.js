import {useMutation} from '@tanstack/react-query';
import {createPrintout, sendLinkMails} from '../../base/api/trainees';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';

const MAX_RECIPIENT_COUNT = 500;

/** Returns the bodies of the POST /link-mails requests that reach these people and groups. */
export function listMailRequests({traineeIds = [], groupIds = []}) {
  const requests = groupIds.map((groupId) => ({groupId}));
  for (let index = 0; index < traineeIds.length; index += MAX_RECIPIENT_COUNT) {
    requests.push({traineeIds: traineeIds.slice(index, index + MAX_RECIPIENT_COUNT)});
  }
  return requests;
}

/** A mutation of `{traineeIds?, groupIds?}` that mails each person their link, and reports the outcome in a toast. */
export function useLinkMailing() {
  const {api} = useServices();
  const {getText, getErrorText} = useLocale();
  return useMutation({
    async mutationFn(recipients) {
      const totals = {sentCount: 0, skippedCount: 0};
      for (const request of listMailRequests(recipients)) {
        const {sentCount, skippedCount} = await sendLinkMails(api, request);
        totals.sentCount += sentCount;
        totals.skippedCount += skippedCount;
      }
      return totals;
    },
    onSuccess({sentCount, skippedCount}) {
      const sentText = getText('trainees.link.mailed', {count: sentCount});
      if (skippedCount === 0) {
        showToast(sentText);
      } else {
        showToast(`${sentText} ${getText('trainees.link.skipped', {count: skippedCount})}`, 'info');
      }
    },
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
}

/** A mutation of `{type, traineeId?, groupId?}` that opens the printable page in the browser. */
export function usePrinting() {
  const {api, platform} = useServices();
  const {getErrorText} = useLocale();
  return useMutation({
    mutationFn: async (printout) => platform.links.openUrl(await createPrintout(api, printout)),
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
}
