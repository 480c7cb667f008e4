import {EmptyState, Screen, TabHeader} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {OwnAttemptList} from './list/OwnAttemptList';

/** The Assessments tab of a member who does not manage training. */
export function OwnAttemptsScreen() {
  const {getText} = useLocale();
  const emptyState = (
    <EmptyState
      icon="clipboard-check-outline"
      title={getText('workspaces.noTrainingTitle')}
      message={getText('workspaces.noTrainingMessage')}
    />
  );
  return (
    <Screen header={<TabHeader title={getText('common.assessmentsTab')} />} isScrollable={false}>
      <ConnectionBanner />
      <OwnAttemptList emptyState={emptyState} />
    </Screen>
  );
}
