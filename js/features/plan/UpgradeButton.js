import {Banner, Button} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useHasPermission} from '../workspaces/useWorkspace';

/** Upgrade, or whom to ask for a member who does not manage the plan. */
export function UpgradeButton({onPress, style}) {
  const {getText} = useLocale();
  return useHasPermission('managePlan') ? (
    <Button label={getText('plan.upgrade')} onPress={onPress} style={style} />
  ) : (
    <Banner tone="neutral" icon="account-key-outline" message={getText('workspaces.askAdmin')} style={style} />
  );
}
