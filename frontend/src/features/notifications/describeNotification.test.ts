import i18next from 'i18next';

import { describeAge } from './describeNotification';

const context = { t: i18next.getFixedT('en'), locale: 'en-GB', nowMs: Date.parse('2027-06-13T12:00:00Z') };

it.each([
  { createdAt: '2027-06-13T12:00:30Z', expected: 'Now' },
  { createdAt: '2027-06-13T11:01:00Z', expected: '59\u00a0min' },
  { createdAt: '2027-06-12T12:30:00Z', expected: '23\u00a0h' },
  { createdAt: '2027-06-10T11:00:00Z', expected: '10 Jun' },
])('describes $createdAt as $expected', ({ createdAt, expected }) => {
  expect(describeAge(createdAt, context)).toBe(expected);
});
