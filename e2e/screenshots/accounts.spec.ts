import { createEmail, registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getInput, pressButton } from '../support/locators';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Marie-Bénédicte de la Tour du Pin-Chambl';

test('signed out, sign-in and password reset', async ({ page, openApp, t }) => {
  await openApp({ path: '/profile' });
  await captureScreen(page, 'profile-signed-out');
  await pressButton(page, t('auth.signIn'));
  await captureScreen(page, 'auth-sign-in');

  await signIn(page, t, createEmail());
  await expect(page.getByText(t('errors.codes.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await setPreviewSettings(page, { isOnline: false });
  await pressButton(page, t('auth.signIn'));
  await expect(page.getByText(t('errors.codes.network'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-offline');

  await setPreviewSettings(page, { isOnline: true });
  await pressButton(page, t('auth.forgotPassword'));
  await captureScreen(page, 'auth-reset-email');
  await pressButton(page, t('auth.reset.sendCode'));
  await expect(getInput(page, t('auth.reset.code'))).toBeVisible();
  await captureScreen(page, 'auth-reset-code');
});

test('sign-up', async ({ page, openApp, t }) => {
  await openApp({ path: '/referral/K7M2Q9XA' });
  await captureScreen(page, 'auth-sign-up-referred');
  await pressButton(page, t('auth.signUp'));
  await expect(page.getByText(t('auth.invalid.email'))).toBeVisible();
  await captureScreen(page, 'auth-sign-up-errors');

  await pressButton(page, t('auth.privacyLink'));
  await captureScreen(page, 'profile-privacy');
});

test('expired session', async ({ page, openApp, t }) => {
  const account = await registerAccount();
  await account.api.post('/auth/logout');
  await openApp({ path: '/profile', account });
  await expect(page.getByText(t('errors.codes.unauthorized'))).toBeVisible();
  await captureScreen(page, 'auth-session-expired');
});

test('profile', async ({ page, openApp, t }) => {
  const account = await registerAccount({ level: 'confirmed' });
  const style = t('profile.styleExample');
  await account.api.patch('/me', { body: { style, discoverable: true } });
  await openApp({ path: '/profile', account, settings: { pushPermission: 'granted' } });
  await expect(page.getByText(style)).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByText(t('profile.discoverable')).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'profile-settings');
  await page.getByText(t('profile.delete.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-account');

  await page.getByRole('button', { name: t('profile.signOut.action') }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, 'profile-sign-out');
  await pressButton(page, t('profile.staySignedIn'));

  await pressButton(page, t('profile.delete.action'));
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, 'profile-delete');
  await page.route(`${API_URL}/me`, (route) => route.abort());
  await pressButton(page, t('profile.delete.confirm'));
  await expect(page.getByText(t('errors.codes.network'))).toBeVisible();
  await captureScreen(page, 'profile-delete-failed');
  await pressButton(page, t('profile.delete.cancel'));

  await pressButton(page, t('profile.credits.title'));
  await captureScreen(page, 'profile-credits');
});

test('profile with a long name, without permissions, then offline', async ({ page, openApp, t }) => {
  const account = await registerAccount({ displayName: LONG_NAME, role: 'both' });
  await account.api.patch('/me', { body: { discoverable: true } });
  await openApp({
    path: '/profile',
    account,
    settings: { pushPermission: 'blocked', locationPermission: 'blocked' },
  });
  await page.getByText(t('profile.positionNeeded')).waitFor();
  await page.getByText(t('profile.discoverable')).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'profile-permissions-denied');

  await pressButton(page, t('profile.editTitle'));
  await captureScreen(page, 'profile-edit');
  await getInput(page, t('profile.style')).fill(t('profile.styleExample'));
  await pressButton(page, t('common.back'));
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, 'profile-edit-discard');
  await pressButton(page, t('common.discard.confirm'));

  await setPreviewSettings(page, { isOnline: false });
  await page.getByText(t('errors.offlineBanner')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-offline');
});
