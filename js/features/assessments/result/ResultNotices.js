import {Banner} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

/** The review status of a scored attempt, and its critical steps that are not done. `action` goes with the status. */
export function ResultNotices({attempt, stepResults, action}) {
  const {getText, formatDate} = useLocale();
  const criticalSteps = stepResults.filter(({isCritical, verdict}) => isCritical && verdict !== 'done');
  const doubtfulCount = stepResults.filter(({needsReview}) => needsReview).length;
  return (
    <>
      {attempt.reviewedAt ? (
        <Banner
          tone="success"
          icon="account-check-outline"
          message={getText(
            attempt.isScoredManually ? 'assessments.result.scoredManually' : 'assessments.result.confirmed',
          )}
          detail={[attempt.reviewedBy, formatDate(attempt.reviewedAt)].filter(Boolean).join(' · ')}
          action={action}
        />
      ) : (
        <Banner
          icon="creation"
          message={getText(
            attempt.isScoredManually ? 'assessments.result.manualUnconfirmed' : 'assessments.result.unreviewed',
          )}
          detail={doubtfulCount > 0 && getText('assessments.result.doubtfulCount', {count: doubtfulCount})}
          action={action}
        />
      )}
      {criticalSteps.length > 0 && (
        <Banner
          tone="error"
          icon="alert-octagon-outline"
          message={getText('assessments.result.criticalMisses', {count: criticalSteps.length})}
          detail={criticalSteps.map(({index, title}) => `${index + 1}. ${title}`).join('\n')}
        />
      )}
    </>
  );
}
