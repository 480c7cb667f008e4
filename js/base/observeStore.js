/** Calls `listener(value, previousValue)` whenever the selected value changes. Returns the unsubscribe function. */
export function observeStore(store, selectValue, listener) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
