import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeFiles } from '@test/FakeFiles';
import recordV1 from '@test/fixtures/measurement-v1.json';
import { renderWithProviders } from '@test/renderWithProviders';

import { SavedScreen } from './SavedScreen';

// FlatList renders its rows in batches, on a timer.
jest.useFakeTimers();

function renderScreen() {
  renderWithProviders(<SavedScreen />, { files: new FakeFiles() });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(`measurement:${recordV1.id}`, JSON.stringify(recordV1));
});

it('deletes an unreadable record and keeps the other one', async () => {
  await AsyncStorage.setItem('measurement:corrupt', '{');
  renderScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Delete: Unreadable measurement' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await screen.findByText('Measurement deleted');
  expect(screen.queryByText('Unreadable measurement')).toBeNull();
  expect(screen.getByText('Team A scores 2')).toBeOnTheScreen();
});

it('reads the list again after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  renderScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Team A scores 2')).toBeOnTheScreen();
});
