.message {
  display: grid;
  place-items: center;
  padding: 24px 16px 0;
}

.message .card {
  gap: 16px;
  max-width: 440px;
  padding: 32px 24px;
  text-align: center;
}

.message .symbol {
  align-self: center;
  font-size: 2.25rem;
}

.message h1 {
  font-size: 1.375rem;
  text-wrap: balance;
}

.landing-hero {
  padding-block: 32px 88px;
}

.landing-hero h1 {
  font-size: clamp(1.625rem, 8vw, 3.25rem);
  text-wrap: balance;
}

.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  gap: 16px;
  margin-top: -48px;
}

.features .card {
  gap: 8px;
  padding: 24px;
}

.features .symbol {
  margin-bottom: 4px;
  font-size: 1.5rem;
}

.landing-hint {
  margin-top: 32px;
  text-align: center;
}
