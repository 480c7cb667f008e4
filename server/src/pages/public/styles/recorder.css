/* The recorder is dark in both color schemes. */
.recorder {
  --primary: #5ed4d4;
  --warning: #ffc566;
  --warning-container: #3d2a05;
  --scrim: rgb(12 23 23 / 82%);
  --record: #ff5247;
  background: #000000;
  color: #ffffff;
}

.recorder > video {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.recorder-header {
  display: grid;
  grid-template-columns: 56px 1fr 56px;
  align-items: center;
  padding: 12px 16px;
}

.recorder-header .icon-button {
  width: 56px;
  height: 56px;
  background: var(--scrim);
}

.recorder-timer {
  display: flex;
  align-items: center;
  justify-self: center;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 999px;
  background: var(--scrim);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.recorder-indicator {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--record);
}

.recorder-steps {
  width: calc(100% - 32px);
  max-width: 480px;
  max-height: 32dvh;
  margin-inline: 16px;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--scrim);
}

.recorder-step {
  display: grid;
  gap: 4px;
  padding: 12px 16px;
}

.recorder-step > :first-child {
  color: var(--primary);
  font-weight: 600;
}

.recorder-step .caution {
  margin-block: 4px;
}

.recorder-controls {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 128px));
  align-items: end;
  justify-content: center;
  gap: 12px 0;
  margin-top: auto;
  padding: 12px 8px max(16px, env(safe-area-inset-bottom));
  background: var(--scrim);
}

.recorder-hint {
  display: flex;
  grid-column: 1 / -1;
  justify-content: center;
  gap: 6px;
  font-size: 0.875rem;
}

.recorder-button {
  display: grid;
  justify-items: center;
  gap: 6px;
  border-radius: 12px;
  font-size: 0.8125rem;
}

.recorder-button span {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: rgb(255 255 255 / 18%);
  font-size: 1.25rem;
}

.shutter {
  grid-column: 2;
}

.shutter span {
  width: 80px;
  height: 80px;
  margin-bottom: 0;
  border: 4px solid #ffffff;
  background: none;
}

.shutter span::before {
  width: 62px;
  height: 62px;
  border-radius: 50%;
  background: var(--record);
  content: '';
}

.shutter[data-action='stop'] span::before {
  width: 32px;
  height: 32px;
  border-radius: 8px;
}

/* On a phone in landscape the controls form a column at the side. */
@media (max-height: 480px) and (orientation: landscape) {
  .recorder-header {
    margin-right: 128px;
  }

  .recorder-steps {
    max-width: 36vw;
    max-height: 70dvh;
  }

  .recorder-controls {
    position: absolute;
    inset: 0 0 0 auto;
    display: flex;
    flex-direction: column;
    align-items: center;
    width: 128px;
    padding-block: 8px;
  }

  .recorder-hint {
    display: none;
  }

  .recorder-button span {
    margin-bottom: 0;
  }
}
