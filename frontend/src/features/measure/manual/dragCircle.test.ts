import { createScene } from '@test/measurementFactories';

import { projectCircle } from '../overlay/viewTransform';
import { computeDraggedCircle, getHandlePoint, startCircleDrag } from './dragCircle';

const scene = createScene([200, 300]);
const view = { scale: 0.5, offsetX: -180, offsetY: -300 };
const viewport = { width: 390, height: 400 };
const jack = projectCircle(scene.jack, view);

it.each([null, 'jack'])(
  'moves the jack 10 pt when grabbed 20 pt off centre and moved 10 pt (selectedId=%s)',
  (selectedId) => {
    const drag = startCircleDrag({ x: jack.x + 20, y: jack.y }, { scene, selectedId, view, viewport });

    const dragged = computeDraggedCircle(drag, { x: jack.x + 30, y: jack.y }, view);

    expect(projectCircle(dragged, view)).toEqual({ ...jack, x: jack.x + 10 });
  },
);

it('resizes by the distance that the handle moves', () => {
  const handle = getHandlePoint(jack, viewport);
  const drag = startCircleDrag(handle, { scene, selectedId: 'jack', view, viewport });

  const dragged = computeDraggedCircle(drag, { x: handle.x + 5, y: handle.y }, view);

  expect(projectCircle(dragged, view)).toEqual({ ...jack, r: jack.r + 5 });
});

it('starts no drag on the ground', () => {
  expect(startCircleDrag({ x: 10, y: 10 }, { scene, selectedId: null, view, viewport })).toBeNull();
});

it('grabs the nearer of a jack and a boule that touch', () => {
  const state = { scene: createScene([0]), selectedId: null, view, viewport };

  expect(startCircleDrag({ x: jack.x + 5, y: jack.y }, state).id).toBe('jack');
  expect(startCircleDrag({ x: jack.x + 20, y: jack.y }, state).id).toBe(0);
});

it.each([
  { obstacle: 'the right edge', x: 370, y: 100 },
  { obstacle: 'the zoom buttons', x: 300, y: 350 },
])('puts the handle on the left near $obstacle', ({ x, y }) => {
  expect(getHandlePoint({ x, y, r: 10 }, viewport).x).toBeLessThan(x);
});
