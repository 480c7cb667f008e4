import pLimit from 'p-limit';
import {getCachedImageName} from '../../../base/components/useCachedImage';
import {renderSopHtml} from './renderSopHtml';

const MAX_CONCURRENT_DOWNLOADS = 4;

async function readImage(files, url) {
  const name = getCachedImageName(url);
  await files.cacheImage({url, name});
  return files.readDataUri(name);
}

/**
 * Prints `sop` and opens the system share sheet. Images are embedded from the offline cache, because the print
 * engine does not wait for network images. Rejects when an image is neither cached nor reachable.
 */
export async function exportSopPdf({sop, platform: {files, pdf, share}, locale}) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const imageUris = await Promise.all(
    sop.steps.map(({imageUrl}) => imageUrl && limitConcurrency(() => readImage(files, imageUrl))),
  );
  const uri = await pdf.create({html: renderSopHtml({sop, imageUris, locale}), fileName: sop.title});
  await share.shareFile({uri, mimeType: 'application/pdf', title: sop.title});
}
