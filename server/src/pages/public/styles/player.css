.player-content {
  display: grid;
  flex: 1;
  grid-template:
    'header' auto
    'stage' minmax(38%, 1fr)
    'steps' minmax(0, auto)
    'actions' auto / 100%;
  min-height: 0;
  background: var(--background);
}

.player-header {
  display: flex;
  flex-wrap: wrap;
  grid-area: header;
  align-items: center;
  padding: 4px 4px 12px;
}

.player-header .icon-button {
  width: 56px;
  height: 56px;
}

.player-position {
  flex: 1;
  font-size: 1.125rem;
  font-weight: 600;
}

.player-progress {
  display: flex;
  gap: min(4px, 0.6vw);
  width: 100%;
  padding-inline: 12px;
}

.player-progress span {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: var(--outline);
}

.player-progress .reached {
  background: var(--accent);
}

.player-stage {
  display: grid;
  grid-area: stage;
  grid-template: minmax(0, 1fr) auto / 100%;
  min-height: 0;
}

.player-stage video {
  height: 100%;
  max-height: none;
}

.player-steps {
  grid-area: steps;
  overflow-y: auto;
  outline-offset: -3px;
}

/* The minimum height keeps the picture still between steps with short texts. */
.player-step {
  min-height: 18dvh;
  padding: 16px 20px;
  font-size: 1.1875rem;
}

.player-step h2 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.player-step img {
  width: 100%;
  max-height: 36svh;
  border-radius: 12px;
  object-fit: contain;
}

.player-step .caution {
  padding: 12px 16px;
  font-size: 1.0625rem;
}

.player-actions {
  display: flex;
  grid-area: actions;
  justify-content: center;
  gap: 12px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--outline);
  background: var(--surface);
}

.player-actions .button {
  flex: 2;
  max-width: 400px;
  min-height: 64px;
  padding-inline: 12px;
  font-size: 1.125rem;
}

.player-actions .outlined {
  flex: 1;
  max-width: 200px;
}

.player-actions span {
  display: flex;
  align-items: center;
  gap: 8px;
}

/* Full screen keeps the step's title and caution, and moves the step buttons beside the playback buttons. */
.player:not(.expanded) .expanded-only {
  display: none;
}

.player.expanded .player-content:has(.video-frame:not([hidden])) {
  grid-template: 'stage' minmax(0, 1fr) / 100%;

  & :is(.player-header, .player-actions, .player-step > :not(h2, .caution)) {
    display: none;
  }

  & .player-steps {
    z-index: 1;
    grid-area: stage;
    place-self: start;
    max-height: 40%;
  }

  & .player-step {
    align-items: start;
    gap: 4px;
    min-height: 0;
    padding: 8px;
  }

  & .player-step :is(h2, .caution) {
    padding: 6px 12px;
    border-radius: 10px;
    font-size: 1rem;
  }

  & .player-step h2 {
    background: rgb(12 23 23 / 88%);
    color: #ffffff;
  }
}

.player-content:has(.video-frame[hidden]) {
  grid-template: 'header' auto 'steps' minmax(0, 1fr) 'actions' auto / 100%;

  & .player-stage {
    display: none;
  }

  & .player-step {
    max-width: 720px;
    margin-inline: auto;
  }
}

@media (orientation: landscape) and (min-width: 560px) {
  .player-content {
    grid-template:
      'stage header' auto
      'stage steps' minmax(0, 1fr)
      'stage actions' auto / minmax(0, 1fr) clamp(280px, 36%, 460px);
  }
}

@media (max-height: 600px) {
  .player-header {
    padding-block: 0 4px;
  }

  .player-step {
    gap: 8px;
    padding: 10px 16px;
    font-size: 1rem;
  }

  .player-step h2 {
    font-size: 1.25rem;
  }

  .player-step .caution {
    padding: 8px 12px;
    font-size: 0.9375rem;
  }

  .player-actions {
    padding-block: 8px max(8px, env(safe-area-inset-bottom));
  }
}
