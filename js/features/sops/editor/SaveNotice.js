import {useNavigation, useRoute} from '@react-navigation/native';
import {useIsOffline} from '../../../base/api/connectionSlice';
import {Banner} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {isSopDeleted} from '../useSop';
import {findProblem} from './validation';

const WARNING_PROPS = {isAlert: true, isFullWidth: true};
const ERROR_PROPS = {...WARNING_PROPS, tone: 'error', icon: 'alert-circle-outline'};

/** Says why `draft` cannot be saved, or why its save failed with `error`. */
export function SaveNotice({draft, error, onDismiss}) {
  const {getText, getErrorText} = useLocale();
  const isOffline = useIsOffline();
  const problem = draft.isValidated && findProblem(draft.content);
  // With the keyboard open, a banner leaves a small phone no room for the fields.
  const action = {label: getText('sops.editor.dismiss'), onPress: onDismiss};
  if (problem) {
    return <ValidationNotice problem={problem} />;
  }
  if (isOffline) {
    return (
      <Banner
        {...WARNING_PROPS}
        icon="cloud-off-outline"
        message={getText('sops.editor.savingNeedsConnection')}
        detail={getText('sops.editor.changesKept')}
      />
    );
  }
  if (error?.code === 'stale_revision') {
    return (
      <Banner
        {...WARNING_PROPS}
        icon="call-merge"
        message={getErrorText(error)}
        detail={getText('sops.editor.changesMerged')}
        action={action}
      />
    );
  }
  if (isSopDeleted(error)) {
    return <Banner {...ERROR_PROPS} message={getText('sops.detail.missingTitle')} />;
  }
  return (
    error && (
      <Banner
        {...ERROR_PROPS}
        message={getErrorText(error)}
        detail={getText('sops.editor.changesKept')}
        action={action}
      />
    )
  );
}

function ValidationNotice({problem}) {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  const {getText} = useLocale();
  const {routeName, stepId} = problem;
  const isOnOtherScreen = routeName && (routeName !== name || stepId !== params.stepId);
  const action = {
    label: getText('sops.editor.showProblem'),
    onPress: () => navigation.navigate(routeName, {sopId: params.sopId, stepId}, {merge: true}),
  };
  return <Banner {...ERROR_PROPS} message={getText(problem.key, problem)} action={isOnOtherScreen && action} />;
}
