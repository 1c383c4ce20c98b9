import { fireEvent, screen } from '@testing-library/react-native';

import { bundledMapTiles } from '@test/bundledMapTiles';
import { renderWithProviders } from '@test/renderWithProviders';

import { MiniMap } from './MiniMap';

const HIDDEN = { includeHiddenElements: true };

it('draws the surroundings of its position', async () => {
  renderWithProviders(<MiniMap position={{ lat: 44.449, lng: 1.436 }} />, { mapTiles: bundledMapTiles });

  fireEvent(screen.getByTestId('mini-map', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 320, height: 140 } },
  });

  expect(await screen.findByText('Cahors', HIDDEN)).toBeOnTheScreen();
});
