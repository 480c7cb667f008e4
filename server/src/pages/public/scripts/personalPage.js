// Back from an assignment can restore this page from memory, with the statuses that it had before.
window.addEventListener('pageshow', ({persisted}) => {
  if (persisted) {
    location.reload();
  }
});
