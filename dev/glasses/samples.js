import coffeeMachineVideo from '../samples/coffee-machine.mp4';
import flatTireVideo from '../samples/flat-tire.mp4';
import waterFilterVideo from '../samples/water-filter.mp4';
import coffeeMachineThumbnail from './thumbnails/coffee-machine.jpg';
import flatTireThumbnail from './thumbnails/flat-tire.jpg';
import waterFilterThumbnail from './thumbnails/water-filter.jpg';

const ASSETS = [
  {video: waterFilterVideo, thumbnail: waterFilterThumbnail, durationSec: 52},
  {video: coffeeMachineVideo, thumbnail: coffeeMachineThumbnail, durationSec: 30},
  {video: flatTireVideo, thumbnail: flatTireThumbnail, durationSec: 48},
];

/** The sample videos, loaded once from the bundler's server. `getAssetUrl` resolves an imported asset. */
export function createSamples(getAssetUrl) {
  async function fetchBytes(asset) {
    const response = await fetch(getAssetUrl(asset));
    return new Uint8Array(await response.arrayBuffer());
  }

  async function fetchContent({video, thumbnail}) {
    return {video: await fetchBytes(video), thumbnail: await fetchBytes(thumbnail)};
  }

  return ASSETS.map((assets) => {
    let content = null;
    return {durationSec: assets.durationSec, load: () => (content ??= fetchContent(assets))};
  });
}
