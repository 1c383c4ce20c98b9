import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { navigationRef } from '@/context/navigationRef';
import { useSession } from '@/context/SessionContext';
import { createProfile } from '@test/factories';
import { fillInputs, pressButton } from '@test/interactions';
import { getCurrentRoute, renderAccountScreens } from '@test/renderAccountScreens';
import { createFakeServer } from '@test/renderWithProviders';

const CREDENTIALS = { Email: 'lea@example.org', Password: 'carreau13' };

async function startAction() {
  const action = jest.fn(() => getCurrentRoute().name);
  const profile = createProfile();
  const server = createFakeServer({ profile });
  for (const path of ['/auth/login', '/auth/register', '/auth/reset']) {
    server.handle('post', path, () => ({ token: 'token-1', profile }));
  }
  server.handle('post', '/auth/code', () => undefined);
  function Home() {
    const { requireSignIn } = useSession();
    return <Button label="Reserve" onPress={() => requireSignIn(action)} />;
  }
  const view = renderAccountScreens(Home, { server });
  await pressButton('Reserve');
  return { ...view, action };
}

async function openSignIn() {
  const view = await startAction();
  await selectMode('Sign in');
  return view;
}

function waitForHome() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
}

async function selectMode(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('opens on sign-up when an action needs an account', async () => {
  await startAction();

  expect(await screen.findByRole('radio', { name: 'Sign up' })).toBeChecked();
});

describe('sign-in', () => {
  it('normalizes an email with a space and capitals', async () => {
    const { server } = await openSignIn();

    await fillInputs({ ...CREDENTIALS, Email: ' Lea@Example.org' });
    await pressButton('Sign in');

    await waitForHome();
    expect(server.findRequests('post', '/auth/login')[0].body.email).toBe('lea@example.org');
  });

  it('resumes the action once, after the screen has closed', async () => {
    const { action } = await openSignIn();

    await fillInputs(CREDENTIALS);
    await pressButton('Sign in');

    await waitForHome();
    expect(action.mock.results.map(({ value }) => value)).toEqual(['Home']);
  });

  it('discards the action when the user leaves the screen', async () => {
    const { action } = await openSignIn();
    await pressButton('Back');

    act(() => navigationRef.navigate('SignIn'));
    await fillInputs(CREDENTIALS);
    await pressButton('Sign in');

    await waitForHome();
    expect(action).not.toHaveBeenCalled();
  });

  it('shows a wrong password', async () => {
    const { server } = await openSignIn();
    server.refuse('post', '/auth/login', 400, 'invalid_credentials');

    await fillInputs(CREDENTIALS);
    await pressButton('Sign in');

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  it.each(['timeout', 503])('keeps the form through the outage %s and retries', async (outage) => {
    const { server } = await openSignIn();
    server.outage = outage;
    await fillInputs(CREDENTIALS);
    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'Try again' });

    server.outage = null;
    await pressButton('Try again');

    await waitForHome();
    expect(server.findRequests('post', '/auth/login')[1].body).toEqual({
      email: 'lea@example.org',
      password: 'carreau13',
    });
  });
});

describe('sign-up', () => {
  it('sends the profile and the phone’s language', async () => {
    const { server } = await openSignIn();
    await selectMode('Sign up');

    await fillInputs({ Name: ' Maël ', ...CREDENTIALS });
    fireEvent.press(screen.getByRole('radio', { name: 'Expert' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Shooter' }));
    await pressButton('Create my account');

    await waitForHome();
    expect(server.findRequests('post', '/auth/register')[0].body).toEqual({
      displayName: 'Maël',
      email: 'lea@example.org',
      password: 'carreau13',
      level: 'expert',
      role: 'shooter',
      locale: 'en',
    });
  });

  it.each([
    { values: { Name: ' M ' }, message: 'Use 2 to 40 characters.' },
    { values: { Email: 'lea.example.org' }, message: 'Enter an email like lea@example.org.' },
    { values: { Password: 'boule' }, message: 'Use 8 to 128 characters.' },
  ])('refuses $values without a request', async ({ values, message }) => {
    const { server } = await openSignIn();
    await selectMode('Sign up');

    await fillInputs({ Name: 'Maël', ...CREDENTIALS, ...values });
    await pressButton('Create my account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it.each([
    { error: [409, 'email_taken'], message: /already has an account/ },
    { error: [422, 'invalid_referral_code'], message: /don’t know this code/ },
    { error: [422, 'validation_failed', { email: 'no domain' }], message: /Enter an email like/ },
    { error: [429, 'rate_limited'], message: /Too many attempts/ },
  ])('shows the refusal $error.1', async ({ error, message }) => {
    const { server } = await openSignIn();
    server.refuse('post', '/auth/register', ...error);
    await selectMode('Sign up');

    await fillInputs({ Name: 'Maël', ...CREDENTIALS });
    await pressButton('Create my account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps what was typed across a change of mode', async () => {
    await openSignIn();
    await fillInputs({ Email: 'lea@example.org' });
    await selectMode('Sign up');
    await fillInputs({ Name: 'Léa' });

    await selectMode('Sign in');
    await selectMode('Sign up');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Léa');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('lea@example.org');
  });

  it('asks before discarding what was typed', async () => {
    await openSignIn();
    await selectMode('Sign up');
    await fillInputs({ Name: 'Léa' });

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function submitCode(code) {
    await fillInputs({ Email: 'lea@example.org' });
    await pressButton('Forgot your password?');
    await pressButton('Email me a code');
    await fillInputs({ '6-digit code': code, 'New password': 'nouveau13' });
    await pressButton('Change my password');
  }

  it('accepts a pasted code with spaces, then closes both screens', async () => {
    const { server } = await openSignIn();

    await submitCode(' 123 456 ');

    await waitForHome();
    expect(server.findRequests('post', '/auth/reset')[0].body).toEqual({
      email: 'lea@example.org',
      code: '123456',
      password: 'nouveau13',
    });
  });

  it('shows a wrong code', async () => {
    const { server } = await openSignIn();
    server.refuse('post', '/auth/reset', 400, 'invalid_code');

    await submitCode('000000');

    expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  });
});
