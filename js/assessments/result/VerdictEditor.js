import {updateAttempt} from '../../api/attempts';
import {ErrorBanner} from '../../components';
import {useLocale} from '../../i18n';
import {useAttemptMutation} from '../queries';
import {VerdictPicker} from './VerdictPicker';

/** Saves the manager's verdict for one step as soon as it is chosen. Choosing the current one marks it checked. */
export function VerdictEditor({attemptId, stepResult: {stepId, verdict}, onSaved}) {
  const {getText} = useLocale();
  const update = useAttemptMutation(attemptId, updateAttempt);
  return (
    <>
      <VerdictPicker
        label={getText('assessments.result.verdict')}
        value={update.isPending ? update.variables.verdicts[0].verdict : verdict}
        onChange={(chosenVerdict) =>
          update.mutate({verdicts: [{stepId, verdict: chosenVerdict}]}, {onSuccess: onSaved})
        }
      />
      <ErrorBanner error={update.error} />
    </>
  );
}
