.narrow {
  max-width: 720px;
}

.sections {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding-top: 20px;
}

.training-progress {
  display: grid;
  gap: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.training-progress progress {
  --accent: #ffa51f;
  background: rgb(0 0 0 / 28%);
}

.empty {
  align-items: center;
  padding-block: 32px;
  text-align: center;
}

.empty .symbol {
  font-size: 2rem;
}

.assignment {
  display: flex;
  align-items: start;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}

.assignment > .symbol,
.task > .symbol {
  font-size: 1.25rem;
}

.assignment > .icon {
  align-self: center;
  margin-right: -6px;
  color: var(--secondary-text);
  font-size: 1.25rem;
}

.assignment-text {
  flex: 1;
}

.assignment-text .row {
  margin-top: 8px;
}

@media (hover: hover) {
  a.assignment:hover {
    box-shadow: 0 0 0 2px var(--accent);
  }
}

.history.card {
  padding-block: 4px;
}

.history li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 12px;
  padding-block: 12px;
}

.history h3 {
  flex: 1 1 8rem;
}

.history p {
  width: 100%;
}

.history li + li {
  border-top: 1px solid var(--outline);
}

.task {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
}

.task .button {
  grid-column: 1 / -1;
}

/* The task's card has the same button. */
.study-page:has(.task .button) .follow-bar {
  display: none;
}

.statement {
  display: flex;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  cursor: pointer;
}

.statement:has(:checked) {
  border-color: var(--primary);
  background: var(--info-container);
}

.statement input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}
