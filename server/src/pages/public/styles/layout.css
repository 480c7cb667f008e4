.container {
  width: 100%;
  max-width: 1168px;
  margin-inline: auto;
  padding-inline: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));
}

.site-header,
.hero {
  background: var(--header);
  color: #ffffff;
}

.site-header .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
}

.site-header :focus-visible {
  outline-color: #ffffff;
  outline-offset: -3px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

.brand img {
  border-radius: 8px;
}

.header-button {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  margin-right: -12px;
  padding-inline: 12px;
  border-radius: 999px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.hero {
  padding-block: 8px 20px;
}

.hero .chip {
  background: rgb(0 0 0 / 24%);
}

.site-footer {
  padding: 32px 16px max(24px, env(safe-area-inset-bottom));
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.actions > * {
  flex: 1 1 auto;
}

.columns {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding-top: 16px;
}

dialog {
  border: 0;
  color: var(--text);
}

dialog::backdrop {
  background: rgb(4 12 12 / 65%);
}

.sheet {
  width: calc(100% - 32px);
  max-width: 420px;
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

.fullscreen {
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
  background: var(--background);
}

.fullscreen[open] {
  display: flex;
  flex-direction: column;
}

@media screen and (min-width: 900px) {
  .container {
    padding-inline: 24px;
  }

  .hero {
    padding-block: 16px 28px;
  }

  .card {
    padding: 20px;
  }

  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-content: start;
    align-items: start;
    gap: 24px 32px;
    padding-top: 32px;
  }
}
