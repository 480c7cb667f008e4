import {confirmAttempt, reopenAttempt} from '../../../base/api/attempts';
import {showToast, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAttemptMutation} from '../queries';

/** The mutation that confirms a result. `confirmResult` takes an optional function to call afterwards. */
export function useConfirmation(attemptId) {
  const {getText} = useLocale();
  const {mutate, isPending, error} = useAttemptMutation(attemptId, confirmAttempt);

  function confirmResult(onConfirmed) {
    mutate(undefined, {
      onSuccess() {
        showToast(getText('assessments.result.confirmedToast'));
        onConfirmed?.();
      },
    });
  }

  return {confirmResult, isPending, error};
}

/** Returns a function that asks the manager, and then withdraws the result's confirmation. */
export function useReopening(attemptId) {
  const {getText, getErrorText} = useLocale();
  const confirmAction = useConfirm();
  const {mutate} = useAttemptMutation(attemptId, reopenAttempt);

  return async function reopenResult() {
    const isAccepted = await confirmAction({
      title: getText('assessments.result.reopenTitle'),
      message: getText('assessments.result.reopenMessage'),
      confirmLabel: getText('assessments.result.reopenConfirm'),
    });
    if (isAccepted) {
      mutate(undefined, {onError: (error) => showToast(getErrorText(error), 'error')});
    }
  };
}
