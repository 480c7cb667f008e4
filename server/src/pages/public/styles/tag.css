.search {
  display: flex;
  max-width: 560px;
  padding-right: 4px;
  border-radius: 999px;
  background: var(--surface);
  color: var(--primary);
}

.search:has(input:focus-visible) {
  outline: 3px solid #ffffff;
  outline-offset: 2px;
}

.search input {
  flex: 1;
  padding-left: 20px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: inherit;
  text-overflow: ellipsis;
  appearance: none;
}

.search input::placeholder {
  color: var(--secondary-text);
}

.tag-results {
  gap: 0;
}

.tag-count {
  min-height: 56px;
}

.sop-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 340px), 1fr));
  gap: 12px;
}

.card.sop-card {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 100%;
  padding: 10px;
  color: inherit;
  text-decoration: none;
}

.sop-card h2 {
  margin-bottom: 2px;
  font-size: 1rem;
  font-weight: 600;
}

.sop-thumbnail {
  position: relative;
  flex: none;
  width: 104px;
  height: 88px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--neutral-container);
}

.sop-thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.card.tag-empty {
  align-items: center;
  margin-top: 20px;
  padding-block: 32px;
  text-align: center;
}

.tag-empty .symbol {
  font-size: 2rem;
}

@media (hover: hover) {
  .sop-card:hover {
    box-shadow: 0 0 0 2px var(--accent);
  }
}
