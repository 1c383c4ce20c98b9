import { parseApiUrl } from './parseApiUrl';

it('accepts an https address', () => {
  expect(parseApiUrl({ API_URL: 'https://example.org/' }).origin).toBe('https://example.org');
});

it('accepts an http address in development', () => {
  expect(parseApiUrl({ API_URL: 'http://localhost:5100', APP_ENV: 'development' }).port).toBe('5100');
});

it.each([
  { apiUrl: undefined, expectedError: 'API_URL is required' },
  { apiUrl: 'http://example.org', expectedError: 'must use https' },
  { apiUrl: 'https://example.org/api', expectedError: 'must have no path' },
])('rejects API_URL=$apiUrl in production', ({ apiUrl, expectedError }) => {
  expect(() => parseApiUrl({ API_URL: apiUrl })).toThrow(expectedError);
});
