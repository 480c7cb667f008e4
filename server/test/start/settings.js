/** The required settings. Nothing connects to these addresses. */
export const PRODUCTION_SETTINGS = {
  DATABASE_URL: 'postgresql://localhost/stepwright',
  PUBLIC_URL: 'https://example.com',
  SIGNING_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'no-reply@example.com',
  MEDIA_DIRECTORY: 'media',
};
