import { registerAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createIsolatedPosition, publishGameOnNewField } from '../support/games';
import { pressButton } from '../support/locators';
import { registerDiscoverablePlayer } from '../support/players';

test('a player found by role receives an invitation', async ({ page, openApp, t }) => {
  const position = createIsolatedPosition();
  const organizer = await registerAccount();
  const game = await publishGameOnNewField(organizer);
  const shooter = await registerDiscoverablePlayer(position, { displayName: 'Karim', role: 'shooter' });
  await registerDiscoverablePlayer(position, { displayName: 'Odile', role: 'pointer' });
  await openApp({ path: '/players', account: organizer, settings: { position } });

  await pressButton(page, t('players.anyRole'));
  await page.getByRole('radio', { name: t('common.roles.shooter'), exact: true }).click();
  await page.getByRole('button', { name: /^Karim/ }).click();
  await pressButton(page, t('players.inviteToGame'));
  await page.getByRole('button', { name: /Place du Marché/ }).click();

  await expect(page.getByText(t('players.isInvited'))).toBeVisible();
  const { invitations } = await shooter.api.get('/inbox');
  expect(invitations.map((invitation) => invitation.game.id)).toEqual([game.id]);
});

test('an accepted friend request shows live on the player’s page', async ({ page, openApp, t }) => {
  const sender = await registerAccount();
  const recipient = await registerDiscoverablePlayer(createIsolatedPosition(), { displayName: 'Karim' });
  await openApp({ path: `/players/${recipient.profile.id}`, account: sender });
  await pressButton(page, t('players.addFriend'));
  await page.getByText(t('players.requestSent')).waitFor();

  await recipient.api.put('/friends/{playerId}', { path: { playerId: sender.profile.id } });

  await expect(page.getByRole('button', { name: t('players.removeFriend') })).toBeVisible();
});
