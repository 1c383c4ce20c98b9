import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { bundledMapTiles } from '@test/bundledMapTiles';
import { renderWithProviders } from '@test/renderWithProviders';

import { MapView } from './MapView';
import type { MapPin, MapViewProps } from './types';

const MARSEILLE = { lat: 43.3, lng: 5.38 };
const HIDDEN = { includeHiddenElements: true };

function createPin(id: string, eastKm = 0): MapPin {
  return { id, lat: MARSEILLE.lat, lng: MARSEILLE.lng + eastKm / 81, label: '18:30', accessibilityLabel: id };
}

/** Completes the camera's animation, then the tile loads that it causes. */
async function finishAnimation() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderMap(props: Partial<MapViewProps> = {}, mapTiles = bundledMapTiles) {
  renderWithProviders(<MapView center={MARSEILLE} radiusKm={10} {...props} />, { mapTiles });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await finishAnimation();
}

async function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(<MapView center={MARSEILLE} radiusKm={10} {...props} />);
  await finishAnimation();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimation();
}

async function performGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimation();
}

function panWest() {
  return performGesture('map-pan', [
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: 600 },
    { state: State.END, translationX: 600, velocityX: 0, velocityY: 0 },
  ]);
}

const queryButton = (name: string) => screen.queryByRole('button', { name });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('tiles', () => {
  it('labels the city at the centre', async () => {
    await renderMap({ userPosition: MARSEILLE, pins: [createPin('Game')] });

    expect(screen.getByText('Marseille', HIDDEN)).toBeOnTheScreen();
  });

  it('reads only the tiles in view', async () => {
    const readTile = jest.fn(bundledMapTiles.readTile);

    await renderMap({}, { ...bundledMapTiles, readTile });

    expect(readTile.mock.calls).toEqual([['8_131_93']]);
  });

  it('keeps the pins and offers a retry when a tile cannot be read', async () => {
    const readTile = jest.fn(bundledMapTiles.readTile).mockRejectedValue(new Error('read failed'));
    await renderMap({ pins: [createPin('Game')] }, { ...bundledMapTiles, readTile });
    expect(queryButton('Game')).toBeOnTheScreen();
    readTile.mockImplementation(bundledMapTiles.readTile);

    await pressButton('Try again');

    expect(screen.getByText('Marseille', HIDDEN)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('selects a pressed pin', async () => {
    const onSelectPin = jest.fn();
    await renderMap({ pins: [createPin('Game')], onSelectPin });

    await pressButton('Game');

    expect(onSelectPin).toHaveBeenCalledWith('Game');
  });

  it('selects a pressed marker', async () => {
    const onSelectMarker = jest.fn();
    await renderMap({ markers: [createPin('Pitch')], onSelectMarker });

    await pressButton('Pitch');

    expect(onSelectMarker).toHaveBeenCalledWith('Pitch');
  });

  it('clears the selection on a background tap', async () => {
    const onClearSelection = jest.fn();
    await renderMap({ onClearSelection });

    await performGesture('map-tap', []);

    expect(onClearSelection).toHaveBeenCalledTimes(1);
  });

  it('pans to a selected pin that is off screen', async () => {
    const pins = [createPin('Game', 25)];
    await renderMap({ pins });
    expect(queryButton('Game')).toBeNull();

    await updateMap({ pins, selectedPinId: 'Game' });

    expect(queryButton('Game')).toBeSelected();
  });
});

describe('clusters', () => {
  it('zooms into a pressed cluster until its pins separate', async () => {
    await renderMap({ pins: [createPin('First'), createPin('Second', 1)] });

    await pressButton('First, and 1 more nearby');

    expect(queryButton('Second')).toBeOnTheScreen();
  });

  it('offers every pin at the same position in a chooser', async () => {
    const onSelectPin = jest.fn();
    await renderMap({ pins: [createPin('First'), createPin('Second'), createPin('Third')], onSelectPin });
    await pressButton('First, and 2 more nearby');

    fireEvent.press(screen.getByRole('radio', { name: 'Third' }));

    expect(onSelectPin).toHaveBeenLastCalledWith('Third');
  });

  it('removes a pin from the open chooser when it leaves the map', async () => {
    const pins = [createPin('First'), createPin('Second'), createPin('Third')];
    await renderMap({ pins });
    await pressButton('First, and 2 more nearby');

    await updateMap({ pins: pins.slice(0, 2) });

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('camera', () => {
  const pins = [createPin('First'), createPin('Second', 4)];

  it.each([
    { name: 'the button', zoomIn: () => pressButton('Zoom in') },
    {
      name: 'a double tap',
      zoomIn: () => performGesture('map-double-tap', [{ state: State.ACTIVE, x: 195, y: 300 }]),
    },
    {
      name: 'a pinch',
      zoomIn: () =>
        performGesture(
          'map-pinch',
          [1, 1, 2, 2].map((scale) => ({ scale, focalX: 195, focalY: 300 })),
        ),
    },
  ])('zooms in with $name', async ({ zoomIn }) => {
    await renderMap({ pins });
    expect(queryButton('Second')).toBeNull();

    await zoomIn();

    expect(queryButton('Second')).toBeOnTheScreen();
  });

  it('zooms out with the button', async () => {
    await renderMap({ pins, radiusKm: 5 });

    await pressButton('Zoom out');

    expect(queryButton('First, and 1 more nearby')).toBeOnTheScreen();
  });

  it('returns to the centre after a pan', async () => {
    await renderMap({ userPosition: MARSEILLE });
    await panWest();
    expect(screen.queryByLabelText('You are here')).toBeNull();

    await pressButton('Recenter the map');

    expect(screen.getByLabelText('You are here')).toBeOnTheScreen();
  });

  it('ignores a small drift of the centre', async () => {
    await renderMap({ userPosition: MARSEILLE });
    await panWest();

    await updateMap({ userPosition: MARSEILLE, center: { lat: 43.301, lng: 5.38 } });

    expect(screen.queryByLabelText('You are here')).toBeNull();
  });

  it('frames a new centre', async () => {
    await renderMap();

    await updateMap({ center: { lat: 48.857, lng: 2.35 } });

    expect(screen.getByText('Paris', HIDDEN)).toBeOnTheScreen();
  });

  it('frames a new radius', async () => {
    await renderMap();

    await updateMap({ radiusKm: 50 });

    expect(screen.getByText('Toulon', HIDDEN)).toBeOnTheScreen();
  });
});
