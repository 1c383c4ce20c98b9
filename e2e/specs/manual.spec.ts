import { pressShutter } from '../support/camera';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  blockModels,
  FOUR_BOULES,
  getCenter,
  getCircle,
  getSample,
  getTeamRadio,
  holdDrag,
  openSavedList,
  openSavedRow,
  readStoredRecords,
  tapPhoto,
  waitForVerdict,
} from '../support/measurements';
import { composePhotoWithoutBoules, composePhotoWithoutJack } from '../support/testPhotos';

const SAMPLE = getSample(FOUR_BOULES);

async function openManualMode(page, t, editScene?) {
  await openSavedList(page, t, [{ sample: FOUR_BOULES, editScene }]);
  await openSavedRow(page);
  await getButton(page, t('measure.adjust')).click();
}

async function saveAndReadRecord(page, t) {
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();
  return (await readStoredRecords(page))[0];
}

test(
  'changes the scorer while the jack is dragged toward another boule',
  { tag: '@check-2' },
  async ({ page, openApp, t }) => {
    await openApp({ settings: { cameraPermission: 'granted', photo: FOUR_BOULES } });
    await pressShutter(page, t);
    await waitForVerdict(page, t);
    await getButton(page, t('measure.adjust')).click();
    const jack = await getCenter(getCircle(page, 'Jack'));
    const secondBoule = await getCenter(getCircle(page, 'Boule 2'));

    await holdDrag(page, jack, { x: (jack.x + secondBoule.x) / 2, y: (jack.y + secondBoule.y) / 2 });

    await expect.poll(() => getCenter(getCircle(page, 'Boule 1'))).toEqual(secondBoule);
  },
);

test('moves the jack by 10 pt when it is grabbed 20 pt off centre and moved 10 pt', async ({
  page,
  openApp,
  t,
}) => {
  await openApp();
  await openManualMode(page, t);
  const start = await getCenter(getCircle(page, 'Jack'));
  const finger = { x: start.x + 30, y: start.y };

  await holdDrag(page, { x: start.x + 20, y: start.y }, finger);

  const end = await getCenter(getCircle(page, 'Jack'));
  expect(end.x - start.x).toBeCloseTo(10, 0);
  expect(end.y - start.y).toBeCloseTo(0, 0);
  const loupe = await page.getByTestId('loupe').boundingBox();
  const loupeCenter = await getCenter(page.getByTestId('loupe'));
  expect(Math.hypot(loupeCenter.x - finger.x, loupeCenter.y - finger.y)).toBeGreaterThan(loupe.width / 2);
});

test('undoes a whole drag in one step', async ({ page, openApp, t }) => {
  await openApp();
  await openManualMode(page, t);
  const start = await getCenter(getCircle(page, 'Jack'));
  await holdDrag(page, start, { x: start.x - 40, y: start.y + 40 });
  await page.mouse.up();

  await getButton(page, t('measure.manual.undo')).click();

  expect(await getCenter(getCircle(page, 'Jack'))).toEqual(start);
  await expect(getButton(page, t('measure.manual.undo'))).toBeDisabled();
});

test('resizes a boule by its handle', async ({ page, openApp, t }) => {
  await openApp();
  await openManualMode(page, t);
  const center = await getCenter(getCircle(page, 'Boule 2'));
  await page.mouse.click(center.x, center.y);
  await expect(page.getByTestId('loupe')).toBeVisible();

  await holdDrag(page, { x: center.x + 48, y: center.y }, { x: center.x + 58, y: center.y });
  await page.mouse.up();

  const { boules } = await saveAndReadRecord(page, t);
  expect(boules[1].x).toBe(SAMPLE.boules[1].x);
  expect(boules[1].r).toBeGreaterThan(SAMPLE.boules[1].r * 1.2);
});

test('zooms with two fingers and leaves the circle under the first one in place', async ({
  page,
  openApp,
  t,
}) => {
  await openApp();
  await openManualMode(page, t);
  const jack = await getCenter(getCircle(page, 'Jack'));
  const photo = page.getByTestId('stage').getByTestId('photo').first();
  const startWidth = (await photo.boundingBox()).width;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (spread) => [
    { id: 0, x: jack.x - spread, y: jack.y },
    { id: 1, x: jack.x + 60 + spread, y: jack.y },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let spread = 5; spread <= 60; spread += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await photo.boundingBox()).width / startWidth).toBeGreaterThan(1.5);
  await expect(getButton(page, t('measure.manual.undo'))).toBeDisabled();
});

test('pans the zoomed photo with a drag on the ground', async ({ page, openApp, t }) => {
  await openApp();
  await openManualMode(page, t);
  await getButton(page, t('measure.manual.zoomIn')).click();
  const start = await getCenter(getCircle(page, 'Boule 1'));

  await holdDrag(page, { x: 60, y: 400 }, { x: 40, y: 370 });
  await page.mouse.up();

  const end = await getCenter(getCircle(page, 'Boule 1'));
  expect([Math.round(end.x - start.x), Math.round(end.y - start.y)]).toEqual([-20, -30]);
});

test('snaps an added circle onto the boule', async ({ page, openApp, t }) => {
  const missedBoule = SAMPLE.boules[1];
  await openApp();
  await openManualMode(page, t, ({ boules }) => boules.splice(1, 1));
  await getButton(page, t('measure.manual.zoomOut')).click();
  await getButton(page, t('measure.manual.addBoule')).click();

  await tapPhoto(page, { x: missedBoule.x + 24, y: missedBoule.y + 8 });

  // The tapped point ranks first, and the boule itself second.
  const jack = await getCenter(getCircle(page, 'Jack'));
  await expect.poll(async () => (await getCenter(getCircle(page, 'Boule 2'))).x).toBeLessThan(jack.x);
  const { boules } = await saveAndReadRecord(page, t);
  expect(Math.hypot(boules[3].x - missedBoule.x, boules[3].y - missedBoule.y)).toBeLessThan(5);
});

test('opens with a prompt when the photo has no jack, then measures from the marked one', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ settings: { cameraPermission: 'granted' } });
  await setPreviewSettings(page, { photo: await composePhotoWithoutJack(page) });
  await pressShutter(page, t);
  await expect(page.getByText(t('measure.prompts.noJack'))).toBeVisible({ timeout: 60_000 });

  await tapPhoto(page, SAMPLE.jack);

  await expect(page.getByTestId('distance-label')).toHaveCount(4);
});

test('opens with a prompt when the photo has no boule', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted' } });
  await setPreviewSettings(page, { photo: await composePhotoWithoutBoules(page) });

  await pressShutter(page, t);

  await expect(page.getByText(t('measure.prompts.noBoule'))).toBeVisible({ timeout: 60_000 });
  await expect(getButton(page, t('common.done'))).toBeDisabled();
});

test('measures by hand when the model fails to load', async ({ page, openApp, t }) => {
  await blockModels(page);
  await openApp({ settings: { cameraPermission: 'granted', photo: FOUR_BOULES } });
  await pressShutter(page, t);
  await expect(page.getByText(t('measure.prompts.noModel'))).toBeVisible();

  await tapPhoto(page, SAMPLE.jack);
  await tapPhoto(page, SAMPLE.boules[0]);
  await getButton(page, t('common.done')).click();
  await getTeamRadio(page, t, 1, 'A').click();

  await expect(getHeading(page, 'Team A scores at least 1')).toBeVisible();
});
