import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '@test/renderWithProviders';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('renders its children again when the user retries after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
