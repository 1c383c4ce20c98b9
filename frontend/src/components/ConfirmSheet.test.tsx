import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { ConfirmSheet } from './ConfirmSheet';

const PROPS = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete' };

it('renders nothing while closed', () => {
  renderWithProviders(<ConfirmSheet {...PROPS} isOpen={false} onConfirm={jest.fn()} onClose={jest.fn()} />);

  expect(screen.queryByText('Delete?')).toBeNull();
});

it('calls onConfirm when the confirm button is pressed', async () => {
  const onConfirm = jest.fn();
  renderWithProviders(<ConfirmSheet {...PROPS} isOpen onConfirm={onConfirm} onClose={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
