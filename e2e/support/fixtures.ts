import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { PreviewSettings } from '../../dev/src/previewSettings';
import { I18N_OPTIONS } from '../../frontend/src/locales/options';
import type { Account } from './accounts';
import { API_URL } from './environment';

interface AppOptions {
  path?: string;
  /** Starts signed in. */
  account?: Account;
  settings?: Partial<PreviewSettings>;
}

interface Fixtures {
  /** Translates with the app's own strings, in the project's locale. */
  t: TFunction;
  /** Opens the app on `page`. */
  openApp: (options?: AppOptions) => Promise<void>;
  /** Opens the app on another device: a browser context with its own storage. */
  openDevice: (options?: AppOptions) => Promise<Page>;
}

export function setPreviewSettings(page: Page, settings: Partial<PreviewSettings>) {
  return page.evaluate((values) => window.setPreviewSettings(values), settings);
}

/** Stores the session before the first load only, so that a sign-out survives a reload. */
function storeSession(page: Page, { token, profile }: Account) {
  return page.addInitScript(
    (session) => {
      if (sessionStorage.getItem(session.token)) return;
      sessionStorage.setItem(session.token, 'stored');
      localStorage.setItem('pitchoun.session', JSON.stringify({ version: 1, session }));
    },
    { token, profile },
  );
}

async function loadApp(page: Page, pageErrors: Error[], { path = '/', settings, account }: AppOptions = {}) {
  page.on('pageerror', (error) => pageErrors.push(error));
  // Against a running Metro server, a hot reload would reset the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.addInitScript((values) => (window.initialPreviewSettings = values), {
    apiUrl: API_URL,
    ...settings,
  });
  if (account) await storeSession(page, account);
  await page.goto(path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 90_000 });
}

export const test = base.extend<Fixtures & { pageErrors: Error[] }>({
  pageErrors: async ({}, use) => {
    const pageErrors: Error[] = [];
    await use(pageErrors);
    expect(pageErrors).toEqual([]);
  },
  t: async ({ locale }, use) => {
    await use(await createInstance().init({ ...I18N_OPTIONS, lng: locale }));
  },
  openApp: async ({ page, pageErrors }, use) => {
    await use((options) => loadApp(page, pageErrors, options));
  },
  openDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await loadApp(page, pageErrors, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
