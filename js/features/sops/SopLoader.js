import {QueryLoader} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SopSkeleton} from './SopSkeleton';
import {useSop} from './useSop';

/** Renders `children(sop, refetch)`, or the loading, deleted or error screen while there is no SOP to show. */
export function SopLoader({sopId, children}) {
  const {getText} = useLocale();
  const result = useSop(sopId);
  if (result.isPending) {
    return <SopSkeleton />;
  }
  const notFound = {
    icon: 'file-remove-outline',
    title: getText('sops.detail.missingTitle'),
    message: getText('sops.detail.missingMessage'),
  };
  return (
    <QueryLoader result={result} notFound={notFound}>
      {(sop) => children(sop, result.refetch)}
    </QueryLoader>
  );
}
