import { createFakeServer } from '@test/renderWithProviders';
import { createApiClient } from './client';
import { classifyError } from './errors';

function createClient(token = 'token-1') {
  const server = createFakeServer();
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const adapter = jest.fn(server.httpAdapter);
  const api = createApiClient({ apiUrl: 'http://api.test', adapter, getToken: () => token, ...callbacks });
  return { api, server, adapter, ...callbacks };
}

it.each(['token-1', null])('sends the bearer token %s', async (token) => {
  const { api, server } = createClient(token);

  await api.get('/inbox');

  expect(server.requests[0].token).toBe(token);
});

it('sets a timeout of 10 s, with its own error code', async () => {
  const { api, adapter } = createClient();

  await api.get('/inbox');

  expect(adapter.mock.calls[0][0]).toMatchObject({
    timeout: 10_000,
    transitional: { clarifyTimeoutError: true },
  });
});

it('escapes a path parameter', async () => {
  const { api, server } = createClient();
  server.handle('get', '/invite-links/{inviteToken}', () => null);

  await api.get('/invite-links/{inviteToken}', { path: { inviteToken: '../me?x' } });

  expect(server.requests[0].url).toBe('/invite-links/..%2Fme%3Fx');
});

it('reports the token that got a 401', async () => {
  const { api, server, onUnauthorized } = createClient();
  server.refuse('get', '/inbox', 401, 'unauthorized');

  await expect(api.get('/inbox')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('does not report a cancelled request as an unreachable server', async () => {
  const { api, onReachabilityChange } = createClient();
  const controller = new AbortController();
  controller.abort();

  await expect(api.get('/inbox', { signal: controller.signal })).rejects.toThrow();

  expect(onReachabilityChange).not.toHaveBeenCalled();
});

describe('classifyError', () => {
  it.each([
    { outage: 'network', code: 'network' },
    { outage: 'timeout', code: 'timeout' },
    { outage: 503, code: 'service_unavailable' },
  ])('classifies the outage $outage as unreachable', async ({ outage, code }) => {
    const { api, server } = createClient();
    server.outage = outage;

    const failure = await api.get('/inbox').catch(classifyError);

    expect(failure).toEqual({ code, fields: {}, isRetryable: true, isUnreachable: true });
  });

  it.each([
    { status: 409, code: 'game_full', isRetryable: false },
    { status: 422, code: 'validation_failed', isRetryable: false },
    { status: 401, code: 'unauthorized', isRetryable: true },
    { status: 429, code: 'rate_limited', isRetryable: true },
    { status: 500, code: 'internal_error', isRetryable: true },
  ])('classifies status $status with isRetryable=$isRetryable', async ({ status, code, isRetryable }) => {
    const { api, server } = createClient();
    server.refuse('get', '/inbox', status, code, { email: 'invalid' });

    const failure = await api.get('/inbox').catch(classifyError);

    expect(failure).toEqual({ code, fields: { email: 'invalid' }, isRetryable, isUnreachable: false });
  });

  it('classifies the HTML page of a proxy by its status', () => {
    const error = { isAxiosError: true, response: { status: 502, data: '<html>Bad Gateway</html>' } };

    expect(classifyError(error)).toMatchObject({ code: 'service_unavailable', isUnreachable: true });
  });
});
