import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

function renderScreen({ isOpen }: { isOpen: boolean }) {
  renderWithProviders(
    <SheetProvider>
      <Text>Screen content</Text>
      <Sheet isOpen={isOpen} title="Options" onClose={jest.fn()} />
    </SheetProvider>,
  );
}

it('exposes the screen to screen readers while no sheet is open', () => {
  renderScreen({ isOpen: false });

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

it('hides the screen from screen readers while a sheet is open', () => {
  renderScreen({ isOpen: true });

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderScreen({ isOpen: true });

  expect(dismissKeyboard).toHaveBeenCalled();
});
