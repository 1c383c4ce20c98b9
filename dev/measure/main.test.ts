/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeDistances } from '@/features/measure/geometry/computeDistances';

import labels from '../samples/labels.json';
import { encodePhotoVariant } from './encodePhotoVariant';
import { loadSkiaInNode } from './loadSkiaInNode';

// Jest resolves the headless entry's React renderer, which is unused here, to its native variant.
jest.mock('@shopify/react-native-skia/lib/commonjs/sksg/Reconciler', () => ({}));
// CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
global.TextDecoder = jest.requireActual('node:util').TextDecoder;

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SETUP_TIMEOUT_MS = 300_000;
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pitchoun-measure-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const getSamplePath = (label) => path.join(ROOT_DIRECTORY, 'dev/samples', label.file);

function writeTemporaryFile(name, content) {
  const filePath = path.join(temporaryDirectory, name);
  writeFileSync(filePath, content);
  return filePath;
}

function runCommand(manifest) {
  const manifestPath = writeTemporaryFile('manifest.json', JSON.stringify(manifest));
  return spawnSync('npm', ['run', '--silent', 'measure', '--', manifestPath], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

function measurePhotos(manifest) {
  const lines = runCommand(manifest).stdout.trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

const createEntry = ({ gravity, focalLength35mm }, photoPath) => ({ photoPath, gravity, focalLength35mm });
const computeGap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Returns the measured distances in the order of the label's boules. */
function matchDistances(label, measurement, scale = 1) {
  return label.boules.map(({ x, y, r }) => {
    const center = { x: x * scale, y: y * scale };
    return measurement.boules.find((boule) => computeGap(boule, center) < (r * scale) / 2)?.distanceMm;
  });
}

const rankDistances = (distances) => [...distances.keys()].sort((a, b) => distances[a] - distances[b]);

describe('on the sample photos', () => {
  const cases = labels.map((label, index) => ({ file: label.file, label, index }));
  let measurements;

  beforeAll(() => {
    measurements = measurePhotos(labels.map((label) => createEntry(label, getSamplePath(label))));
  }, SETUP_TIMEOUT_MS);

  it.each(cases)('finds the jack of $file', ({ label, index }) => {
    expect(computeGap(measurements[index].jack, label.jack)).toBeLessThan(label.jack.r / 4);
  });

  it.each(cases)('finds exactly the boules of $file', ({ label, index }) => {
    expect(matchDistances(label, measurements[index])).not.toContain(undefined);
    expect(measurements[index].boules).toHaveLength(label.boules.length);
  });

  it.each(cases)('names the closest boule of $file', ({ label, index }) => {
    const { boules, scoringIndex } = measurements[index];
    const expected = label.boules[rankDistances(label.boules.map((boule) => boule.distanceMm))[0]];

    expect(computeGap(boules[scoringIndex], expected)).toBeLessThan(expected.r / 2);
  });

  // The true distances also depend on each boule's diameter and on sensor noise, which no detector removes.
  it('stays within 1 mm in the median, and 10 mm at most, of the distances from exact circles', () => {
    const errorsMm = cases
      .flatMap(({ label, index }) => {
        const expected = computeDistances({ ...label, photoSize: label, pose: label }).distancesMm;
        return matchDistances(label, measurements[index]).map((distanceMm, bouleIndex) =>
          Math.abs(distanceMm - expected[bouleIndex]),
        );
      })
      .sort((a, b) => a - b);

    expect(errorsMm[Math.floor(errorsMm.length / 2)]).toBeLessThan(1);
    expect(errorsMm.at(-1)).toBeLessThan(10);
  });
});

describe('on one scene recorded in different ways', () => {
  const [label] = labels;
  const variants = [
    ...[2, 3, 4, 5, 6, 7, 8].map((orientation) => ({ orientation, scale: 1 })),
    { orientation: 6, scale: 2 },
  ].map((variant, index) => ({ ...variant, index }));
  let expectedDistances;
  let measurements;

  beforeAll(async () => {
    const skia = await loadSkiaInNode();
    const jpeg = readFileSync(getSamplePath(label));
    const paths = variants.map((variant) =>
      writeTemporaryFile(`variant-${variant.index}.jpg`, encodePhotoVariant(skia, jpeg, variant)),
    );
    measurements = measurePhotos([...paths, getSamplePath(label)].map((file) => createEntry(label, file)));
    expectedDistances = matchDistances(label, measurements.at(-1));
  }, SETUP_TIMEOUT_MS);

  it.each(variants)('ranks alike at orientation $orientation and scale $scale', ({ index, scale }) => {
    const distances = matchDistances(label, measurements[index], scale);

    expect(rankDistances(distances)).toEqual(rankDistances(expectedDistances));
  });

  it.each(variants)(
    'measures within 2 mm at orientation $orientation and scale $scale',
    ({ index, scale }) => {
      const distances = matchDistances(label, measurements[index], scale);

      const differencesMm = distances.map((distanceMm, boule) =>
        Math.abs(distanceMm - expectedDistances[boule]),
      );
      expect(Math.max(...differencesMm)).toBeLessThan(2);
    },
  );
});

describe('on bad input', () => {
  it('prints an error for each bad photo and continues', () => {
    const paths = ['missing.jpg', writeTemporaryFile('text.jpg', 'not a photo'), getSamplePath(labels[0])];

    const measurements = measurePhotos(paths.map((photoPath) => ({ photoPath })));

    expect(measurements).toMatchObject([
      { error: expect.stringContaining('photo_missing') },
      { error: expect.stringContaining('photo_unreadable') },
      { scoringIndex: expect.any(Number) },
    ]);
  });

  it('refuses a manifest with an invalid entry and names the field', () => {
    const result = runCommand([{ photoPath: 'photo.jpg', gravity: [0, 1] }]);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('gravity') });
  });
});
