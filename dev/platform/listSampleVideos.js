/** Returns `{name, url}` for each video in dev/samples. `require.context` is webpack's. */
export function listSampleVideos() {
  const context = require.context('../samples', true, /^\.\/.*\.mp4$/);
  return context.keys().map((key) => ({name: key.match(/([^/]+)\.mp4$/)[1], url: context(key)}));
}
