import {SopLoader} from '../SopLoader';
import {StepPlayer} from './StepPlayer';

export function StepPlayerScreen({navigation, route}) {
  return (
    <SopLoader sopId={route.params.sopId}>
      {(sop, refetch) => <StepPlayer sop={sop} isCached onRefreshUrl={refetch} onClose={() => navigation.goBack()} />}
    </SopLoader>
  );
}
