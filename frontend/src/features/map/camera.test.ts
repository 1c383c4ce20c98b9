import fc from 'fast-check';

import { containsPoint } from './bounds';
import {
  computeRenderBounds,
  fitCameraToPoints,
  fitCameraToRadius,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectToScreen,
  quantizeCamera,
  revealPoint,
  zoomCamera,
} from './camera';
import { computeScale, projectCoordinates } from './projection';

const VIEWPORT = { width: 390, height: 600 };
const MARSEILLE = { lat: 43.3, lng: 5.38 };
const CAMERA = { ...projectCoordinates(MARSEILLE), zoom: 11 };
const NEARBY_POINT = projectCoordinates({ lat: 43.33, lng: 5.42 });

const expectPoint = (x: number, y: number) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

it('moves the content by the pan offset', () => {
  expect(projectToScreen(CAMERA, panCamera(CAMERA, 30, -50), VIEWPORT)).toEqual(expectPoint(225, 250));
});

it.each([-20, -1.5, 0.3, 20])('keeps the focus in position when zooming by %d', (zoomDelta) => {
  const focus = projectToScreen(NEARBY_POINT, CAMERA, VIEWPORT);

  const zoomed = zoomCamera(CAMERA, zoomDelta, focus, VIEWPORT);

  expect(projectToScreen(NEARBY_POINT, zoomed, VIEWPORT)).toEqual(expectPoint(focus.x, focus.y));
});

it.each([
  { zoomDelta: 20, expected: MAX_ZOOM },
  { zoomDelta: -20, expected: MIN_ZOOM },
])('limits the zoom to $expected', ({ zoomDelta, expected }) => {
  expect(zoomCamera(CAMERA, zoomDelta, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(expected);
});

it('fits the search circle to the width, centred above the bottom inset', () => {
  const tenKmEast = projectCoordinates({ lat: 43.3, lng: 5.38 + 0.12357 });

  const camera = fitCameraToRadius(MARSEILLE, 10, VIEWPORT, 160);

  expect(projectToScreen(tenKmEast, camera, VIEWPORT)).toEqual(expectPoint(374, 220));
});

it('frames every point above the bottom inset', () => {
  const camera = fitCameraToPoints([CAMERA, NEARBY_POINT], MIN_ZOOM, VIEWPORT, 200);

  const visibleArea = { left: 50, top: 50, right: 340, bottom: 350 };
  expect(containsPoint(visibleArea, projectToScreen(CAMERA, camera, VIEWPORT))).toBe(true);
  expect(containsPoint(visibleArea, projectToScreen(NEARBY_POINT, camera, VIEWPORT))).toBe(true);
});

it('reveals a point with the shortest pan', () => {
  const camera = revealPoint(CAMERA, CAMERA, { left: 0, top: 0, right: 390, bottom: 250 }, VIEWPORT);

  expect(projectToScreen(CAMERA, camera, VIEWPORT)).toEqual(expectPoint(195, 250));
});

it('renders bounds that cover the viewport of any camera', () => {
  const coordinate = fc.double({ min: 0.2, max: 0.7, noNaN: true });
  const zoom = fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ x: coordinate, y: coordinate, zoom }),
      fc.constantFrom(-0.5, 0.5),
      (camera, side) => {
        const scale = computeScale(camera.zoom);
        const corner = {
          x: camera.x + (side * VIEWPORT.width) / scale,
          y: camera.y + (side * VIEWPORT.height) / scale,
        };

        expect(containsPoint(computeRenderBounds(quantizeCamera(camera), VIEWPORT), corner)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
