export function readStoreSettings(_environment) {
  return {};
}
