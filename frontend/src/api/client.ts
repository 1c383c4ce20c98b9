import axios, { isAxiosError, isCancel, type AxiosAdapter } from 'axios';

import { classifyError } from './errors';
import type { ApiInput, ApiOutput, ApiPath, HttpMethod } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type ApiCall<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...input: object extends ApiInput<Method, Path>
    ? [input?: ApiInput<Method, Path> & RequestOptions]
    : [input: ApiInput<Method, Path> & RequestOptions]
) => Promise<ApiOutput<Method, Path>>;

export type ApiClient = { [Method in HttpMethod]: ApiCall<Method> };

interface UntypedInput extends RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface ApiClientOptions {
  apiUrl: string;
  adapter: AxiosAdapter;
  getToken: () => string | null;
  /** Called with the token that the server answered with a 401. */
  onUnauthorized: (token: string) => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    adapter: options.adapter,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(
    method: HttpMethod,
    template: string,
    input: UntypedInput = {},
  ): Promise<unknown> {
    const token = options.getToken();
    try {
      const response = await http.request({
        method,
        url: expandPath(template, input.path),
        params: input.query,
        data: input.body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          // Without it, axios labels a FormData body as URL-encoded on React Native.
          ...(input.body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        signal: input.signal,
        timeout: input.timeoutMs ?? REQUEST_TIMEOUT_MS,
      });
      options.onReachabilityChange(true);
      return response.data;
    } catch (error) {
      if (!isCancel(error)) options.onReachabilityChange(!classifyError(error).isUnreachable);
      if (token && isAxiosError(error) && error.response?.status === 401) options.onUnauthorized(token);
      throw error;
    }
  }

  function bindMethod<Method extends HttpMethod>(method: Method): ApiCall<Method> {
    return sendRequest.bind(null, method) as ApiCall<Method>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
