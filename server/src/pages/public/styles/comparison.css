.comparison-content {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) auto / 100%;
  min-height: 0;
  padding-bottom: env(safe-area-inset-bottom);
  background: var(--background);
}

.comparison-header {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 16px 4px 4px;
}

.comparison-header h2 {
  overflow: hidden;
  font-size: 1.125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.comparison-clips {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-auto-rows: minmax(0, 1fr);
  gap: 2px;
}

.comparison-clips section {
  position: relative;
  background: var(--video-background);
}

.comparison-clips .badge {
  inset: 8px auto auto 8px;
  z-index: 1;
  gap: 8px;
  padding: 4px 8px;
  font-size: 0.8125rem;
}

.clip-time {
  font-weight: 400;
}

.clip-time:empty {
  display: none;
}

.comparison-clips :is(.video-frame, video, .no-clip) {
  height: 100%;
  max-height: none;
}

.no-clip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  color: #c3d3d3;
}

.comparison.expanded .comparison-content {
  grid-template-rows: minmax(0, 1fr) auto;
}

.comparison.expanded .comparison-header {
  display: none;
}

/* Wide pictures are larger one above the other. */
@media (orientation: portrait) {
  .comparison-clips:has(.wide) {
    grid-auto-flow: row;
  }
}
