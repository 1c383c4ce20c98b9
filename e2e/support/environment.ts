export const PREVIEW_PORT = 8181;
const API_PORT = 5181;

/** With E2E_PREVIEW_URL and E2E_API_URL, Playwright uses running servers instead of starting its own. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

/** The SMTP sink serves the emails that it has received on the port after its own. */
const SMTP_PORT = 5182;
export const MAILBOX_URL = process.env.E2E_MAILBOX_URL ?? `http://localhost:${SMTP_PORT + 1}`;

/** The tests' own server. Its database is emptied on each run. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql://localhost:5432/pitchoun_e2e',
  REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://localhost:6379/2',
  PUBLIC_URL: API_URL,
  API_PORT: String(API_PORT),
  SMTP_PORT: String(SMTP_PORT),
  RESET_DATABASE: 'true',
  SWEEP_INTERVAL_SECONDS: '1',
  RECAP_DELAY_SECONDS: '3',
};
