.player-header {
  display: flex;
  flex-wrap: wrap;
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

.player-body {
  flex: 1;
  overflow-y: auto;
  outline-offset: -3px;
}

.player-step {
  gap: 16px;
  padding: 20px;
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

@media (min-width: 900px), (orientation: landscape) and (min-width: 560px) {
  .player-body {
    --video-max-height: calc(100dvh - 190px);
    display: flex;
    align-items: safe center;
    justify-content: center;
    gap: 2vw;
    padding-inline: 3vw;
  }

  .player-body .video-frame {
    flex: 3;
    max-width: 1100px;
    border-radius: 16px;
  }

  .player-steps {
    flex: 2;
    max-width: 720px;
  }
}

@media (max-height: 480px) {
  .player-body .video-frame {
    flex: 1;
  }

  .player-step {
    gap: 8px;
    padding-block: 0 12px;
  }

  .player-step h2 {
    font-size: 1.375rem;
  }

  .player-step .caution {
    padding-block: 8px;
  }
}
