/* On a phone the video is a child of the column, so that it stays visible while the steps scroll. */
.sop-side {
  display: contents;
}

.sop-video {
  margin-inline: -16px;
}

.overview h1 {
  font-size: 1.5rem;
}

.back-link {
  align-self: start;
  margin: -16px 0 -12px -10px;
}

.follow-bar .button {
  width: 100%;
}

.step {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  padding: 12px;
}

.step[aria-current] {
  box-shadow: 0 0 0 2px var(--accent);
}

.step-number {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  font-size: 0.9375rem;
  font-weight: 700;
}

.step-text h3 {
  margin-top: 5px;
}

.step-text > .chip,
.step-text > p {
  margin-top: 4px;
}

.step-text > p {
  font-size: 0.9375rem;
}

.step .caution {
  clear: both;
  margin-block: 8px;
}

.step-image {
  position: relative;
  float: right;
  width: clamp(88px, 29vw, 168px);
  aspect-ratio: 4 / 3;
  margin: 0 0 6px 12px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--neutral-container);
}

.step-image:has(img) {
  aspect-ratio: auto;
}

.step-image img {
  width: 100%;
  max-height: 150px;
  aspect-ratio: auto 16 / 9;
  object-fit: contain;
}

/* A drawing needs more room than a thumbnail. */
.step-image.annotated {
  display: block;
  float: none;
  width: fit-content;
  margin: 8px 0;
}

.step-image.annotated img {
  width: auto;
  max-width: 100%;
  max-height: 300px;
}

@media screen and (max-width: 899.98px) {
  .sop-page {
    padding-top: 0;
  }
}

@media screen and (max-width: 899.98px) and (min-height: 481px) {
  .sop-page .follow-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    padding: 12px 16px max(12px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--outline);
    background: var(--surface);
  }

  .sop-page + .site-footer {
    padding-bottom: 108px;
  }
}

@media screen and (max-width: 899.98px) and (min-height: 540px) {
  html {
    scroll-padding-bottom: 88px;
  }

  .sop-video {
    --video-max-height: 36svh;
    position: sticky;
    top: 0;
    z-index: 1;
  }

  .steps a {
    scroll-margin-top: 38svh;
  }
}

@media screen and (min-width: 900px) {
  .sop-page {
    grid-template-columns: 11fr 10fr;
  }

  .sop-side {
    position: sticky;
    top: 24px;
    display: flex;
    flex-direction: column;
    gap: 20px;
  }

  .sop-video {
    --video-max-height: 50svh;
    margin-inline: 0;
    border-radius: 16px;
  }

  .overview h1 {
    font-size: 1.75rem;
  }

  .follow-bar {
    margin-top: 8px;
  }

  .step {
    padding: 16px;
  }
}

@media screen and (max-height: 480px) {
  .sop-video {
    --video-max-height: 64svh;
  }
}
