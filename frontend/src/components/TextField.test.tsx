import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { TextField } from './TextField';

it('replaces the hint with the error', () => {
  renderWithProviders(<TextField label="Name" hint="As on your licence" error="Too short" />);

  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(screen.queryByText('As on your licence')).toBeNull();
});

it('announces the error to screen readers', () => {
  renderWithProviders(<TextField label="Name" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Required');
});

it('reveals a password on request', async () => {
  renderWithProviders(<TextField label="Password" isPassword />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
