export function isStorageFull(error) {
  return error.code === 'ENOSPC' || error.code === 'EDQUOT';
}
