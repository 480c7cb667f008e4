/** Returns a function that calls `load` on first use, and returns the same promise from then on. */
export function createLazyLoader(load) {
  let promise;
  return (...parameters) => (promise ??= load(...parameters));
}
