import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PASSWORD } from './accounts';
import { getInput, pressButton } from './locators';

/** Fills and submits the open sign-in screen. */
export async function signIn(page: Page, t: TFunction, email: string, password = PASSWORD) {
  await page.getByRole('radio', { name: t('auth.modes.signIn') }).click();
  await getInput(page, t('auth.email')).fill(email);
  await getInput(page, t('auth.password')).fill(password);
  await pressButton(page, t('auth.signIn'));
}

/** Creates an account from the open sign-in screen. */
export async function signUp(
  page: Page,
  t: TFunction,
  { email, displayName = 'Noé' }: { email: string; displayName?: string },
) {
  await page.getByRole('radio', { name: t('auth.modes.signUp') }).click();
  await getInput(page, t('auth.displayName')).fill(displayName);
  await getInput(page, t('auth.email')).fill(email);
  await getInput(page, t('auth.password')).fill(PASSWORD);
  await pressButton(page, t('auth.signUp'));
}
