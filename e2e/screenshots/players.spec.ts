import { moveNorth } from '../../dev/src/demoPositions';
import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createIsolatedPosition, publishGameOnNewField } from '../support/games';
import { pressButton } from '../support/locators';
import { registerDiscoverablePlayer } from '../support/players';

test('players, signed out', async ({ page, openApp }) => {
  await openApp({ path: '/players' });
  await captureScreen(page, 'players-signed-out');
});

test('players, empty', async ({ page, openApp, t }) => {
  await openApp({
    path: '/friends',
    account: await registerAccount(),
    settings: { position: createIsolatedPosition() },
  });
  await page.getByText(t('players.noFriendsTitle')).waitFor();
  await captureScreen(page, 'friends-empty');

  await pressButton(page, t('players.findTitle'));
  await page.getByText(t('players.noPlayersTitle')).waitFor();
  await captureScreen(page, 'players-empty');
});

test('players and invitations', async ({ page, openApp, t }) => {
  const position = createIsolatedPosition();
  const lea = await registerDiscoverablePlayer(position, {});
  const game = await publishGameOnNewField(lea);
  const karim = await registerDiscoverablePlayer(position, {
    displayName: 'Karim',
    level: 'expert',
    role: 'shooter',
    style: 'Tir au fer, et le carreau quand il le faut.',
  });
  const marie = await registerDiscoverablePlayer(moveNorth(position, 3), {
    displayName: 'Marie-Bénédicte de la Tour du Pin-Chambl',
    role: 'both',
  });
  await registerDiscoverablePlayer(moveNorth(position, 12), { displayName: 'Odile', level: 'beginner' });
  for (const { api } of [karim, marie])
    await api.put('/friends/{playerId}', { path: { playerId: lea.profile.id } });
  await lea.api.put('/friends/{playerId}', { path: { playerId: karim.profile.id } });

  await openApp({ path: '/players', account: lea, settings: { position } });
  await page.getByText('Odile').waitFor();
  await captureScreen(page, 'players');

  await page.getByRole('button', { name: /^Marie/ }).click();
  await page.getByRole('button', { name: t('players.accept') }).waitFor();
  await captureScreen(page, 'player-request');

  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: /^Karim/ }).click();
  await page.getByRole('button', { name: t('players.removeFriend') }).waitFor();
  await captureScreen(page, 'player');

  await pressButton(page, t('players.inviteToGame'));
  await page.getByRole('button', { name: /Place du Marché/ }).waitFor();
  await captureScreen(page, 'player-invite');

  await page.goto(`/players?gameId=${game.id}`);
  await page.getByRole('radio', { name: t('players.nearby') }).click();
  await pressButton(page, t('players.inviteFor', { subject: 'Odile' }));
  await page.getByText(t('players.isInvited')).waitFor();
  await captureScreen(page, 'players-invite');

  await page.goto('/friends');
  await page.getByText('Karim').waitFor();
  await captureScreen(page, 'friends');
});
