import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiInput, ApiOutput, ApiPath, HttpMethod, Schemas } from '@/api/types';

/** Thrown by a handler to answer with the API's error shape. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly fields: Record<string, string> = {},
  ) {
    super(`status=${status} code=${code}`);
  }
}

export interface RecordedRequest {
  method: string;
  /** The URL's path, with its parameters filled in. */
  url: string;
  query?: unknown;
  body?: unknown;
  token: string | null;
}

interface Route {
  method: string;
  pattern: RegExp;
  handler: (input: object) => unknown;
}

/** Answers the app's HTTP requests in memory. It applies no rule: a test states each refusal. */
export class FakeServer {
  readonly requests: RecordedRequest[] = [];
  /** While set, every request fails this way. */
  outage: 'network' | 'timeout' | 503 | null = null;
  private readonly routes: Route[] = [];

  /** Sets the handler of an operation, in place of any earlier one. */
  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: (input: ApiInput<Method, Path>) => ApiOutput<Method, Path> | Promise<ApiOutput<Method, Path>>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler: handler as Route['handler'] });
  }

  /** Makes an operation answer with an error. */
  refuse<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    ...error: ConstructorParameters<typeof FakeApiError>
  ): void {
    this.handle(method, path, () => Promise.reject(new FakeApiError(...error)));
  }

  findRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    if (this.outage === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.outage === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    try {
      if (this.outage === 503) throw new FakeApiError(503, 'service_unavailable');
      return createResponse(config, 200, await this.dispatch(request));
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message, fields } = error;
      const response = createResponse(config, status, { code, message, fields });
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  private dispatch({ method, url, query, body }: RecordedRequest): unknown {
    const route = this.routes.find((candidate) => candidate.method === method && candidate.pattern.test(url));
    if (!route) throw new FakeApiError(404, 'not_found');
    return route.handler({ path: route.pattern.exec(url)?.groups, query, body });
  }
}

function parseRequest({
  method = 'get',
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): RecordedRequest {
  const authorization = headers.get('Authorization');
  return {
    method,
    url,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}

function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(data) };
}
