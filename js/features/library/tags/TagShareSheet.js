import {useMutation} from '@tanstack/react-query';
import {fetchTags, getLabelsUrl, rotateTagLink, shareTag, stopSharingTag} from '../../../base/api/tags';
import {Banner, Button, ErrorBanner} from '../../../base/components';
import {ShareSheet} from '../../../base/components/share';
import {useLocale} from '../../../base/i18n';
import {usePlatform} from '../../../base/platform/PlatformContext';
import {useServices} from '../../../base/ServicesContext';
import {TAGS_QUERY_KEY} from '../../sops/tags/useTags';

export function TagShareSheet({tag, isVisible, onClose}) {
  const {getText} = useLocale();
  const {api, queryClient} = useServices();
  const {links} = usePlatform();
  // A phone prints through its browser.
  const printing = useMutation({mutationFn: () => links.openUrl(getLabelsUrl(tag.shareUrl))});
  const omittedCount = tag.sopCount - tag.shareableSopCount;

  async function storeLink(shareUrl) {
    // A response that was requested before the change would undo it.
    await queryClient.cancelQueries({queryKey: TAGS_QUERY_KEY});
    queryClient.setQueryData(TAGS_QUERY_KEY, (tags) =>
      tags.map((other) => (other.id === tag.id ? {...other, shareUrl} : other)),
    );
  }

  return (
    <ShareSheet
      isVisible={isVisible}
      onClose={onClose}
      title={getText('tags.shareTitle', {name: tag.name})}
      description={getText('tags.shareDescription')}
      subject={tag.name}
      url={tag.shareUrl}
      // Another device may have revoked the cached link.
      onOpen={async () => queryClient.setQueryData(TAGS_QUERY_KEY, await fetchTags(api))}
      onCreate={() => shareTag(api, tag.id).then(storeLink)}
      onRotate={() => rotateTagLink(api, tag.id).then(storeLink)}
      onStop={() => stopSharingTag(api, tag.id).then(() => storeLink(null))}
    >
      {omittedCount > 0 && (
        <Banner tone="neutral" icon="information-outline" message={getText('tags.omitted', {count: omittedCount})} />
      )}
      <ErrorBanner error={printing.error} />
      {tag.shareUrl && (
        <Button
          label={getText('tags.print')}
          icon="printer-outline"
          variant="tonal"
          onPress={() => printing.mutate()}
        />
      )}
    </ShareSheet>
  );
}
