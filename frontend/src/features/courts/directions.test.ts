import { createField } from '@test/factories';

import { buildDirectionsUrl } from './directions';

it.each([
  ['ios', false, 'https://maps.apple.com/?daddr=43.3,5.4'],
  ['android', false, 'geo:43.3,5.4?q=43.3,5.4'],
  ['ios', true, 'https://maps.apple.com/?daddr=Caf%C3%A9%20%26%20Co%20%232'],
  ['android', true, 'geo:43.3,5.4?q=Caf%C3%A9%20%26%20Co%20%232'],
])('builds the %s URL when isApproximate=%s', (platform, isApproximate, expected) => {
  const field = createField({ lat: 43.3, lng: 5.4, address: 'Café & Co #2', isApproximate });

  expect(buildDirectionsUrl(field, platform)).toBe(expected);
});
