import {useUser} from '../../base/api/useUser';
import {Screen, TitleBar} from '../../base/components';
import {UpgradePrompt} from '../plan/UpgradePrompt';

/** Renders `children` on the Pro plan, and otherwise a screen named `title` that offers the upgrade. */
export function ProGate({title, children}) {
  if (useUser()?.plan === 'pro') {
    return children;
  }
  return (
    <Screen header={<TitleBar isModal title={title} />}>
      <UpgradePrompt reason="assessments" />
    </Screen>
  );
}
