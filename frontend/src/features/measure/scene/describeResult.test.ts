import i18next from 'i18next';

import { createScene, GEOMETRY } from '@test/measurementFactories';

import { describeCaveats, describeVerdict, formatDistance } from './describeResult';
import { measureScene } from './measureScene';

const t = i18next.getFixedT('en');

function describeScene(distancesMm, teams = '') {
  const { headline, detail } = describeVerdict(t, measureScene(createScene(distancesMm, teams), GEOMETRY));
  return `${headline}. ${detail}`.replaceAll('\u00A0', ' ');
}

it.each([
  { distanceMm: 104.4, language: 'en', expected: '10.4\u00A0cm' },
  { distanceMm: 104.4, language: 'fr', expected: '10,4\u00A0cm' },
  { distanceMm: 1, language: 'en', expected: '0.1\u00A0cm' },
  { distanceMm: 0.9, language: 'en', expected: 'Touching' },
])('formats $distanceMm mm as $expected in $language', ({ distanceMm, language, expected }) => {
  expect(formatDistance(i18next.getFixedT(language), distanceMm)).toBe(expected);
});

it.each([
  { distancesMm: [116, 104], teams: '', expected: 'Boule 1 has the point. Closest by 12 mm' },
  { distancesMm: [100, 350], teams: '', expected: 'Boule 1 has the point. Closest by 25.0 cm' },
  { distancesMm: [100], teams: '', expected: 'Boule 1 has the point. Boule 1 is the only one in the photo' },
  { distancesMm: [100, 103], teams: '', expected: 'Too close to call. Boules 1 and 2 differ by 3 mm' },
  { distancesMm: [100, 104.8], teams: 'AB', expected: 'Too close to call. Boules 1 and 2 differ by 4 mm' },
  {
    distancesMm: [100, 100],
    teams: '',
    expected: 'Too close to call. Boules 1 and 2 differ by less than 1 mm',
  },
  { distancesMm: [100, 103, 200], teams: 'AAB', expected: 'Team A scores 2. Boules 1 and 2 differ by 3 mm' },
  {
    distancesMm: [100, 120],
    teams: 'BB',
    expected: 'Team B scores at least 2. Boule 1 is closest, by 20 mm',
  },
  {
    distancesMm: [100, 150, 153],
    teams: 'AAB',
    expected: 'Team A scores 1, maybe 2. Boule 1 is closest, by 50 mm',
  },
])('describes $distancesMm with teams "$teams"', ({ distancesMm, teams, expected }) => {
  expect(describeScene(distancesMm, teams)).toBe(expected);
});

it.each([
  { distancesMm: [100, 120], teams: '', expected: [] },
  { distancesMm: [100, 108], teams: '', expected: [t('measure.caveats.tape')] },
  { distancesMm: [100, 150, 153], teams: 'AAB', expected: [t('measure.caveats.doubtfulPoint')] },
])('lists the caveats of $distancesMm', ({ distancesMm, teams, expected }) => {
  expect(describeCaveats(t, measureScene(createScene(distancesMm, teams), GEOMETRY))).toEqual(expected);
});

it('says that a result without a pose is approximate', () => {
  const geometry = { ...GEOMETRY, pose: { gravity: null, focalLength35mm: null } };

  expect(describeCaveats(t, measureScene(createScene([100, 200]), geometry))).toEqual([
    t('measure.caveats.approximate'),
  ]);
});
