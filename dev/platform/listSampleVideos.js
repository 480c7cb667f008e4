/** Returns `{name, url}` for each video in dev/samples. `require.context` is webpack's. */
export function listSampleVideos() {
  const context = require.context('../samples', true, /^\.\/.*\.mp4$/);
  const videos = context.keys().map((key) => ({name: key.match(/([^/]+)\.mp4$/)[1], url: context(key)}));
  // The camera starts with the first video, so an expert's take precedes the trainees' longer-named ones.
  return videos.sort((first, second) => first.name.length - second.name.length);
}
