/** Calls `handlers[name]` with the element when an element in `root` with `data-action="name"` is activated. */
export function bindActions(root, handlers) {
  root.addEventListener('click', (event) => {
    const element = event.target.closest('[data-action]');
    handlers[element?.dataset.action]?.(element);
  });
}

/** Shows the `elements` whose `data-states` list contains `state`, and hides the others. */
export function showState(elements, state) {
  for (const element of elements) {
    element.hidden = !element.dataset.states.split(' ').includes(state);
  }
}

export function showOnlyIndex(elements, visibleIndex) {
  elements.forEach((element, index) => {
    element.hidden = index !== visibleIndex;
  });
}

/** Rewrites the dates in `root`, which the server formats in UTC, for the browser's time zone. */
export function localizeDates(root) {
  const dateFormat = new Intl.DateTimeFormat(document.documentElement.lang, {dateStyle: 'medium'});
  for (const element of root.querySelectorAll('time')) {
    element.textContent = dateFormat.format(new Date(element.dateTime));
  }
}
