import { PhotoError } from '@/services/imageDecoder/ImageDecoder';

import { createDetector } from './createDetector';

const JACK = { x: 700, y: 900, r: 20, classIndex: 2 };
const BOULE = { x: 400, y: 1300, r: 50, classIndex: 1 };

function mapToView(sphere, view) {
  const scale = view.isReversed ? -view.scale : view.scale;
  const offsets = [(sphere.x - view.centerX) * scale, (sphere.y - view.centerY) * scale];
  const [x, y] = view.isTransposed ? offsets.reverse() : offsets;
  return { x: x + view.width / 2, y: y + view.height / 2, r: sphere.r * view.scale };
}

function runLocator(spheres, view) {
  const output = new Float32Array(160 * 120 * 4).fill(-10);
  for (const { x, y, r } of spheres.map((sphere) => mapToView(sphere, view))) {
    const cellIndex = Math.floor(y / 4) * 160 + Math.floor(x / 4);
    output.set([3, ((x / 4) % 1) - 0.5, ((y / 4) % 1) - 0.5, Math.log(r / 12)], cellIndex * 4);
  }
  return output;
}

function runRefiner(spheres, view) {
  const output = Float32Array.of(10, 0, 0, 0, 0, 0, -5);
  for (const sphere of spheres) {
    const { x, y, r } = mapToView(sphere, view);
    if (Math.hypot(x - 32, y - 32) > r / 2) continue;
    output[sphere.classIndex] = 20;
    output.set([(x - 32) / 20, (y - 32) / 20, Math.log(r / 20), Math.log(sphere.errorRatio ?? 0.01)], 3);
  }
  return output;
}

/** Services whose "pixels" are the view itself, and whose models answer exactly for `spheres`. */
function createServices({ spheres = [JACK, BOULE], proposals = spheres, width = 1500, height = 2000 } = {}) {
  const photo = { width, height, renderView: (view) => view, dispose: jest.fn() };
  const models = {
    locator: { run: async (view) => runLocator(proposals, view) },
    refiner: { run: async (view) => runRefiner(spheres, view) },
    outliner: { run: async (view) => runRefiner(spheres, view).subarray(3) },
  };
  return {
    photo,
    imageDecoder: { decodePhoto: jest.fn(async () => photo) },
    modelRuntime: { loadModel: jest.fn(async (name) => models[name]) },
  };
}

const expectCircle = ({ x, y, r }) =>
  expect.objectContaining({ x: expect.closeTo(x), y: expect.closeTo(y), r: expect.closeTo(r) });

describe('detectCircles', () => {
  it.each([
    { width: 1500, height: 2000 },
    { width: 4000, height: 1800 },
    { width: 1500, height: 1500 },
  ])('returns circles in the pixels of a $width×$height photo', async (photoSize) => {
    const detection = await createDetector(createServices(photoSize)).detectCircles('photo.jpg');

    expect(detection).toEqual({ photoSize, jack: expectCircle(JACK), boules: [expectCircle(BOULE)] });
  });

  it('marks a circle with an imprecise outline as uncertain', async () => {
    const services = createServices({ spheres: [JACK, { ...BOULE, errorRatio: 0.1 }] });

    const detection = await createDetector(services).detectCircles('a.jpg');

    expect(detection).toMatchObject({ jack: { isUncertain: false }, boules: [{ isUncertain: true }] });
  });

  it('drops a proposal that the refiner rejects', async () => {
    const detection = await createDetector(createServices({ spheres: [], proposals: [BOULE] })).detectCircles(
      'a.jpg',
    );

    expect(detection).toMatchObject({ jack: null, boules: [] });
  });

  it('merges two proposals on one boule', async () => {
    const services = createServices({
      spheres: [BOULE],
      proposals: [-20, 20].map((shift) => ({ ...BOULE, x: 400 + shift })),
    });

    expect((await createDetector(services).detectCircles('a.jpg')).boules).toHaveLength(1);
  });

  it.each(['photo_missing', 'photo_unreadable', 'photo_too_large'])('rejects with %s', async (code) => {
    const services = createServices();
    services.imageDecoder.decodePhoto.mockRejectedValue(new PhotoError(code, 'message'));

    await expect(createDetector(services).detectCircles('a.jpg')).rejects.toMatchObject({
      name: 'DetectionError',
      code,
    });
  });

  it('loads a model again after a failed load', async () => {
    const services = createServices();
    services.modelRuntime.loadModel.mockRejectedValueOnce(new Error('out of memory'));
    const detector = createDetector(services);

    await expect(detector.detectCircles('a.jpg')).rejects.toMatchObject({ code: 'model_unavailable' });
    await expect(detector.detectCircles('a.jpg')).resolves.toMatchObject({ jack: expectCircle(JACK) });
  });

  it('loads each model once for concurrent photos', async () => {
    const services = createServices();
    const detector = createDetector(services);

    await Promise.all([detector.detectCircles('a.jpg'), detector.detectCircles('b.jpg')]);

    expect(services.modelRuntime.loadModel.mock.calls).toEqual([['locator'], ['refiner'], ['outliner']]);
  });

  it('releases the previous photo', async () => {
    const services = createServices();
    const detector = createDetector(services);

    await detector.detectCircles('a.jpg');
    await detector.detectCircles('b.jpg');

    expect(services.photo.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('snapCircle', () => {
  it('moves a rough circle onto the sphere under it', async () => {
    const circle = await createDetector(createServices()).snapCircle('a.jpg', { x: 412, y: 1290, r: 42 });

    expect(circle).toEqual(expectCircle(BOULE));
  });

  it('returns null on bare ground', async () => {
    expect(await createDetector(createServices()).snapCircle('a.jpg', { x: 100, y: 100, r: 50 })).toBeNull();
  });

  it('reuses the photo that was just analysed', async () => {
    const services = createServices();
    const detector = createDetector(services);

    await detector.detectCircles('a.jpg');
    await detector.snapCircle('a.jpg', BOULE);

    expect(services.imageDecoder.decodePhoto).toHaveBeenCalledTimes(1);
  });
});
