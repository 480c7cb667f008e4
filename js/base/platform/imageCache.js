/** Adds `cacheImage` to a files service. Concurrent calls for one name share a download. */
export function withImageCache(files) {
  const pendingByName = new Map();

  async function downloadIfMissing({url, name}) {
    if ((await files.getSize(name)) === null) {
      const {status} = await files.download({url, name});
      if (status !== 200) {
        throw new Error(`image download returned status ${status}`);
      }
    }
    return files.getUri(name);
  }

  function cacheImage({url, name}) {
    if (!pendingByName.has(name)) {
      pendingByName.set(
        name,
        downloadIfMissing({url, name}).finally(() => pendingByName.delete(name)),
      );
    }
    return pendingByName.get(name);
  }

  return {...files, cacheImage};
}
