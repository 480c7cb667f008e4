.score {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}

.score-text {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column;
}

.score-text .chip {
  margin-bottom: 6px;
}

.score-text h1 {
  font-size: 1.375rem;
}

.score-details {
  gap: 0 12px;
  width: 100%;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}

.ring {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(5.5rem, 26vw, 7.5rem);
  background: none;
}

.ring > * {
  grid-area: 1 / 1;
}

.ring svg {
  width: 100%;
  fill: none;
  stroke: currentColor;
  stroke-width: 9;
}

.ring-track {
  stroke: var(--outline);
}

.ring p {
  color: var(--text);
  font-size: 0.8125rem;
  line-height: 1.1;
  text-align: center;
}

.ring strong {
  display: block;
  font-size: 2.125rem;
  letter-spacing: -0.03em;
}

.timeline {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 8px 12px;
  margin-top: 10px;
}

.timeline ol {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
}

.timeline li {
  position: relative;
  display: flex;
  align-items: baseline;
  justify-content: center;
  gap: 1px;
  min-width: 1.5rem;
  padding: 6px 2px;
  border-radius: 7px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.timeline .icon {
  align-self: center;
  width: 1em;
  height: 1em;
}

.weight-1 {
  flex-grow: 1;
}

.weight-2 {
  flex-grow: 2;
}

.weight-3 {
  flex-grow: 3;
}

.weight-4 {
  flex-grow: 4;
}

.timeline-legend {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}

.result-groups {
  gap: 24px;
}

.verdict {
  gap: 8px;
}

.verdict-heading {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 8px;
}

.verdict-heading > :first-child {
  padding-top: 2px;
}

.verdict-heading .chip {
  flex: none;
  max-width: 50%;
}

.verdict blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--outline);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.verdict-details:not(:has(*)) {
  display: none;
}

.verdict-details .button {
  margin: -4px -8px -8px auto;
}

.frames {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-block: 4px;
}

.frame {
  position: relative;
  overflow: hidden;
  border-radius: 12px;
  background: var(--neutral-container);
}

.frame img {
  width: 100%;
  height: 100%;
  max-height: 220px;
  aspect-ratio: auto 16 / 9;
  object-fit: contain;
}

.frame.empty {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 64px;
  border: 1px dashed var(--secondary-text);
  background: none;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

@media (max-width: 599.98px) {
  .timeline {
    grid-template-columns: 1fr;
    gap: 4px;
  }
}

@media screen and (min-width: 900px) {
  .result-page {
    grid-template: auto 1fr / 5fr 7fr;
    row-gap: 12px;
  }

  .result-groups {
    grid-area: 1 / 2 / 3;
  }
}
