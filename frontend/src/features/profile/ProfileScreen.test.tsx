import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useAccountData } from '@/context/accountData';
import { createProfile } from '@test/factories';
import { createFakeLocation } from '@test/fakeLocation';
import { fillInputs, pressButton } from '@test/interactions';
import { getCurrentRoute, renderAccountScreens } from '@test/renderAccountScreens';
import { createFakeServer, FakePush } from '@test/renderWithProviders';

import { ProfileScreen } from './ProfileScreen';

async function renderProfile({ profile = createProfile(), Home = ProfileScreen, ...options } = {}) {
  const server = createFakeServer({ profile });
  const updateProfile = (changes) => (server.data.profile = { ...server.data.profile, ...changes });
  server.handle('patch', '/me', ({ body }) => updateProfile(body));
  server.handle('patch', '/me/notification-preferences', ({ body }) =>
    updateProfile({ notificationPreferences: { ...server.data.profile.notificationPreferences, ...body } }),
  );
  const view = renderAccountScreens(Home, { profile, server, ...options });
  await waitFor(() => expect(view.queryClient.isFetching()).toBe(0));
  const listPatches = () =>
    server.requests.filter(({ method }) => method === 'patch').map(({ body }) => body);
  return { ...view, listPatches };
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

it('shows the stored profile offline, with its settings disabled', async () => {
  await renderProfile({ isOnline: false });

  expect(screen.getByText('Léa')).toBeOnTheScreen();
  expect(getSwitch('Reminders')).toBeDisabled();
});

it('gives the server the phone’s language when it differs', async () => {
  const { listPatches } = await renderProfile({ profile: createProfile({ locale: 'fr' }) });

  await waitFor(() => expect(listPatches()).toEqual([{ locale: 'en' }]));
});

it.each([
  { name: 'Reminders', expected: { reminders: false } },
  { name: 'Invitations', expected: { invitations: false } },
  { name: 'Games I organize', expected: { feedback: false } },
])('saves the toggle $name', async ({ name, expected }) => {
  const { listPatches } = await renderProfile();

  fireEvent.press(getSwitch(name));

  await waitFor(() => expect(getSwitch(name)).not.toBeChecked());
  expect(listPatches()).toEqual([expected]);
});

it('saves the reminder lead time', async () => {
  const { listPatches } = await renderProfile();

  fireEvent.press(screen.getByRole('radio', { name: /^2\sh$/ }));

  await waitFor(() => expect(listPatches()).toEqual([{ reminderLeadMin: 120 }]));
});

it('restores a toggle that could not be saved', async () => {
  const { server } = await renderProfile();
  server.refuse('patch', '/me/notification-preferences', 500, 'internal_error');

  fireEvent.press(getSwitch('Reminders'));

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('Reminders')).toBeChecked());
});

it('leads to the system settings when notifications are blocked', async () => {
  await renderProfile({ push: new FakePush({ permission: 'blocked' }) });

  await pressButton('Settings');

  await waitFor(() => expect(screen.queryByText(/Alerts are off/)).not.toBeOnTheScreen());
});

describe('discoverable', () => {
  const position = { lat: 43.29651, lng: 5.36978 };

  it('sends no position while it is off', async () => {
    const { listPatches } = await renderProfile({ services: { location: createFakeLocation({ position }) } });

    expect(listPatches()).toEqual([]);
  });

  it('asks for the location, and sends it rounded to 0.01 degrees', async () => {
    const location = createFakeLocation({ permission: 'undetermined', position });
    const { listPatches } = await renderProfile({ services: { location } });

    fireEvent.press(getSwitch('Let players find me'));

    await waitFor(() =>
      expect(listPatches()).toEqual([{ discoverable: true }, { approxLat: 43.3, approxLng: 5.37 }]),
    );
  });

  it('says that it needs the location when that is blocked', async () => {
    await renderProfile({ services: { location: createFakeLocation({ permission: 'blocked' }) } });

    fireEvent.press(getSwitch('Let players find me'));

    expect(await screen.findByText('Players can’t find you without your location.')).toBeOnTheScreen();
  });
});

it('shares the referral link', async () => {
  const share = { shareLink: jest.fn().mockResolvedValue(undefined) };
  await renderProfile({ services: { share } });

  await pressButton('Share my link');

  expect(share.shareLink).toHaveBeenCalledWith({
    message: expect.stringContaining('https://api.test/referral/LEA12345'),
  });
});

describe('editing', () => {
  it('shows the saved name and style', async () => {
    await renderProfile();
    await pressButton('Edit my profile');

    await fillInputs({ Name: 'Léa B.', 'Playing style': 'Au fer' });
    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(screen.getByText('Léa B.')).toBeOnTheScreen();
    expect(screen.getByText('“Au fer”')).toBeOnTheScreen();
  });

  it('keeps the form through a timeout', async () => {
    const { server } = await renderProfile();
    await pressButton('Edit my profile');
    server.outage = 'timeout';

    await fillInputs({ 'Playing style': 'Au fer' });
    await pressButton('Save');

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Playing style')).toHaveDisplayValue('Au fer');
  });
});

describe('leaving', () => {
  it('signs out after a confirmation', async () => {
    await renderProfile();

    await pressButton(/^Sign out, /);
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByText('Come and play')).toBeOnTheScreen();
  });

  it('warns about unsent data before signing out', async () => {
    const accountData = { clear: jest.fn(), hasUnsentData: () => true };
    function Home() {
      useAccountData(accountData);
      return <ProfileScreen />;
    }
    await renderProfile({ Home });

    await pressButton(/^Sign out, /);

    expect(await screen.findByText('Some scores aren’t sent yet')).toBeOnTheScreen();
    expect(accountData.clear).not.toHaveBeenCalled();
  });

  it('stays signed in when the deletion fails', async () => {
    const { server } = await renderProfile();
    server.outage = 'network';

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/Can’t connect/)).toBeOnTheScreen();
    expect(screen.getByText('Léa')).toBeOnTheScreen();
  });
});
