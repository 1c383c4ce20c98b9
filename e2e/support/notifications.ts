import type { Page } from '@playwright/test';

import type { Account } from './accounts';

export async function listNotificationKinds({ api }: Account) {
  return (await api.get('/inbox')).notifications.map(({ kind }) => kind);
}

export function readPushState(page: Page) {
  return page.evaluate(() => window.standInPush.state);
}
