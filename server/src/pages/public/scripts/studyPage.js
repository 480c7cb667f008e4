import {bindActions, showState} from './dom.js';
import {postJson} from './invite/api.js';
import {initializePage} from './page.js';
import {initializeProcedure} from './procedure.js';

const REQUEST_TIMEOUT_MS = 20_000;
// After these the page itself says what has changed: the plan has ended, or the link was revoked.
const RELOAD_STATUSES = [402, 404];

function reloadFromTop() {
  window.scrollTo(0, 0);
  location.reload();
}

function initializeAcknowledgement(form) {
  const player = document.getElementById('player');
  const submitButton = form.querySelector('button');
  const setState = (state) => showState(form.querySelectorAll('[data-states]'), state);

  async function sendAcknowledgement() {
    const {token, revision} = form.dataset;
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      await postJson({path: `/invites/${token}/acknowledge`, body: {revision: Number(revision)}, signal});
      reloadFromTop();
    } catch (error) {
      if (RELOAD_STATUSES.includes(error.status)) {
        reloadFromTop();
      } else {
        setState(error.code === 'stale_revision' ? 'stale' : 'failed');
        submitButton.disabled = false;
      }
    }
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    setState('idle');
    submitButton.disabled = true;
    sendAcknowledgement();
  });
  bindActions(form, {reload: reloadFromTop});

  // The player closes by going back in the history, which would otherwise restore the earlier scroll position.
  history.scrollRestoration = 'manual';
  player.addEventListener('close', () => {
    if (player.returnValue === 'finished') {
      player.returnValue = '';
      form.querySelector('input')?.focus({preventScroll: true});
      form.scrollIntoView({block: 'center'});
    }
  });
}

const {renewUrl} = initializePage();
initializeProcedure(renewUrl);
const form = document.getElementById('acknowledgement');
if (form) {
  initializeAcknowledgement(form);
}
