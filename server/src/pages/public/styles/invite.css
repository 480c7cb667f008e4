/* An attempt that this page is sending is shown by its upload card, and a retake waits for the pending result. */
#invite:not([data-state='idle']) .attempt[data-status='uploading'],
#invite:has(.attempt[data-status='processing']) #start,
#reopened:not(:has(.banner)),
#attempts:not(:has(.attempt)) {
  display: none;
}

.tips {
  display: grid;
  gap: 10px;
  font-size: 0.9375rem;
}

.tips li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.tips .symbol {
  font-size: 1.125rem;
}

#start-options > .button.text {
  margin-block: -4px -8px;
}

#invite .follow-bar .button {
  background: var(--info-container);
  color: var(--info);
}

.percentage {
  color: var(--primary);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.attempt .ring {
  width: 6rem;
}

.attempt:not([data-status='scored']) .score-text {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
}

.attempt:not([data-status='scored']) .chip {
  grid-area: 1 / 2 / 3;
}

.feedback summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  margin-block: -4px -8px;
  color: var(--primary);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

.feedback summary::-webkit-details-marker {
  display: none;
}

.feedback[open] summary .icon {
  rotate: 180deg;
}

.feedback .label {
  margin-top: 12px;
}

.feedback li {
  padding-block: 10px;
  border-top: 1px solid var(--outline);
}

.feedback li p {
  margin-top: 4px;
}

@media screen and (min-width: 900px) {
  .invite-columns {
    grid-template-rows: auto 1fr;
  }

  .invite-columns > .sop-side {
    grid-area: 1 / 1 / 3;
  }
}
