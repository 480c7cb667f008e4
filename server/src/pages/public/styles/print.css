@page {
  margin: 14mm;
}

html {
  font-size: 10.5pt;
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
}

body {
  display: block;
  min-height: 0;
  background: none;
}

.screen-only,
.needs-script,
.sop-video,
.site-footer,
.step-image .icon,
dialog {
  display: none !important;
}

.site-header,
.hero {
  background: none;
  color: var(--text);
}

.site-header {
  border-bottom: 2px solid var(--primary);
  color: var(--primary);
}

.hero .chip {
  background: var(--neutral-container);
}

.container {
  max-width: none;
  padding-inline: 0;
}

.card,
.step[aria-current] {
  border: 1px solid var(--outline);
  box-shadow: none;
}

.card,
.banner {
  break-inside: avoid;
}

h2,
.steps > div {
  break-after: avoid;
}

.overview h1 {
  font-size: 2rem;
}

.step-image {
  width: 44mm;
}

.frames {
  max-width: 110mm;
}
