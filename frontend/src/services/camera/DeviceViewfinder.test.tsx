import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { DeviceViewfinder } from './DeviceViewfinder';

const mockNative = { props: null, takePictureAsync: jest.fn(), getAvailableLensesAsync: jest.fn() };
const mockSensorListeners = new Set();

jest.mock('expo-camera', () => ({
  CameraView: ({ ref, ...props }) => {
    jest.requireActual('react').useImperativeHandle(ref, () => mockNative);
    Object.assign(mockNative, { props });
    return null;
  },
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: (listener) => {
      mockSensorListeners.add(listener);
      return { remove: () => mockSensorListeners.delete(listener) };
    },
  },
}));

const URI = 'file:///cache/Camera/photo.jpg';
const LANDSCAPE = { width: 3264, height: 2448 };
const PORTRAIT = { width: 2448, height: 3264 };

// As Android's sensor reports them: the axis that points up is positive.
const POSES = {
  flat: { x: 0, y: 0, z: 1 },
  upright: { x: 0, y: 1, z: 0 },
  rightEdgeDown: { x: -1, y: 0, z: 0 },
  topEdgeDown: { x: 0, y: -1, z: 0 },
  leftEdgeDown: { x: 1, y: 0, z: 0 },
  leftEdgeDownBy25Degrees: { x: 0.423, y: 0, z: 0.906 },
  leftEdgeDownBy28Degrees: { x: 0.469, y: 0, z: 0.883 },
};

afterEach(() => jest.restoreAllMocks());

function renderViewfinder(platform, { lenses = ['Back Camera'], isTorchOn = false } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  // Only iOS defines getAvailableLenses.
  mockNative.getAvailableLensesAsync.mockImplementation(async () => {
    if (platform === 'android') throw new TypeError('getAvailableLenses is not a function');
    return lenses;
  });
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  return { ...props, ...render(<DeviceViewfinder {...props} isTorchOn={isTorchOn} />) };
}

function reportReady() {
  return act(async () => mockNative.props.onCameraReady());
}

function moveThroughPoses(poseNames) {
  for (const name of poseNames)
    mockSensorListeners.forEach((listener) => listener({ ...POSES[name], timestamp: 0 }));
}

async function takePhoto(platform, picture, poseNames = []) {
  const { ref } = renderViewfinder(platform);
  await reportReady();
  moveThroughPoses([...poseNames, 'flat']);
  mockNative.takePictureAsync.mockResolvedValue({ uri: URI, ...LANDSCAPE, ...picture });
  return ref.current.takePhoto();
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('reports that it is ready', async () => {
    const { onReady } = renderViewfinder(platform);

    await reportReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('reports a mount error as unavailable', () => {
    const { onUnavailable } = renderViewfinder(platform);

    mockNative.props.onMountError({ message: 'Camera could not be started' });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('turns the torch on only once the session runs', async () => {
    renderViewfinder(platform, { isTorchOn: true });
    expect(mockNative.props.enableTorch).toBe(false);

    await reportReady();

    expect(mockNative.props.enableTorch).toBe(true);
  });

  it('requests EXIF data and unrotated pixels', async () => {
    await takePhoto(platform, { exif: { Orientation: 6 } });

    expect(mockNative.takePictureAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ exif: true, skipProcessing: true }),
    );
  });

  it.each([
    { orientation: 6, poseName: 'upright', expected: 0 },
    { orientation: 3, poseName: 'rightEdgeDown', expected: 90 },
    { orientation: 8, poseName: 'topEdgeDown', expected: 180 },
    { orientation: 1, poseName: 'leftEdgeDown', expected: 270 },
  ])(
    'maps tag $orientation on sensor-order pixels to $expected°',
    async ({ orientation, poseName, expected }) => {
      const photo = await takePhoto(platform, { exif: { Orientation: orientation } }, [poseName]);

      expect(photo.rotationDegrees).toBe(expected);
    },
  );

  it('gives no rotation for a mirrored photo', async () => {
    expect((await takePhoto(platform, { exif: { Orientation: 5 } })).rotationDegrees).toBeNull();
  });
});

it.each([
  { platform: 'ios', exif: { FocalLenIn35mmFilm: 24 }, expected: 24 },
  { platform: 'android', exif: { FocalLengthIn35mmFilm: 27 }, expected: 27 },
  { platform: 'android', exif: { FocalLengthIn35mmFilm: 0 }, expected: null },
  { platform: 'android', exif: { FocalLength: 4.38 }, expected: null },
  { platform: 'ios', exif: undefined, expected: null },
])('reads the focal length $expected from $exif on $platform', async ({ platform, exif, expected }) => {
  expect((await takePhoto(platform, { exif })).focalLength35mm).toBe(expected);
});

describe('on iOS only', () => {
  it('reports a ready camera without a lens as unavailable', async () => {
    const { onReady, onUnavailable } = renderViewfinder('ios', { lenses: [] });

    await reportReady();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(onReady).not.toHaveBeenCalled();
  });

  it('sets no pictureSize, since iOS accepts only its named presets', () => {
    renderViewfinder('ios');

    expect(mockNative.props.pictureSize).toBeUndefined();
  });

  it('rejects when the file could not be written', async () => {
    await expect(takePhoto('ios', { uri: undefined })).rejects.toThrow('no uri');
  });
});

describe('on an Android camera that rotates the pixels', () => {
  it.each([
    { poseNames: [], size: PORTRAIT, expected: 0 },
    { poseNames: ['rightEdgeDown'], size: LANDSCAPE, expected: 90 },
    { poseNames: ['topEdgeDown'], size: PORTRAIT, expected: 180 },
    { poseNames: ['leftEdgeDown'], size: LANDSCAPE, expected: 270 },
    { poseNames: ['leftEdgeDown', 'upright'], size: PORTRAIT, expected: 0 },
    { poseNames: ['leftEdgeDownBy25Degrees'], size: PORTRAIT, expected: 0 },
    { poseNames: ['leftEdgeDownBy28Degrees'], size: LANDSCAPE, expected: 270 },
  ])('gives $expected° for a flat photo after $poseNames', async ({ poseNames, size, expected }) => {
    const photo = await takePhoto('android', { ...size, exif: { Orientation: 1 } }, poseNames);

    expect(photo.rotationDegrees).toBe(expected);
  });

  it.each([{ Orientation: 0 }, {}])('treats the EXIF data %j like tag 1', async (exif) => {
    expect((await takePhoto('android', { exif }, ['rightEdgeDown'])).rotationDegrees).toBe(90);
  });

  it('gives no rotation when the shape contradicts the tracked rotation', async () => {
    const photo = await takePhoto('android', { ...LANDSCAPE, exif: { Orientation: 1 } }, ['upright']);

    expect(photo.rotationDegrees).toBeNull();
  });

  it('stops tracking on unmount', async () => {
    const { unmount } = renderViewfinder('android');
    await reportReady();

    unmount();

    expect(mockSensorListeners.size).toBe(0);
  });
});
