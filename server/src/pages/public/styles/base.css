:root {
  --header: #087475;
  --primary: #087475;
  --on-primary: #ffffff;
  --accent: #1db3b3;
  --background: #f2f5f5;
  --surface: #ffffff;
  --text: #102525;
  --secondary-text: #526666;
  --outline: #dae3e3;
  --neutral: #3f5353;
  --neutral-container: #e4ebeb;
  --info: #087475;
  --info-container: #dcf5f4;
  --success: #17703f;
  --success-container: #dff4e7;
  --warning: #8a5200;
  --warning-container: #fff1d6;
  --error: #b3261e;
  --error-container: #fde7e5;
  --order: #5443bd;
  --order-container: #ece9fc;
  --shadow: 0 1px 2px rgb(16 37 37 / 6%), 0 2px 10px rgb(16 37 37 / 6%);
  --video-background: #0c1717;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --header: #0f3b3b;
    --primary: #5ed4d4;
    --on-primary: #04292a;
    --background: #0c1717;
    --surface: #172626;
    --text: #e8f1f1;
    --secondary-text: #9db2b2;
    --outline: #2b4040;
    --neutral: #c3d3d3;
    --neutral-container: #263939;
    --info: #5ed4d4;
    --info-container: #0f3b3b;
    --success: #6fd79b;
    --success-container: #12351f;
    --warning: #ffc566;
    --warning-container: #3d2a05;
    --error: #ffa39b;
    --error-container: #451511;
    --order: #bdb3ff;
    --order-container: #292259;
    --shadow: none;
    --video-background: #000000;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

[hidden] {
  display: none !important;
}

html {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

html:has(dialog[open]) {
  overflow: hidden;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h3,
h4 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.35;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

img,
video {
  display: block;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.secondary {
  color: var(--secondary-text);
}

.small {
  font-size: 0.875rem;
}

.label {
  margin-bottom: 6px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
}

.user-text {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.tone-neutral {
  background: var(--neutral-container);
  color: var(--neutral);
}

.tone-info {
  background: var(--info-container);
  color: var(--info);
}

.tone-success {
  background: var(--success-container);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

.tone-order {
  background: var(--order-container);
  color: var(--order);
}

.without-script {
  display: none !important;
}

@media (scripting: none) {
  .needs-script {
    display: none !important;
  }

  .without-script {
    display: flex !important;
  }
}
