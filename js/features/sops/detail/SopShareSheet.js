import {fetchSop, rotateSopLink, shareSop, stopSharingSop} from '../../../base/api/sops';
import {Banner} from '../../../base/components';
import {ShareSheet} from '../../../base/components/share';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useSopCacheUpdate} from '../useSop';

export function SopShareSheet({sop, isVisible, onClose}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  const storeLink = (shareUrl) => updateCachedSop({shareUrl, shareEnabled: shareUrl !== null});
  const createLink = () => shareSop(api, sop.id).then(storeLink);

  /** Another device may have revoked the cached link. Only an SOP that was never shared gets one without a tap. */
  async function prepareLink() {
    const {shareUrl, isSharingStopped} = await fetchSop(api, sop.id);
    await (shareUrl || isSharingStopped ? storeLink(shareUrl) : createLink());
  }

  return (
    <ShareSheet
      isVisible={isVisible}
      onClose={onClose}
      title={getText('sops.detail.shareTitle')}
      description={getText('sops.detail.shareDescription')}
      subject={sop.published?.title ?? sop.title}
      url={sop.shareUrl}
      onOpen={prepareLink}
      onCreate={createLink}
      onRotate={() => rotateSopLink(api, sop.id).then(storeLink)}
      onStop={() => stopSharingSop(api, sop.id).then(() => storeLink(null))}
    >
      {sop.publishedRevision !== null && sop.publishedRevision < sop.revision && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={getText('sops.publishing.linksShow', {number: sop.publishedRevision})}
        />
      )}
    </ShareSheet>
  );
}
