import pLimit from 'p-limit';
import {isNetworkError} from '../../../base/api/ApiError';
import {fetchRevision, fetchSop} from '../../../base/api/sops';
import {getCachedImageName} from '../../../base/components/useCachedImage';
import {renderSopHtml} from './renderSopHtml';

const MAX_CONCURRENT_DOWNLOADS = 4;

async function readImage(files, url) {
  const name = getCachedImageName(url);
  await files.cacheImage({url, name});
  return files.readDataUri(name);
}

/** Offline there is no way to know whether the cached link was revoked, so the copy has none. */
async function fetchCurrentSop(api, cachedSop) {
  try {
    return await fetchSop(api, cachedSop.id);
  } catch (error) {
    if (!isNetworkError(error)) {
      throw error;
    }
    return {...cachedSop, shareUrl: null};
  }
}

/** A PDF goes to workers, so it has the revision that the link shows, and no later draft. */
async function fetchShownSop(api, cachedSop) {
  const sop = await fetchCurrentSop(api, cachedSop);
  if (sop.publishedRevision === null || sop.publishedRevision === sop.revision) {
    return sop;
  }
  const published = await fetchRevision(api, sop.id, sop.publishedRevision);
  return {...sop, ...published, latest: published, publishingState: 'published'};
}

/**
 * Prints the SOP and opens the system share sheet. Images are embedded from the offline cache, because the print
 * engine does not wait for network images. Rejects when an image, or the published revision, is neither cached nor
 * reachable.
 */
export async function exportSopPdf({api, cachedSop, platform: {files, pdf, share}, locale}) {
  const sop = await fetchShownSop(api, cachedSop);
  const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const imageUris = await Promise.all(
    sop.steps.map(({imageUrl}) => imageUrl && limitConcurrency(() => readImage(files, imageUrl))),
  );
  const uri = await pdf.create({html: renderSopHtml({sop, imageUris, locale}), fileName: sop.title});
  await share.shareFile({uri, mimeType: 'application/pdf', title: sop.title});
}
