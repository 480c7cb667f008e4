import {updateAttempt} from '../../../base/api/attempts';
import {showToast} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAttemptMutation} from '../queries';
import {getManagerComment} from './stepResults';
import {VerdictPicker} from './VerdictPicker';

/**
 * Saves the manager's verdict for one step as soon as it is chosen. Choosing the current one marks it checked. With
 * `isBlank`, none is preselected.
 */
export function VerdictEditor({attemptId, stepResult, isBlank, onSaved}) {
  const {getText, getErrorText} = useLocale();
  const {stepId, index, verdict} = stepResult;
  const update = useAttemptMutation(attemptId, updateAttempt);
  const savedVerdict = isBlank ? null : verdict;

  function saveVerdict(chosenVerdict) {
    // Without `comment`, the server would drop the manager's text together with the previous verdict.
    const comment = getManagerComment(stepResult) || undefined;
    // A toast, because the manager may be on another step by the time the request fails.
    update
      .mutateAsync({verdicts: [{stepId, verdict: chosenVerdict, comment}]}, {onSuccess: onSaved})
      .catch((error) =>
        showToast(
          `${getText('assessments.result.verdictNotSaved', {number: index + 1})} ${getErrorText(error)}`,
          'error',
        ),
      );
  }

  return (
    <VerdictPicker
      label={getText('assessments.result.verdict')}
      value={update.isPending ? update.variables.verdicts[0].verdict : savedVerdict}
      onChange={saveVerdict}
    />
  );
}
