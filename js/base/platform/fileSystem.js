/**
 * Maps file names, which are relative to the documents directory, to the absolute paths that native libraries take.
 * Only names are persisted, because iOS changes the directory's path when the app is updated.
 */
export function createFileSystem({blobUtil, os}) {
  const {fs} = blobUtil;

  const getPath = (name) => `${fs.dirs.DocumentDir}/${name}`;
  const getFileUrl = (name) => `file://${getPath(name)}`;

  async function removePath(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  /** Creates the parent directory of `name` and returns the path to write to. */
  async function preparePath(name) {
    const path = getPath(name);
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (!(await fs.exists(directory))) {
      await fs.mkdir(directory).catch((error) => {
        // A concurrent call created the directory first.
        if (error.code !== 'EEXIST') {
          throw error;
        }
      });
    }
    // Android's manifest disables backups for the whole app.
    if (os === 'ios') {
      await blobUtil.ios.excludeFromBackupKey(directory);
    }
    return path;
  }

  /** Moves the file at `source`, a path or a file URL, to `targetName`. */
  async function moveFromPath(source, targetName) {
    const targetPath = await preparePath(targetName);
    // On iOS, mv fails when the target exists.
    await removePath(targetPath);
    await fs.mv(source.replace(/^file:\/\//, ''), targetPath);
  }

  return {getPath, getFileUrl, removePath, preparePath, moveFromPath};
}
