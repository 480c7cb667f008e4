import {QueryLoader} from '../../../base/components';
import {StepPlayer} from '../../sops/player/StepPlayer';
import {useInvite} from '../queries';

export function InvitePlayerScreen({navigation, route: {params}}) {
  const result = useInvite(params.token);
  return (
    <QueryLoader result={result}>
      {(invite) => (
        <StepPlayer sop={invite} isCached onRefreshUrl={result.refetch} onClose={() => navigation.goBack()} />
      )}
    </QueryLoader>
  );
}
