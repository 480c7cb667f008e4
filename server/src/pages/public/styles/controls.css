button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

button:enabled:active,
a:active {
  opacity: 0.75;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}

.button.outlined {
  border-color: var(--primary);
  background: none;
  color: var(--primary);
}

.button.destructive {
  --primary: var(--error);
}

.button.text {
  min-height: 48px;
  padding-inline: 8px;
  background: none;
  color: var(--primary);
  font-size: 0.9375rem;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  font-size: 1.25rem;
}

.toggle[aria-pressed='true'] .icon:first-child,
.toggle[aria-pressed='false'] .icon:last-child {
  display: none;
}

@media (hover: hover) {
  .button:not(:disabled):hover,
  .icon-button:hover,
  .header-button:hover {
    box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 8%, transparent);
  }
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  width: fit-content;
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.banner,
.note {
  position: relative;
  display: flex;
  gap: 8px;
  font-size: 0.875rem;
}

.banner {
  padding: 10px 12px;
  border-radius: 12px;
  font-weight: 500;
}

.note {
  color: var(--secondary-text);
}

.banner > .icon,
.note > .icon {
  height: 1.45em;
}

.banner > .user-text {
  flex: 1;
}

.symbol {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 50%;
}

.badge {
  position: absolute;
  right: 6px;
  bottom: 6px;
  display: flex;
  align-items: center;
  gap: 1px;
  padding: 2px 6px;
  border-radius: 6px;
  background: rgb(12 23 23 / 88%);
  color: #ffffff;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--outline);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

.video-frame {
  position: relative;
  overflow: hidden;
  background: var(--video-background);
}

.video-frame.rounded {
  border-radius: 12px;
}

.video-frame video {
  width: 100%;
  max-height: var(--video-max-height, 42svh);
  aspect-ratio: auto 16 / 9;
  object-fit: contain;
}

.video-error,
.video-converting {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 16px;
  background: var(--video-background);
  color: #ffffff;
  text-align: center;
}

.playback-buttons {
  display: flex;
  justify-content: center;
  gap: min(16px, 1.5vw);
  background: var(--video-background);
  color: #ffffff;
}

.playback-buttons .icon-button {
  flex: 0 1 64px;
  height: 64px;
  font-size: 1.5rem;
}

.playback-buttons :focus-visible {
  outline-color: #ffffff;
  outline-offset: -4px;
}

.speed-value {
  padding: 3px 7px;
  border: 2px solid;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}

.speed.slow .speed-value {
  border-color: #ffffff;
  background: #ffffff;
  color: #102525;
}
