/** Returns API_URL from `environment`. Only APP_ENV=development accepts a protocol other than https. */
export function parseApiUrl(environment: Record<string, string | undefined>): URL {
  const { API_URL: apiUrl, APP_ENV: appEnvironment } = environment;
  if (!apiUrl) throw new Error('API_URL is required: set it to the address of the Pitchoun server');

  const url = new URL(apiUrl);
  if (url.protocol !== 'https:' && appEnvironment !== 'development') {
    throw new Error(`API_URL must use https unless APP_ENV=development, got ${apiUrl}`);
  }
  if (url.pathname !== '/') throw new Error(`API_URL must have no path, got ${apiUrl}`);
  return url;
}
