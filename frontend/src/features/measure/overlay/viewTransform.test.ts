import { anchorView, frameCircles, projectCircle, unprojectPoint } from './viewTransform';

const PHOTO_SIZE = { width: 1500, height: 2000 };
const VIEWPORT = { width: 400, height: 400 };

it('frames the whole photo, centred, when there is no circle', () => {
  expect(frameCircles([], PHOTO_SIZE, VIEWPORT)).toEqual({ scale: 0.2, offsetX: 50, offsetY: 0 });
});

it('centres the circles and leaves room for their labels', () => {
  const circles = [
    { x: 700, y: 700, r: 40 },
    { x: 700, y: 1300, r: 40 },
  ];

  const top = projectCircle(circles[0], frameCircles(circles, PHOTO_SIZE, VIEWPORT));

  expect(top.x).toBeCloseTo(200);
  expect(top.y - top.r).toBeCloseTo(42);
});

it('keeps the anchored point under the fingers', () => {
  const anchor = { photoPoint: { x: 600, y: 900 }, viewportPoint: { x: 100, y: 300 }, scale: 2 };

  expect(unprojectPoint(anchor.viewportPoint, anchorView(anchor, PHOTO_SIZE, VIEWPORT))).toEqual(
    anchor.photoPoint,
  );
});

it('stops a pan at the edge of the photo', () => {
  const anchor = { photoPoint: { x: 0, y: 2000 }, viewportPoint: { x: 200, y: 200 }, scale: 1 };

  expect(anchorView(anchor, PHOTO_SIZE, VIEWPORT)).toEqual({ scale: 1, offsetX: 0, offsetY: -1600 });
});
